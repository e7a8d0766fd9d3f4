import { latitudeField, longitudeField } from '../../../domain/address';
import { parseDecimal } from '../../../domain/answer';
import { LIMITS } from '../../../domain/limits';
import {
  IMPORT_COLUMNS,
  REQUIRED_COLUMNS,
  type ColumnPlaces,
  type CsvTable,
  type ImportColumn,
  type ImportRow,
  type RowFault,
  type RowProblem,
} from './import.types';

type Texts = Record<ImportColumn, string>;
type Check = (value: string) => RowFault['cause'] | false;

const EXPONENT = /^[+-]?\d+([.,]\d+E[+-]?|E[+-])\d+$/i;
const MONTH =
  '(jan|feb|mar|mär|mrz|apr|may|mai|jun|jul|aug|sep|oct|okt|nov|dec|dez)';
const DATE = new RegExp(
  `^(\\d\\d?[-. ]+${MONTH}|${MONTH}[- ]\\d\\d?|\\d\\d?[./]\\d\\d?[./]20\\d\\d|20\\d\\d-\\d\\d-\\d\\d)$`,
  'i',
);

/** The two ways in which a file tells a spreadsheet to leave a value as text. */
const TEXT_GUARD = /^="(.*)"$|^'([=+\-@\d].*)$/s;

const CHECKS: Partial<Record<ImportColumn, Check>> = {
  number: value => DATE.test(value) && 'date',
  postcode: value =>
    /\d/.test(value) ? EXPONENT.test(value) && 'exponent' : 'noDigit',
  phone: value => EXPONENT.test(value) && 'exponent',
  lat: value =>
    !latitudeField.safeParse(parseDecimal(value)).success && 'coordinate',
  lng: value =>
    !longitudeField.safeParse(parseDecimal(value)).success && 'coordinate',
};

/** A value that means nothing without its partner makes that one required. */
const NEEDED_BY: Partial<Record<ImportColumn, ImportColumn>> = {
  lat: 'lng',
  lng: 'lat',
};

function causeIn(
  texts: Texts,
  column: ImportColumn,
): RowFault['cause'] | false | undefined {
  const value = texts[column];
  if (value === '') {
    const partner = NEEDED_BY[column];
    const isNeeded = partner
      ? texts[partner] !== ''
      : REQUIRED_COLUMNS.some(required => required === column);
    return isNeeded && 'missing';
  }
  const longest =
    column === 'accessNotes' ? LIMITS.noteLength : LIMITS.nameLength;
  return value.length > longest ? 'tooLong' : CHECKS[column]?.(value);
}

function faultIn(texts: Texts): RowFault | undefined {
  for (const column of IMPORT_COLUMNS) {
    const cause = causeIn(texts, column);
    if (cause) {
      return { cause, column, value: texts[column] };
    }
  }
}

function textsOf(cells: string[], places: ColumnPlaces): Texts {
  const texts = {} as Texts;
  for (const column of IMPORT_COLUMNS) {
    const cell = cells[places[column] ?? cells.length];
    texts[column] = cell
      ? cell.replace(TEXT_GUARD, '$1$2').replace(/\s+/g, ' ').trim()
      : '';
  }
  return texts;
}

/** Sorts a table's rows into those that can be imported and those that need mending. */
export function readRows(
  table: CsvTable,
  places: ColumnPlaces,
): { rows: ImportRow[]; problems: RowProblem[] } {
  const width = table.header.length;
  // Some programs end every row with a separator. In only some rows, it is a cell too many.
  const shortest = table.rows.reduce(
    (least, { cells }) => Math.min(least, cells.length),
    Infinity,
  );
  const allowed = Math.max(width, Math.min(shortest, width + 1));
  const rows: ImportRow[] = [];
  const problems: RowProblem[] = [];

  function shapeFault(cells: string[]): RowFault | undefined {
    if (cells.length > allowed || cells[width]) {
      return { cause: 'extraCells' };
    }
    // Two stray quotes make one cell of all the rows between them.
    const holdsRows = (cell: string) =>
      cell.includes('\n') && cell.split(table.delimiter).length >= width;
    return cells.some(holdsRows) ? { cause: 'strayQuote' } : undefined;
  }

  // In a file without a header, the first address has been taken for one.
  const first = { line: table.headerLine, cells: table.header };
  const hasHeader = !/^\d/.test(textsOf(first.cells, places).number);

  for (const row of hasHeader ? table.rows : [first, ...table.rows]) {
    const texts = textsOf(row.cells, places);
    const fault = shapeFault(row.cells) ?? faultIn(texts);
    if (fault) {
      problems.push({ ...row, ...fault });
    } else {
      rows.push({
        ...texts,
        lat: parseDecimal(texts.lat),
        lng: parseDecimal(texts.lng),
      });
    }
  }
  return { rows, problems };
}
