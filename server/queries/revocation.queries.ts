import type { Store } from '../database/store';

/** False when this database already has the revocation. */
export function markRevocationApplied(store: Store, id: string): boolean {
  return (
    store.run('INSERT OR IGNORE INTO applied_revocations (id) VALUES (?)', id)
      .changes === 1
  );
}
