import type { Instant } from '../../domain/time';
import type { Store, Tenant } from '../database/store';

export interface ApiKey {
  id: string;
  orgId: string;
  name: string;
  createdAt: Instant;
}

const LIVE_KEYS = `SELECT id, org_id AS orgId, name, created_at AS createdAt
  FROM api_keys WHERE NOT revoked`;

export function insertApiKey(
  store: Store,
  { id, orgId, name, createdAt }: ApiKey,
  secretHash: string,
): void {
  store.run(
    'INSERT INTO api_keys (id, org_id, name, created_at, secret_hash) VALUES (?, ?, ?, ?, ?)',
    id,
    orgId,
    name,
    createdAt,
    secretHash,
  );
}

export function findApiKey(store: Store, secretHash: string) {
  return store.get<ApiKey>(`${LIVE_KEYS} AND secret_hash = ?`, secretHash);
}

export function listApiKeys({ store, orgId }: Tenant): ApiKey[] {
  return store.all(`${LIVE_KEYS} AND org_id = ? ORDER BY name`, orgId);
}

export function markApiKeyRevoked(store: Store, id: string): void {
  store.run('UPDATE api_keys SET revoked = 1 WHERE id = ?', id);
}
