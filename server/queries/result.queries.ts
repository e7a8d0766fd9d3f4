import type { Tenant } from '../database/store';

/** A visit that is already in the feed moves to its end. */
export function appendResult(
  { store, orgId }: Tenant,
  visitId: string,
  seq: number,
): void {
  store.run(
    'INSERT OR REPLACE INTO results (org_id, seq, visit_id) VALUES (?, ?, ?)',
    orgId,
    seq,
    visitId,
  );
}

export function listResults(
  { store, orgId }: Tenant,
  after: number,
  limit: number,
): { seq: number; visitId: string }[] {
  return store.all(
    'SELECT seq, visit_id AS visitId FROM results WHERE org_id = ? AND seq > ? ORDER BY seq LIMIT ?',
    orgId,
    after,
    limit,
  );
}
