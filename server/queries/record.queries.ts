import {
  parentOf,
  type Change,
  type Collection,
  type Records,
} from '../../domain/records';
import { shortId } from '../database/shortId';
import type { Tenant } from '../database/store';

/** Read as one JSON text, which takes less than half the time of a row with several columns. */
export type PullLine = [
  seq: number,
  collection: Collection,
  recordOrRemovedId: Records[Collection] | string,
  isAbridged?: number,
];

/** Twice as quick as reading row by row, and few enough to hold however long they are. */
export const LINES_AT_ONCE = 64;

/** By this other tables name a record. One that has never been stored has 0. */
export type Position = number;

/** What was found for a list of things, by their places in that list. */
export type ByPlace<Value> = Partial<Record<number, Value>>;

/** It reads nothing but the index. */
export function findPositions(
  { store, orgId }: Tenant,
  collection: Collection,
  ids: string[],
): ByPlace<Position> {
  return store.json(
    `SELECT json_group_object(key, position) FROM json_each(?)
     CROSS JOIN records ON records.id = value AND collection = ? AND org = ?`,
    JSON.stringify(ids),
    collection,
    shortId(orgId),
  );
}

export function findPosition(
  tenant: Tenant,
  collection: Collection,
  id: string,
): Position {
  return findPositions(tenant, collection, [id])[0] ?? 0;
}

export function findRecordAt<C extends Collection>(
  { store }: Tenant,
  position: Position,
): Records[C] | undefined {
  return position
    ? store.json('SELECT body FROM records WHERE position = ?', position)
    : undefined;
}

export function findRecord<C extends Collection>(
  tenant: Tenant,
  collection: C,
  id: string,
): Records[C] | undefined {
  return findRecordAt<C>(tenant, findPosition(tenant, collection, id));
}

export function findChildren(
  { store, orgId }: Tenant,
  parentIds: string[],
): ByPlace<[collection: Collection, id: string, position: Position][]> {
  return store.json(
    `SELECT json_group_object(key, (
       SELECT json_group_array(json_array(collection, records.id, position))
       FROM records WHERE parent_id = value AND org = ?))
     FROM json_each(?)`,
    shortId(orgId),
    JSON.stringify(parentIds),
  );
}

export function findTemplatePositions(
  { store, orgId }: Tenant,
  campaign: Position,
): Position[] {
  return store.column(
    `SELECT position FROM records WHERE org = ? AND collection = 'templates'
       AND parent_id = (SELECT id FROM records WHERE position = ?)`,
    shortId(orgId),
    campaign,
  );
}

/** Who last wrote some fields of a record, and when: by the server's clock and by their own. */
export interface Stamp {
  fields: string[];
  sessionId: string;
  at: number;
  deviceAt: number;
}

export function findStamps({ store }: Tenant, position: Position): Stamp[] {
  return (
    store.json('SELECT stamps FROM records WHERE position = ?', position) ?? []
  );
}

export function saveStamps(
  { store }: Tenant,
  position: Position,
  stamps: Stamp[],
): void {
  store.run(
    'UPDATE records SET stamps = ? WHERE position = ?',
    JSON.stringify(stamps),
    position,
  );
}

/** A record before and after one transaction. */
export type Revision = {
  [C in Collection]: Change<C> & {
    before?: Records[C];
    position: Position;
    seq: number;
    /** Left out, the stored ones stay. */
    stamps?: Stamp[];
  };
}[Collection];

/** Gives the record's position. */
export function saveRecord(
  { store, orgId }: Tenant,
  { position, collection, id, seq, record, before, stamps }: Revision,
): Position {
  const parentId = parentOf(collection, record);
  const body = record ? JSON.stringify(record) : null;
  const stampsText = stamps ? JSON.stringify(stamps) : null;
  if (!position) {
    return Number(
      store.run(
        'INSERT INTO records (org, collection, id, parent_id, seq, body, stamps) VALUES (?, ?, ?, ?, ?, ?, ?)',
        shortId(orgId),
        collection,
        id,
        parentId,
        seq,
        body,
        stampsText,
      ).lastInsertRowid,
    );
  }
  store.run(
    'UPDATE records SET seq = ?, body = ?, stamps = coalesce(?, stamps) WHERE position = ?',
    seq,
    body,
    stampsText,
    position,
  );
  // SQLite rewrites the index of every column that is set, changed or not.
  if (parentId !== parentOf(collection, before)) {
    store.run(
      'UPDATE records SET parent_id = ? WHERE position = ?',
      parentId,
      position,
    );
  }
  return position;
}

export function readOrganisation(
  { store, orgId }: Tenant,
  after: number,
  removalsAfter: number,
): string[] {
  return store.column(
    `SELECT concat('[', seq, ',"', collection, '",', coalesce(body, json_quote(id)), ']')
     FROM records WHERE org = ? AND seq > ? AND (body IS NOT NULL OR seq > ?)
     ORDER BY seq LIMIT ${LINES_AT_ONCE}`,
    shortId(orgId),
    after,
    removalsAfter,
  );
}
