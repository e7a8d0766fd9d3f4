import { StyleSheet } from 'react-native';
import { Palette, Tones, type Tone } from './palette';

export type Colour =
  | (typeof Palette)[keyof typeof Palette]
  | (typeof Tones)[Tone]['ink' | 'ground'];

const COLOURS = [Palette, ...Object.values(Tones)].flatMap<Colour>(
  Object.values,
);

function styleForEachColour<Style extends object>(
  toStyle: (colour: string) => Style,
) {
  return StyleSheet.create(
    Object.fromEntries(COLOURS.map(colour => [colour, toStyle(colour)])),
  );
}

/** By colour. In a browser, a style that was made ahead is far cheaper than an inline one. */
export const Inks = styleForEachColour(color => ({ color }));
export const Grounds = styleForEachColour(backgroundColor => ({
  backgroundColor,
}));
export const Borders = styleForEachColour(borderColor => ({ borderColor }));
