const BYTE_ORDER_MARK = '\ufeff';

/** A `date` is `2027-03-28` or `2027-03-28 14:05:00`, which Excel reads alike in every language. */
export type Cell = string | number | { date: string } | null | undefined;

const FORMULA = /^(?=\s*[=+\-@]|[\t\r])/;

/** An Excel that expects another delimiter starts a new cell within a text. */
const BEFORE_FORMULA = /[,;\r\n](?="*(?:[=@]|[+-].*[(|!]))/g;

const NEEDS_QUOTES = /^'|["\t\r\n]/;

const SHOWN_UNCHANGED = /^(?:0|[1-9]\d{0,10})$/;
const MONTH = 'jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz]';

/** What Excel, in English or German, might turn into a number, date, time or truth value. */
const CONVERTED = new RegExp(
  `^ *(?:[(.,$€£ ]{0,3}\\d+.{0,24}|(?:${MONTH})[a-z]*[\\d ,./:-]+|true|false|wahr|falsch)$`,
  'i',
);

/** An apostrophe disarms a formula. A closing tab, which does not show, keeps `01067` and `3-5` as typed. */
function guard(text: string): string {
  const safe = text.replace(FORMULA, "'").replace(BEFORE_FORMULA, "$&'");
  return CONVERTED.test(safe) && !SHOWN_UNCHANGED.test(safe)
    ? `${safe}\t`
    : safe;
}

function writeCell(cell: Cell, decimalMark: string): string {
  if (typeof cell === 'string') {
    return guard(cell);
  }
  return typeof cell === 'number'
    ? String(cell).replace('.', decimalMark)
    : (cell?.date ?? '');
}

/** Whole lines, to follow `toCsv`'s. Where Excel expects semicolons, it expects decimal commas. */
export function toCsvLines(rows: Cell[][], delimiter: string): string {
  const decimalMark = delimiter === ';' ? ',' : '.';
  // Quoted here, since papaparse's writer would take a large export twice as long.
  function quote(text: string): string {
    return text && (NEEDS_QUOTES.test(text) || text.includes(delimiter))
      ? `"${text.replace(/"/g, '""')}"`
      : text;
  }
  const toLine = (row: Cell[]) =>
    `${row.map(cell => quote(writeCell(cell, decimalMark))).join(delimiter)}\r\n`;
  return rows.map(toLine).join('');
}

/** Text that Excel opens as UTF-8, and in which no value can run as a formula. */
export function toCsv(rows: Cell[][], delimiter: string): string {
  return BYTE_ORDER_MARK + toCsvLines(rows, delimiter);
}
