import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Size, Space } from '../../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The action that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} size={64} />
      <Text variant="title" level={2} style={styles.words}>
        {title}
      </Text>
      <Text isQuiet style={styles.words}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: Space.huge,
    paddingHorizontal: Space.lg,
  },
  words: { textAlign: 'center', width: '100%', maxWidth: Size.dialog },
});
