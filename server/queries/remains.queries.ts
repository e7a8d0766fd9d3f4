import type { Change } from '../../domain/records';
import { shortId } from '../database/shortId';
import type { Tenant } from '../database/store';

export function saveRemains(
  { store, orgId }: Tenant,
  id: string,
  changes: Change[],
): void {
  store.run(
    'INSERT OR REPLACE INTO remains (id, org_id, changes) VALUES (?, ?, ?)',
    id,
    orgId,
    JSON.stringify(changes),
  );
}

/** The changes that undo a record's deletion. They can be taken once. */
export function takeRemains({ store, orgId }: Tenant, id: string): Change[] {
  const row = store.get<{ changes: string }>(
    'DELETE FROM remains WHERE id = ? AND org_id = ? RETURNING changes',
    id,
    orgId,
  );
  return row ? JSON.parse(row.changes) : [];
}

export function isStoredAsDeleted(
  { store, orgId }: Tenant,
  id: string,
): boolean {
  return Boolean(
    store.get(
      'SELECT 1 FROM records INDEXED BY records_by_id WHERE id = ? AND org = ? AND body IS NULL',
      id,
      shortId(orgId),
    ),
  );
}
