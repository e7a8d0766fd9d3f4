import { doorLine } from './address';

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const BEYOND_ASCII = /[^ -~]/;

/** The form in which texts are compared, so that `strasse` finds `Straße` and `muller` finds `Müller`. */
export function foldForSearch(text: string): string {
  const lower = text.toLowerCase();
  return BEYOND_ASCII.test(lower)
    ? lower
        .normalize('NFD')
        .replace(
          /[\u0300-\u036f]|[ßæœøłđı]/g,
          letter => PLAIN_LETTERS[letter] ?? '',
        )
    : lower;
}

/** What an agent's lists are searched by. They are short enough to be searched in memory. */
export function doorSearchText(
  door: Parameters<typeof doorLine>[0] & { customerName?: string | null },
): string {
  return foldForSearch(`${doorLine(door)} ${door.customerName ?? ''}`);
}

export function searchWords(query: string): string[] {
  return foldForSearch(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}
