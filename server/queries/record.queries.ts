import {
  parentOf,
  type Change,
  type Collection,
  type Records,
} from '../../domain/records';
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

export interface RecordRow {
  position: number;
  body: string | null;
}

/** By this other tables name a record. One that has never been stored has none. */
export type Position = number | null;

export function findRow(
  { store, orgId }: Tenant,
  collection: Collection,
  id: string,
): RecordRow | undefined {
  return store.get(
    'SELECT position, body FROM records WHERE id = ? AND collection = ? AND org_id = ?',
    id,
    collection,
    orgId,
  );
}

export function findRecord<C extends Collection>(
  tenant: Tenant,
  collection: C,
  id: string,
): Records[C] | undefined {
  return recordIn(findRow(tenant, collection, id));
}

export function recordIn(row: RecordRow | undefined) {
  return row?.body ? JSON.parse(row.body) : undefined;
}

export type Child = Pick<Change, 'collection' | 'id'>;

export function findChildren(
  { store, orgId }: Tenant,
  parentId: string,
): Child[] {
  return store.all(
    'SELECT collection, id FROM records WHERE parent_id = ? AND org_id = ? ORDER BY position',
    parentId,
    orgId,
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
  const row = store.get<{ stamps: string | null }>(
    'SELECT stamps FROM records WHERE position = ?',
    position,
  );
  return row?.stamps ? JSON.parse(row.stamps) : [];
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

export interface Placing {
  position: Position;
  seq: number;
  /** Left out, the stored ones stay. */
  stamps?: Stamp[];
}

/** Gives the record's position. */
export function saveRecord(
  { store, orgId }: Tenant,
  { position, collection, id, seq, record, stamps }: Change & Placing,
): number {
  const content = [
    parentOf(collection, record),
    seq,
    record ? JSON.stringify(record) : null,
    stamps ? JSON.stringify(stamps) : null,
  ];
  if (position) {
    store.run(
      'UPDATE records SET parent_id = ?, seq = ?, body = ?, stamps = coalesce(?, stamps) WHERE position = ?',
      ...content,
      position,
    );
    return position;
  }
  return Number(
    store.run(
      'INSERT INTO records (parent_id, seq, body, stamps, id, collection, org_id) VALUES (?, ?, ?, ?, ?, ?, ?)',
      ...content,
      id,
      collection,
      orgId,
    ).lastInsertRowid,
  );
}

export function readOrganisation(
  { store, orgId }: Tenant,
  after: number,
  removalsAfter: number,
): string[] {
  return store.column(
    `SELECT concat('[', seq, ',"', collection, '",', coalesce(body, json_quote(id)), ']')
     FROM records WHERE org_id = ? AND seq > ? AND (body IS NOT NULL OR seq > ?)
     ORDER BY seq LIMIT ${LINES_AT_ONCE}`,
    orgId,
    after,
    removalsAfter,
  );
}
