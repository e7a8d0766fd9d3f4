export const Space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
} as const;

export const Corner = { control: 8, card: 10, round: 999 } as const;

export const Size = {
  touch: 48,
  mainAction: 56,
  icon: 22,
  signaturePad: 220,
  dialog: 440,
  /** The window width from which the layout is a desk's. */
  desk: 768,
  form: 1100,
  list: 1400,
} as const;
