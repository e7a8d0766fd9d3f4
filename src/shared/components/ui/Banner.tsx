import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Borders, Corner, Grounds, Space, Tones } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
} as const satisfies Record<string, IconName>;

interface BannerProps {
  tone: keyof typeof ICONS;
  title?: string;
  /** With neither title nor message nothing shows, so an action's error can be passed as it is. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, children }: BannerProps) {
  if (!title && !message) {
    return null;
  }
  const { ink, ground } = Tones[tone];
  return (
    <View style={[styles.banner, Grounds[ground], Borders[ink]]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={ICONS[tone]} colour={ink} />
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" colour={ink}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="detail" colour={ink}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Space.sm,
    padding: Space.md,
    borderRadius: Corner.card,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    gap: Space.sm,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
});
