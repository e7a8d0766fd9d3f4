import {
  PARENT_FIELD,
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

/** A subquery that takes a record's id, collection and organisation. */
export const POSITION_OF =
  '(SELECT position FROM records WHERE id = ? AND collection = ? AND org_id = ?)';

export function findRecord<C extends Collection>(
  { store, orgId }: Tenant,
  collection: C,
  id: string,
): Records[C] | undefined {
  const row = store.get<{ body: string | null }>(
    'SELECT body FROM records WHERE id = ? AND collection = ? AND org_id = ?',
    id,
    collection,
    orgId,
  );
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

export function parentIdOf({ collection, record }: Change): string | null {
  const parentFields: { [C in Collection]?: string } = PARENT_FIELD;
  const field = parentFields[collection];
  return field && record ? Reflect.get(record, field) : null;
}

export function saveChange(
  { store, orgId }: Tenant,
  change: Change,
  seq: number,
): void {
  store.run(
    `INSERT INTO records (id, collection, org_id, parent_id, seq, body) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id, collection, org_id) DO UPDATE
     SET parent_id = excluded.parent_id, seq = excluded.seq, body = excluded.body`,
    change.id,
    change.collection,
    orgId,
    parentIdOf(change),
    seq,
    change.record ? JSON.stringify(change.record) : null,
  );
}

/** Who last wrote some fields of a record, and when: by the server's clock and by their own. */
export interface Stamp {
  fields: string[];
  sessionId: string;
  at: number;
  deviceAt: number;
}

export function findStamps(
  { store, orgId }: Tenant,
  collection: Collection,
  id: string,
): Stamp[] {
  const row = store.get<{ stamps: string | null }>(
    'SELECT stamps FROM records WHERE id = ? AND collection = ? AND org_id = ?',
    id,
    collection,
    orgId,
  );
  return row?.stamps ? JSON.parse(row.stamps) : [];
}

export function saveStamps(
  { store, orgId }: Tenant,
  collection: Collection,
  id: string,
  stamps: Stamp[],
): void {
  store.run(
    'UPDATE records SET stamps = ? WHERE id = ? AND collection = ? AND org_id = ?',
    JSON.stringify(stamps),
    id,
    collection,
    orgId,
  );
}

export function readOrganisation(
  { store, orgId }: Tenant,
  after: number,
  removalsAfter: number,
): Iterable<string> {
  return store.iterate(
    `SELECT concat('[', seq, ',"', collection, '",', coalesce(body, json_quote(id)), ']')
     FROM records WHERE org_id = ? AND seq > ? AND (body IS NOT NULL OR seq > ?) ORDER BY seq`,
    orgId,
    after,
    removalsAfter,
  );
}
