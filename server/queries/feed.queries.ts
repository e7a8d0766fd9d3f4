import type { Collection } from '../../domain/records';
import type { Tenant } from '../database/store';
import type { PullRow } from './record.queries';

export interface FeedEntry {
  userId: string;
  collection: Collection;
  id: string;
}

/** A record that the agent already has in this form keeps its place, so it is not sent again. */
export function holdEntry(
  { store, orgId }: Tenant,
  { userId, collection, id }: FeedEntry,
  holds: number,
  seq: number,
  isAbridged = false,
): void {
  store.run(
    `INSERT INTO feed (id, collection, org_id, user_id, holds, abridged, seq)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET holds = holds + excluded.holds, abridged = excluded.abridged,
       seq = iif(holds > 0 AND abridged = excluded.abridged, seq, excluded.seq)`,
    id,
    collection,
    orgId,
    userId,
    holds,
    Number(isAbridged),
    seq,
  );
}

export function releaseEntry(
  { store, orgId }: Tenant,
  { userId, collection, id }: FeedEntry,
  holds: number,
  seq: number,
): void {
  store.run(
    `UPDATE feed SET holds = holds - ?, seq = iif(holds > ?, seq, ?)
     WHERE id = ? AND collection = ? AND org_id = ? AND user_id = ?`,
    holds,
    holds,
    seq,
    id,
    collection,
    orgId,
    userId,
  );
}

export function moveEntry(
  { store, orgId }: Tenant,
  { userId, collection, id }: FeedEntry,
  seq: number,
): void {
  store.run(
    `UPDATE feed SET seq = ?
     WHERE id = ? AND collection = ? AND org_id = ? AND user_id = ?`,
    seq,
    id,
    collection,
    orgId,
    userId,
  );
}

/** The agents who may see a record. */
export function findViewers(
  { store, orgId }: Tenant,
  collection: Collection,
  id: string,
): { userId: string; holds: number }[] {
  return store.all(
    `SELECT user_id AS userId, holds FROM feed
     WHERE id = ? AND collection = ? AND org_id = ? AND holds > 0`,
    id,
    collection,
    orgId,
  );
}

export function readFeed(
  { store, orgId }: Tenant,
  userId: string,
  after: number,
  removalsAfter: number,
): Iterable<PullRow> {
  return store.iterate(
    `SELECT feed.seq, feed.collection, feed.id, abridged, body FROM feed
     LEFT JOIN records ON holds > 0 AND records.id = feed.id AND records.org_id = feed.org_id
       AND records.collection = iif(feed.collection = 'visitSummaries', 'visits', feed.collection)
     WHERE user_id = ? AND feed.org_id = ? AND feed.seq > ? AND (body IS NOT NULL OR feed.seq > ?)
     ORDER BY feed.seq`,
    userId,
    orgId,
    after,
    removalsAfter,
  );
}
