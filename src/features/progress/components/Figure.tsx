import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFormat } from '../../../shared/hooks';
import { Corner, Palette, Size } from '../../../theme';

export interface Count {
  label: string;
  value: number;
  onOpen(): void;
}

interface FigureProps extends Count {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A number that opens the list behind it. */
export function Figure({ label, value, style, children, onOpen }: FigureProps) {
  const format = useFormat();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${format.number(value)}`}
      onPress={() => onOpen()}
      style={({ pressed }) => [styles.figure, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  figure: {
    justifyContent: 'center',
    minHeight: Size.touch,
    borderRadius: Corner.control,
  },
  pressed: { backgroundColor: Palette.line },
});
