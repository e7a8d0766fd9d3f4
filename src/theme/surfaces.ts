import { Lettering } from './lettering';
import { Corner, Size, Space } from './metrics';
import { Palette } from './palette';

export const Surfaces = {
  card: {
    backgroundColor: Palette.card,
    borderColor: Palette.line,
    borderWidth: 1,
    borderRadius: Corner.card,
  },
  input: {
    minHeight: Size.touch,
    paddingHorizontal: Space.md,
    backgroundColor: Palette.card,
    borderColor: Palette.outline,
    borderWidth: 1,
    borderRadius: Corner.control,
    color: Palette.ink,
    fontSize: Lettering.body.fontSize,
  },
  invalidInput: { borderColor: Palette.danger, borderWidth: 2 },
} as const;
