import type { Store } from './store';

/**
 * Rewrites the database file and empties its journal. `secure_delete` is not enough: a row that
 * once moved between pages can have left a copy behind.
 */
export function compact({ connection }: Store): void {
  // The working copy is as large as the database, which need not fit into memory.
  connection.exec(
    'PRAGMA temp_store = FILE; VACUUM; PRAGMA temp_store = MEMORY',
  );
  const isBusy = connection.pragma('wal_checkpoint(TRUNCATE)', {
    simple: true,
  });
  if (isBusy) {
    throw new Error(
      'The journal is in use, perhaps by a backup, and still holds old data. Run the command again.',
    );
  }
}
