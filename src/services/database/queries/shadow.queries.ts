import type { Change, Collection } from '../../../../domain/records';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { forIds, insertRows } from '../sql.utils';

/** The tables that say something about a record, by its collection and id. */
export const SIDE_TABLES = ['shadows', 'removals', 'unconfirmed'] as const;
export type SideTable = (typeof SIDE_TABLES)[number];

const LOOSE_ENDS = `SELECT ${[
  ...SIDE_TABLES.map(table => `EXISTS (SELECT 1 FROM ${table}) AS ${table}`),
  ...['pending', 'sent'].map(
    state =>
      `EXISTS (SELECT 1 FROM outbox WHERE state = '${state}') AS ${state}`,
  ),
].join()}`;

/** Which of them hold rows, and whether any operation is pending or sent. Mostly none is so. */
export async function findLooseEnds(
  reader: Reader,
): Promise<Partial<Record<SideTable | 'pending' | 'sent', number>>> {
  const [found = {}] = await reader.all<object>(LOOSE_ENDS);
  return found;
}

export function strikeFrom(
  table: SideTable,
  collection: Collection,
  ids: readonly string[],
): Statement[] {
  return forIds(`DELETE FROM ${table} WHERE collection = ? AND id`, ids, [
    collection,
  ]);
}

export async function listShadows(reader: Reader): Promise<Change[]> {
  const rows = await reader.all<{
    collection: Collection;
    id: string;
    record: string | null;
  }>('SELECT collection, id, record FROM shadows');
  return rows.map(row => ({
    ...row,
    record: row.record ? JSON.parse(row.record) : undefined,
  }));
}

export async function findShadowed(
  reader: Reader,
  collection: Collection,
  ids: readonly string[],
): Promise<Set<string>> {
  const parts = await Promise.all(
    forIds('SELECT id FROM shadows WHERE collection = ? AND id', ids, [
      collection,
    ]).map(statement => reader.all<{ id: string }>(...statement)),
  );
  return new Set(parts.flat().map(({ id }) => id));
}

/** With IGNORE, a row that has a shadow keeps it. */
export function putShadows(
  onConflict: 'IGNORE' | 'REPLACE',
  versions: readonly Change[],
): Statement[] {
  return insertRows(
    `INSERT OR ${onConflict} INTO shadows`,
    ['collection', 'id', 'record'],
    versions.map(({ collection, id, record }) => [
      collection,
      id,
      record ? JSON.stringify(record) : null,
    ]),
  );
}

export const DELETE_SHADOWS: Statement = ['DELETE FROM shadows'];
