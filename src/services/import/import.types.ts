export const IMPORT_LIMITS = { rows: 200_000, megabytes: 50 } as const;

export const REQUIRED_COLUMNS = [
  'street',
  'number',
  'postcode',
  'city',
] as const;

export const IMPORT_COLUMNS = [
  'street',
  'number',
  'unit',
  'postcode',
  'city',
  'customerName',
  'phone',
  'lat',
  'lng',
  'accessNotes',
] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

/** Where in a row each column stands. */
export type ColumnPlaces = Partial<Record<ImportColumn, number>>;

export interface CsvRow {
  /** Where the row starts, as an editor counts lines. */
  line: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  header: string[];
  headerLine: number;
  rows: CsvRow[];
}

export type ImportRow = Record<Exclude<ImportColumn, 'lat' | 'lng'>, string> & {
  lat?: number;
  lng?: number;
};

export interface RowFault {
  cause:
    | 'missing'
    | 'extraCells'
    | 'strayQuote'
    | 'tooLong'
    | 'exponent'
    | 'date'
    | 'noDigit'
    | 'coordinate';
  column?: ImportColumn;
  value?: string;
}

export type RowProblem = CsvRow & RowFault;

/** Why a file cannot be read at all. */
export type FileFault =
  | { cause: 'workbook' | 'encoding' | 'tooLarge' | 'tooManyRows' | 'empty' }
  | { cause: 'quote' | 'otherHeader'; line: number }
  | { cause: 'missingColumns' | 'doubledColumns'; columns: ImportColumn[] };
