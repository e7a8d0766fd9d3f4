import type { MediaType } from '../../domain/media';
import type { Tenant } from '../database/store';

/** A file's id, as the visit that first declared it described it. */
export interface MediaClaim {
  id: string;
  agentId: string;
  sha256: string;
  mime: MediaType;
  visitIds: string[];
  remoteKey: string | null;
}

export function findMediaClaim(
  { store, orgId }: Tenant,
  id: string,
): MediaClaim | undefined {
  const row = store.get<Omit<MediaClaim, 'visitIds'> & { visitIds: string }>(
    `SELECT id, agent_id AS agentId, sha256, mime, visit_ids AS visitIds, remote_key AS remoteKey
     FROM media WHERE id = ? AND org_id = ?`,
    id,
    orgId,
  );
  return row && { ...row, visitIds: JSON.parse(row.visitIds) };
}

export function saveMediaClaim(
  { store, orgId }: Tenant,
  { id, agentId, sha256, mime, visitIds, remoteKey }: MediaClaim,
): void {
  store.run(
    `INSERT INTO media (id, org_id, agent_id, sha256, mime, visit_ids, remote_key)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET visit_ids = excluded.visit_ids, remote_key = excluded.remote_key`,
    id,
    orgId,
    agentId,
    sha256,
    mime,
    JSON.stringify(visitIds),
    remoteKey,
  );
}

export function deleteMediaClaim({ store, orgId }: Tenant, id: string): void {
  store.run('DELETE FROM media WHERE id = ? AND org_id = ?', id, orgId);
}
