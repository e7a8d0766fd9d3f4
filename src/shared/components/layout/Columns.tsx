import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../../theme';

interface ColumnsProps {
  /** Below this width a column moves to the next line. */
  narrowest?: number;
  children: ReactNode;
}

/** Equal columns on a desk that stack on a phone. */
export function Columns({ narrowest = 240, children }: ColumnsProps) {
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.column, { flexBasis: narrowest }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.lg },
  column: { flexGrow: 1, flexShrink: 1, gap: Space.lg },
});
