import { shortId, type ShortId } from '../database/shortId';
import type { Tenant } from '../database/store';
import { LINES_AT_ONCE, type Position } from './record.queries';

/** A record in an agent's feed, and how many of their door views name it. */
export interface FeedEntry {
  position: Position;
  agent: ShortId;
  holds: number;
}

/** Its `holds` says how many more, or fewer, they have become. */
export interface Shift extends FeedEntry {
  isSummary: boolean;
  isAbridged: boolean;
}

/** A record that the agent already has in this form keeps its place, so it is not sent again. */
export function holdEntry(
  { store }: Tenant,
  { position, agent, holds, isSummary, isAbridged }: Shift,
  seq: number,
): void {
  store.run(
    `INSERT INTO feed (record, is_summary, agent, holds, abridged, seq) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET holds = holds + excluded.holds, abridged = excluded.abridged,
       seq = iif(holds > 0 AND abridged = excluded.abridged, seq, excluded.seq)`,
    position,
    Number(isSummary),
    agent,
    holds,
    Number(isAbridged),
    seq,
  );
}

export function releaseEntry(
  { store }: Tenant,
  { position, agent, holds, isSummary }: Shift,
  seq: number,
): void {
  store.run(
    `UPDATE feed SET holds = holds + ?, seq = iif(holds + ? > 0, seq, ?)
     WHERE record = ? AND is_summary = ? AND agent = ?`,
    holds,
    holds,
    seq,
    position,
    Number(isSummary),
    agent,
  );
}

export function moveEntry(
  { store }: Tenant,
  { position, agent }: FeedEntry,
  seq: number,
): void {
  store.run(
    'UPDATE feed SET seq = ? WHERE record = ? AND is_summary = 0 AND agent = ?',
    seq,
    position,
    agent,
  );
}

/** The agents who may see more of these records than a summary. */
export function findViewers(
  { store }: Tenant,
  positions: Position[],
): FeedEntry[] {
  return store.json(
    `SELECT json_group_array(json_object('position', record, 'agent', agent, 'holds', holds))
     FROM json_each(?) CROSS JOIN feed ON record = value AND is_summary = 0 AND holds > 0`,
    JSON.stringify(positions),
  );
}

export function readFeed(
  { store, orgId }: Tenant,
  agentId: string,
  after: number,
  removalsAfter: number,
): string[] {
  return store.column(
    `SELECT concat('[', feed.seq, ',"', iif(is_summary, 'visitSummaries', collection), '",',
       coalesce(iif(holds > 0, body), json_quote(id)), ',', abridged, ']')
     FROM feed CROSS JOIN records ON position = record
     WHERE agent = ? AND org = ? AND feed.seq > ? AND (holds > 0 OR feed.seq > ?)
     ORDER BY feed.seq LIMIT ${LINES_AT_ONCE}`,
    shortId(agentId),
    shortId(orgId),
    after,
    removalsAfter,
  );
}
