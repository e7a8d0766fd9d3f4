export const Palette = {
  brand: '#c00000',
  brandPressed: '#a00000',
  brandTint: '#fef2f2',
  brandText: '#a00000',
  banner: '#b91c1c',
  bannerTile: '#991b1b',

  page: '#f9fafb',
  card: '#ffffff',
  pressed: '#f3f4f6',
  line: '#e5e7eb',
  outline: '#6b7280',
  scrim: 'rgba(17, 24, 39, 0.55)',
  viewfinder: '#000000',
  clear: 'transparent',

  ink: '#1f2937',
  quietInk: '#4b5563',
  onDark: '#ffffff',

  confirm: '#065f46',
  confirmPressed: '#064e3b',
  caution: '#92400e',
  cautionPressed: '#78350f',
  danger: '#991b1b',
  dangerPressed: '#7f1d1d',
} as const;

/** Pairs of text and ground, for chips, banners and icon tiles. */
export const Tones = {
  neutral: { ink: '#374151', ground: '#f3f4f6' },
  warning: { ink: '#78350f', ground: '#fef3c7' },
  info: { ink: '#1e40af', ground: '#dbeafe' },
  danger: { ink: '#991b1b', ground: '#fef2f2' },
  success: { ink: '#14532d', ground: '#dcfce7' },
  ended: { ink: '#ffffff', ground: '#374151' },
  brand: { ink: Palette.brandText, ground: Palette.brandTint },
} as const;
export type Tone = keyof typeof Tones;

/** Neighbours differ in lightness as well as hue, so that a chart reads without colour vision. */
export const ChartColours = [
  '#065f46',
  '#f59e0b',
  '#1e40af',
  '#f87171',
  '#374151',
  '#38bdf8',
  '#7e22ce',
  '#9ca3af',
] as const;
