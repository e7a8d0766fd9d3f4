import {
  IMPORT_COLUMNS,
  REQUIRED_COLUMNS,
  type ColumnPlaces,
  type FileFault,
  type ImportColumn,
} from './import.types';

/** A header without what people spell in different ways: case, spaces and underscores. */
export function plainHeading(heading: string): string {
  return heading.toLowerCase().replace(/[\s_-]/g, '');
}

const COLUMN_BY_HEADING = new Map<string, ImportColumn>([
  ...IMPORT_COLUMNS.map(column => [plainHeading(column), column] as const),
  ['lon', 'lng'],
]);

export function columnNamed(heading: string): ImportColumn | undefined {
  return COLUMN_BY_HEADING.get(plainHeading(heading));
}

function doubledColumns(header: string[]): ImportColumn[] {
  const named = header.map(columnNamed);
  return IMPORT_COLUMNS.filter(
    column => named.indexOf(column) !== named.lastIndexOf(column),
  );
}

/** A column whose heading stands twice is left for the planner to pick. */
export function recogniseColumns(header: string[]): ColumnPlaces {
  const doubled = doubledColumns(header);
  const places: ColumnPlaces = {};
  header.map(columnNamed).forEach((column, place) => {
    if (column && !doubled.includes(column)) {
      places[column] = place;
    }
  });
  return places;
}

export function columnFault(
  header: string[],
  places: ColumnPlaces,
): FileFault | undefined {
  const undecided = doubledColumns(header).filter(
    column => !(column in places),
  );
  if (undecided.length > 0) {
    return { cause: 'doubledColumns', columns: undecided };
  }
  const missing = REQUIRED_COLUMNS.filter(
    column => places[column] === undefined,
  );
  return missing.length > 0
    ? { cause: 'missingColumns', columns: missing }
    : undefined;
}
