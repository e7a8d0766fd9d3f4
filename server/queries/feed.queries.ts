import type { Collection } from '../../domain/records';
import type { Tenant } from '../database/store';
import { POSITION_OF } from './record.queries';

export interface FeedEntry {
  userId: string;
  collection: Collection;
  id: string;
}

/** How many more, or fewer, of an agent's door views name a record. */
export interface Shift extends FeedEntry {
  isAbridged: boolean;
  holds: number;
}

/** The values for `POSITION_OF` and `sent_as`. A summary is its visit under another name. */
function keyOf(orgId: string, collection: Collection, id: string): string[] {
  const storedAs = collection === 'visitSummaries' ? 'visits' : collection;
  return [id, storedAs, orgId, collection];
}

/** A record that the agent already has in this form keeps its place, so it is not sent again. */
export function holdEntry(
  { store, orgId }: Tenant,
  { userId, collection, id, holds, isAbridged }: Shift,
  seq: number,
): void {
  store.run(
    `INSERT INTO feed (record, sent_as, user_id, holds, abridged, seq)
     VALUES (${POSITION_OF}, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET holds = holds + excluded.holds, abridged = excluded.abridged,
       seq = iif(holds > 0 AND abridged = excluded.abridged, seq, excluded.seq)`,
    ...keyOf(orgId, collection, id),
    userId,
    holds,
    Number(isAbridged),
    seq,
  );
}

export function releaseEntry(
  { store, orgId }: Tenant,
  { userId, collection, id, holds }: Shift,
  seq: number,
): void {
  store.run(
    `UPDATE feed SET holds = holds + ?, seq = iif(holds + ? > 0, seq, ?)
     WHERE record = ${POSITION_OF} AND sent_as = ? AND user_id = ?`,
    holds,
    holds,
    seq,
    ...keyOf(orgId, collection, id),
    userId,
  );
}

export function moveEntry(
  { store, orgId }: Tenant,
  { userId, collection, id }: FeedEntry,
  seq: number,
): void {
  store.run(
    `UPDATE feed SET seq = ? WHERE record = ${POSITION_OF} AND sent_as = ? AND user_id = ?`,
    seq,
    ...keyOf(orgId, collection, id),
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
     WHERE record = ${POSITION_OF} AND sent_as = ? AND holds > 0`,
    ...keyOf(orgId, collection, id),
  );
}

export function readFeed(
  { store, orgId }: Tenant,
  userId: string,
  after: number,
  removalsAfter: number,
): Iterable<string> {
  return store.iterate(
    `SELECT concat('[', feed.seq, ',"', sent_as, '",',
       coalesce(iif(holds > 0, body), json_quote(id)), ',', abridged, ']')
     FROM feed CROSS JOIN records ON position = record
     WHERE user_id = ? AND org_id = ? AND feed.seq > ? AND (holds > 0 OR feed.seq > ?)
     ORDER BY feed.seq`,
    userId,
    orgId,
    after,
    removalsAfter,
  );
}
