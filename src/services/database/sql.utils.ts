import { searchWords } from '../../../domain/search';
import type { SqlValue, Statement } from '../device/sql.types';
import type { Reader } from './database.service';

/** The most that the SQLite of Android 8 binds to one statement. */
const MAX_VALUES = 999;

export function chunks<Item>(
  items: readonly Item[],
  size: number = MAX_VALUES,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function marks(count: number): string {
  return Array(count).fill('?').join();
}

/** Columns of the same length, by name. `undefined` is stored as NULL. */
export type SqlColumns = [name: string, values: (SqlValue | undefined)[]][];

/**
 * Packs rows into few statements, since each statement and each value crosses a bridge. Where one
 * would not hold them, a value that fills a whole column after the first is bound only once.
 */
export function insertColumns(into: string, columns: SqlColumns): Statement[] {
  const count = columns[0]?.[1].length ?? 0;
  const shared =
    count * columns.length > MAX_VALUES
      ? columns.slice(1).filter(([, all]) => all.every(one => one === all[0]))
      : [];
  const own = columns.filter(column => !shared.includes(column));
  const names = [...shared, ...own].map(([name]) => name);
  const head = `${into} (${names.join()}) SELECT ${'?,'.repeat(shared.length)} *`;
  const rowsAtOnce = Math.floor((MAX_VALUES - shared.length) / own.length);

  const statements: Statement[] = [];
  for (let first = 0; first < count; first += rowsAtOnce) {
    const rows = Math.min(rowsAtOnce, count - first);
    const values = shared.map(([, all]) => all[0] ?? null);
    values.length += rows * own.length;
    own.forEach(([, all], column) => {
      let place = shared.length + column;
      for (let row = first; row < first + rows; row++, place += own.length) {
        values[place] = all[row] ?? null;
      }
    });
    const tuples = `,(${marks(own.length)})`.repeat(rows).slice(1);
    statements.push([`${head} FROM (VALUES ${tuples})`, values]);
  }
  return statements;
}

export function insertRows(
  into: string,
  names: readonly string[],
  rows: readonly SqlValue[][],
): Statement[] {
  return insertColumns(
    into,
    names.map((name, place) => [name, rows.map(row => row[place])]),
  );
}

/** Ends `sql` with `IN (…)`, in as many statements as the ids need. */
export function forIds(
  sql: string,
  ids: readonly SqlValue[],
  earlierValues: readonly SqlValue[] = [],
): Statement[] {
  return chunks(ids, MAX_VALUES - earlierValues.length).map(part => [
    `${sql} IN (${marks(part.length)})`,
    [...earlierValues, ...part],
  ]);
}

/** A piece of SQL with the values for its marks. */
export type Clause = Statement;

/** Joins the conditions that apply, so that a filter can be written `wanted && [sql, values]`. */
export function allOf(
  ...clauses: (Clause | false | '' | undefined)[]
): [string, SqlValue[]] {
  const present = clauses.filter(clause => typeof clause === 'object');
  return [
    present.map(([sql]) => `(${sql})`).join(' AND ') || '1',
    present.flatMap(([, values = []]) => values),
  ];
}

/** Every word typed meets one of the conditions made for it. */
export function forEveryWord(
  query: string,
  conditionsFor: (word: string) => Clause[],
) {
  return allOf(
    ...searchWords(query)
      .slice(0, 20)
      .map(conditionsFor)
      .map((conditions): Clause => [
        conditions.map(([sql]) => sql).join(' OR '),
        conditions.flatMap(([, values = []]) => values),
      ]),
  );
}

/** Every word typed is somewhere in a `search` column. */
export function matchesSearch(query: string, column: string) {
  return forEveryWord(query, word => [[`instr(${column}, ?)`, [word]]]);
}

export async function countOf(
  reader: Reader,
  from: string,
  values?: readonly SqlValue[],
): Promise<number> {
  const [row] = await reader.all<{ total: number }>(
    `SELECT count(*) AS total FROM ${from}`,
    values,
  );
  return row?.total ?? 0;
}

/** The first rows of a list, and how long the whole list is. */
export interface Page<Item> {
  rows: Item[];
  total: number;
}

/** Either the ticked rows, or all that match except the unticked ones, so no list is held whole. */
export interface Picked {
  isAll: boolean;
  exceptions: string[];
}
