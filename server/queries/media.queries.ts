import type { Tenant } from '../database/store';

/** The ids of the visits that declare a file. */
export function findClaimants({ store, orgId }: Tenant, id: string): string[] {
  return store.column(
    'SELECT visit_id FROM media WHERE id = ? AND org_id = ?',
    id,
    orgId,
  );
}

export function insertClaim(
  { store, orgId }: Tenant,
  id: string,
  visitId: string,
): void {
  store.run(
    'INSERT INTO media (id, org_id, visit_id) VALUES (?, ?, ?)',
    id,
    orgId,
    visitId,
  );
}

export function saveRemoteKey(
  { store, orgId }: Tenant,
  id: string,
  remoteKey: string,
): void {
  store.run(
    'UPDATE media SET remote_key = ? WHERE id = ? AND org_id = ?',
    remoteKey,
    id,
    orgId,
  );
}

export function deleteClaims({ store, orgId }: Tenant, id: string): void {
  store.run('DELETE FROM media WHERE id = ? AND org_id = ?', id, orgId);
}
