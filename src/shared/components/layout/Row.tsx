import { StyleSheet, View, type ViewProps } from 'react-native';
import { Space } from '../../../theme';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

/** Side by side, wrapping where the screen is narrow or the text is large. */
export function Row({ isSpread, style, ...rest }: RowProps) {
  return (
    <View style={[styles.row, isSpread && styles.spread, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Space.sm,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
});
