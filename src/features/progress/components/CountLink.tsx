import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Corner, Palette, Size } from '../../../theme';

export interface Count {
  label: string;
  value: number;
  onOpen(): void;
}

interface CountLinkProps extends Count {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A number that opens the list behind it. */
export function CountLink({
  label,
  value,
  style,
  children,
  onOpen,
}: CountLinkProps) {
  const { format } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${format.number(value)}`}
      onPress={() => onOpen()}
      style={({ pressed }) => [styles.link, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: Size.touch,
    borderRadius: Corner.control,
  },
  pressed: { backgroundColor: Palette.line },
});
