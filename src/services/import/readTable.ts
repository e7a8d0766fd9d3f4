import { filetypeextension } from 'magic-bytes.js';
import Papa from 'papaparse';
import { FILE_HEAD_BYTES } from '../../../domain/fileType';
import { columnNamed, plainHeading } from './columns';
import {
  IMPORT_LIMITS,
  REQUIRED_COLUMNS,
  type CsvRow,
  type CsvTable,
  type FileFault,
} from './import.types';

const DELIMITERS = [',', ';', '\t'];
const WORKBOOK_TYPES = ['xlsx', 'xls', 'ods'];
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?.*/i;
const HEAD_LENGTH = 20_000;
/** The byte-order marks of files that were joined, and zero-width spaces from web pages. */
const INVISIBLE = /[\ufeff\u200b]/g;

function decode(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

function parse(
  text: string,
  delimiter: string,
): { rows: CsvRow[]; brokenLine?: number } {
  // papaparse takes a quote after a space as part of the value.
  const paddedQuotes = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  const rows: CsvRow[] = [];
  let line = 1;
  let brokenLine: number | undefined;

  Papa.parse<string[]>(text.replace(paddedQuotes, '$1$2'), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({ line, cells });
      }
      brokenLine = errors.length > 0 ? line : undefined;
      if (brokenLine || rows.length > 2 * IMPORT_LIMITS.rows) {
        parser.abort();
      }
      line += data.join('').split('\n').length;
    },
  });
  return { rows, brokenLine };
}

/** Known headings mark the header. Without them, it is the first row wide enough to be one. */
function headerScore({ cells }: CsvRow): number {
  const known = new Set(cells.map(columnNamed).filter(Boolean)).size;
  const width = Math.min(cells.filter(Boolean).length, REQUIRED_COLUMNS.length);
  return known > 1 ? REQUIRED_COLUMNS.length + known : width;
}

const REQUIRED_HEADINGS = new Set<string>(REQUIRED_COLUMNS);

function looksLikeHeader({ cells }: CsvRow): boolean {
  return (
    cells.filter(cell => REQUIRED_HEADINGS.has(cell.toLowerCase())).length > 2
  );
}

function findHeader(text: string, delimiters: string[]) {
  const candidates = delimiters.flatMap(delimiter =>
    parse(text.slice(0, HEAD_LENGTH), delimiter).rows.map(row => ({
      ...row,
      delimiter,
      score: headerScore(row),
    })),
  );
  return candidates.sort((a, b) => b.score - a.score || a.line - b.line)[0];
}

/** Finds the table in a file as people really save it, under any title and with any separator. */
export function readTable(bytes: Uint8Array): CsvTable | FileFault {
  if (isTooLarge(bytes.length)) {
    return { cause: 'tooLarge' };
  }
  if (
    filetypeextension(bytes.subarray(0, FILE_HEAD_BYTES)).some(type =>
      WORKBOOK_TYPES.includes(type),
    )
  ) {
    return { cause: 'workbook' };
  }
  const whole = decode(bytes)
    ?.replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(/\r\n?/g, '\n');
  if (whole === undefined || whole.includes('\0')) {
    return { cause: 'encoding' };
  }

  const declared = SEPARATOR_LINE.exec(whole)?.[1];
  const text = whole.replace(SEPARATOR_LINE, '');
  const header = findHeader(text, declared ? [declared] : DELIMITERS);
  if (!header) {
    return { cause: 'empty' };
  }
  const { rows: allRows, brokenLine } = parse(text, header.delimiter);
  if (brokenLine) {
    return { cause: 'quote', line: brokenLine };
  }

  const headings = header.cells.map(plainHeading);
  const repeatsHeader = (cells: string[]) =>
    headings.every(
      (heading, place) => heading === plainHeading(cells[place] ?? ''),
    );
  const rows = allRows.filter(
    ({ line, cells }) => line > header.line && !repeatsHeader(cells),
  );
  if (rows.length > IMPORT_LIMITS.rows) {
    return { cause: 'tooManyRows' };
  }
  const other = allRows.find(
    row => looksLikeHeader(row) && !repeatsHeader(row.cells),
  );
  if (other) {
    return { cause: 'otherHeader', line: Math.max(other.line, header.line) };
  }
  return rows.length > 0
    ? {
        delimiter: header.delimiter,
        header: header.cells,
        headerLine: header.line,
        rows,
      }
    : { cause: 'empty' };
}

export function isTooLarge(bytes: number): boolean {
  return bytes > IMPORT_LIMITS.megabytes * 2 ** 20;
}
