import type { Collection } from '../../domain/records';
import type { Tenant } from '../database/store';
import { LINES_AT_ONCE, type Position } from './record.queries';

export interface FeedEntry {
  userId: string;
  /** The name under which the record is sent. A summary is its visit under another name. */
  collection: Collection;
  id: string;
  position: Position;
}

/** How many more, or fewer, of an agent's door views name a record. */
export interface Shift extends FeedEntry {
  isAbridged: boolean;
  holds: number;
}

/** A record that the agent already has in this form keeps its place, so it is not sent again. */
export function holdEntry(
  { store }: Tenant,
  { userId, collection, position, holds, isAbridged }: Shift,
  seq: number,
): void {
  store.run(
    `INSERT INTO feed (record, sent_as, user_id, holds, abridged, seq) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET holds = holds + excluded.holds, abridged = excluded.abridged,
       seq = iif(holds > 0 AND abridged = excluded.abridged, seq, excluded.seq)`,
    position,
    collection,
    userId,
    holds,
    Number(isAbridged),
    seq,
  );
}

export function releaseEntry(
  { store }: Tenant,
  { userId, collection, position, holds }: Shift,
  seq: number,
): void {
  store.run(
    `UPDATE feed SET holds = holds + ?, seq = iif(holds + ? > 0, seq, ?)
     WHERE record = ? AND sent_as = ? AND user_id = ?`,
    holds,
    holds,
    seq,
    position,
    collection,
    userId,
  );
}

export function moveEntry(
  { store }: Tenant,
  { userId, collection, position }: FeedEntry,
  seq: number,
): void {
  store.run(
    'UPDATE feed SET seq = ? WHERE record = ? AND sent_as = ? AND user_id = ?',
    seq,
    position,
    collection,
    userId,
  );
}

/** The agents who may see the record at a position. */
export function findViewers(
  { store }: Tenant,
  collection: Collection,
  position: Position,
): { userId: string; holds: number }[] {
  return store.all(
    'SELECT user_id AS userId, holds FROM feed WHERE record = ? AND sent_as = ? AND holds > 0',
    position,
    collection,
  );
}

export function readFeed(
  { store, orgId }: Tenant,
  userId: string,
  after: number,
  removalsAfter: number,
): string[] {
  return store.column(
    `SELECT concat('[', feed.seq, ',"', sent_as, '",',
       coalesce(iif(holds > 0, body), json_quote(id)), ',', abridged, ']')
     FROM feed CROSS JOIN records ON position = record
     WHERE user_id = ? AND org_id = ? AND feed.seq > ? AND (holds > 0 OR feed.seq > ?)
     ORDER BY feed.seq LIMIT ${LINES_AT_ONCE}`,
    userId,
    orgId,
    after,
    removalsAfter,
  );
}
