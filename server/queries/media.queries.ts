import { shortId } from '../database/shortId';
import type { Tenant } from '../database/store';

/** The ids of the visits that declare a file. */
export function findClaimants({ store, orgId }: Tenant, id: string): string[] {
  return store.column(
    'SELECT visit_id FROM media WHERE id = ? AND org = ?',
    id,
    shortId(orgId),
  );
}

export function insertClaims(
  { store, orgId }: Tenant,
  claims: [id: string, visitId: string][],
): void {
  store.run(
    `INSERT INTO media (org, id, visit_id)
     SELECT ?, value ->> 0, value ->> 1 FROM jsonb_each(?)`,
    shortId(orgId),
    JSON.stringify(claims),
  );
}

export function saveRemoteKey(
  { store, orgId }: Tenant,
  id: string,
  remoteKey: string,
): void {
  store.run(
    'UPDATE media SET remote_key = ? WHERE id = ? AND org = ?',
    remoteKey,
    id,
    shortId(orgId),
  );
}

export function deleteClaims({ store, orgId }: Tenant, id: string): void {
  store.run('DELETE FROM media WHERE id = ? AND org = ?', id, shortId(orgId));
}
