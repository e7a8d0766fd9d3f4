import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { Lettering, Palette } from '../../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof Lettering;
  isQuiet?: boolean;
  colour?: string;
  /** Makes the text a heading. Each screen has one of level 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  isQuiet,
  colour,
  level,
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        styles[variant],
        styles.plain,
        isQuiet && styles.quiet,
        colour !== undefined && { color: colour },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...Lettering,
  plain: { color: Palette.ink, flexShrink: 1 },
  quiet: { color: Palette.quietInk },
});
