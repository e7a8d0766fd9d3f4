import type { Store } from '../database/store';

/** Throws unless the database can be read. */
export function probeDatabase(store: Store): void {
  store.get('SELECT 1 FROM organisations LIMIT 1');
}
