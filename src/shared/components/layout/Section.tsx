import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Palette, Size, Space, Surfaces } from '../../../theme';
import { Text } from '../ui/Text';

interface SectionProps {
  title: string;
  /** A chip or a button at the strip's right end. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.strip}>
        <Text variant="strong" level={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...Surfaces.card, overflow: 'hidden' },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: Space.sm,
    minHeight: Size.touch,
    paddingHorizontal: Space.md,
    backgroundColor: Palette.pressed,
    borderLeftColor: Palette.brand,
    borderLeftWidth: 4,
  },
  title: { paddingVertical: Space.sm },
  content: { gap: Space.lg, padding: Space.lg },
});
