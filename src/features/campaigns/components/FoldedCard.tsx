import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../shared/components';
import { Corner, Palette, Size, Space, Surfaces } from '../../../theme';

interface FoldedCardProps {
  /** Tells the card's fields apart from those of its neighbours. */
  name: string;
  title: string;
  /** The parts that apply make up the second line. */
  summary: (string | false | undefined)[];
  isOpen: boolean;
  /** Buttons that stay in reach while the card is folded. */
  tools: ReactNode;
  /** Shown whether the card is open or not. */
  notice?: ReactNode;
  children: ReactNode;
  onToggle(): void;
}

export function FoldedCard({
  name,
  title,
  summary,
  isOpen,
  tools,
  notice,
  children,
  onToggle,
}: FoldedCardProps) {
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.card, isOpen && styles.open]}
    >
      <View style={styles.head}>
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={onToggle}
          style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail" isQuiet>
              {summary.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Pressable>
        <View style={styles.tools}>{tools}</View>
      </View>
      {(isOpen || notice) && (
        <View style={styles.body}>
          {notice}
          {isOpen && children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: Surfaces.card,
  open: { borderColor: Palette.outline },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    minHeight: Size.touch,
    padding: Space.sm,
    borderRadius: Corner.card,
  },
  pressed: { backgroundColor: Palette.pressed },
  words: { flex: 1 },
  tools: { flexDirection: 'row' },
  body: {
    gap: Space.lg,
    padding: Space.md,
    borderTopColor: Palette.line,
    borderTopWidth: 1,
  },
});
