import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Corner, Palette, Space, Surfaces, type Tone } from '../../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ListCardContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Chips, under the second line. */
  marks?: ReactNode;
  /** A control of its own in place of the icon, such as a checkbox. */
  leading?: ReactNode;
  /** A control of its own at the right. */
  trailing?: ReactNode;
  /** Controls of their own along the bottom. */
  footer?: ReactNode;
}

interface ListCardProps extends ListCardContent {
  isCurrent?: boolean;
  onPress(): void;
}

export function ListCard({
  icon,
  tone,
  title,
  detail,
  marks,
  leading,
  trailing,
  footer,
  isCurrent,
  onPress,
}: ListCardProps) {
  return (
    <View style={[styles.card, isCurrent && styles.current]}>
      <View style={styles.line}>
        {leading}
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {!leading && <IconTile icon={icon} tone={tone} />}
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
            {detail ? (
              <Text variant="detail" isQuiet numberOfLines={3}>
                {detail}
              </Text>
            ) : null}
            {marks ? <View style={styles.marks}>{marks}</View> : null}
          </View>
        </Pressable>
        {trailing}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...Surfaces.card, marginBottom: Space.sm },
  current: { borderColor: Palette.brand, backgroundColor: Palette.brandTint },
  line: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: Space.md,
    padding: Space.md,
    borderRadius: Corner.card,
  },
  pressed: { backgroundColor: Palette.pressed },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: Space.xs,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: Space.sm,
    padding: Space.md,
    paddingTop: 0,
  },
});
