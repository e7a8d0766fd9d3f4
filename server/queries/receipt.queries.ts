import type { Tenant } from '../database/store';

export function findReceipt(
  { store, orgId }: Tenant,
  id: string,
): string | undefined {
  return store.get<{ digest: string }>(
    'SELECT digest FROM receipts WHERE id = ? AND org_id = ?',
    id,
    orgId,
  )?.digest;
}

export function insertReceipt(
  { store, orgId }: Tenant,
  id: string,
  digest: string,
): void {
  store.run(
    'INSERT INTO receipts (id, org_id, digest) VALUES (?, ?, ?)',
    id,
    orgId,
    digest,
  );
}
