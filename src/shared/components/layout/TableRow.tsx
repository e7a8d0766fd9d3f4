import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Corner, Palette, Size, Space } from '../../../theme';
import { Text } from '../ui/Text';

export interface Column<Item> {
  title: string;
  /** Its share of the width. */
  weight?: number;
  render: (item: Item) => ReactNode;
}

interface TableHeadProps<Item> {
  columns: Column<Item>[];
  hasLeading: boolean;
}

export function TableHead<Item>({ columns, hasLeading }: TableHeadProps<Item>) {
  return (
    <View style={[styles.row, styles.head, hasLeading && styles.indented]}>
      <View style={styles.cells}>
        {columns.map(({ title, weight = 1 }) => (
          <Text key={title} variant="label" isQuiet style={{ flex: weight }}>
            {title}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TableRowProps<Item> {
  item: Item;
  columns: Column<Item>[];
  leading?: ReactNode;
  onPress(): void;
}

export function TableRow<Item>({
  item,
  columns,
  leading,
  onPress,
}: TableRowProps<Item>) {
  return (
    <View style={styles.row}>
      {leading}
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.cells, pressed && styles.pressed]}
      >
        {columns.map(({ title, weight = 1, render }, index) => {
          const cell = render(item);
          return (
            <View key={title} style={{ flex: weight }}>
              {typeof cell === 'string' ? (
                <Text
                  variant={index === 0 ? 'label' : 'detail'}
                  numberOfLines={2}
                >
                  {cell}
                </Text>
              ) : (
                cell
              )}
            </View>
          );
        })}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: Palette.card,
    borderColor: Palette.line,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  head: {
    backgroundColor: Palette.pressed,
    borderTopWidth: 1,
    borderTopLeftRadius: Corner.card,
    borderTopRightRadius: Corner.card,
  },
  indented: { paddingLeft: Size.touch },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.lg,
    minHeight: Size.touch,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.xs,
  },
  pressed: { backgroundColor: Palette.pressed },
});
