import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { Inks, Lettering, Palette, type Colour } from '../../../theme';

/** Large letters grow less, or a street's name would not fit a phone's width. */
const MOST_GROWTH: Partial<Record<keyof typeof Lettering, number>> = {
  display: 1.4,
  title: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof Lettering;
  isQuiet?: boolean;
  colour?: Colour;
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
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[
        styles[variant],
        styles.plain,
        isQuiet && styles.quiet,
        colour !== undefined && Inks[colour],
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...Lettering,
  // Without a least width, a browser lets a long word push its text out of a row.
  plain: { color: Palette.ink, flexShrink: 1, minWidth: 0 },
  quiet: { color: Palette.quietInk },
});
