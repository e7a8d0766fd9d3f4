import Sqlite from 'better-sqlite3';
import { refuseNewerDatabase } from './migrations';

const ALL_PAGES = 2 ** 31 - 1;

async function withDatabase<Result>(
  file: string,
  options: Sqlite.Options,
  work: (connection: Sqlite.Database) => Result | Promise<Result>,
): Promise<Result> {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
}

/** Copies a database that is in use into one file. It does not migrate it. */
export async function takeSnapshot(live: string, copy: string): Promise<void> {
  // In one step, because a write between two steps would start the copy over.
  await withDatabase(live, {}, connection =>
    connection.backup(copy, { progress: () => ALL_PAGES }),
  );
  await withDatabase(copy, {}, connection =>
    connection.pragma('journal_mode = DELETE'),
  );
}

/** Checks that a snapshot is whole and not too new, and returns the names of the files that it lists. */
export function inspectSnapshot(file: string): Promise<string[]> {
  return withDatabase(file, { readonly: true }, connection => {
    refuseNewerDatabase(connection);
    if (connection.pragma('quick_check', { simple: true }) !== 'ok') {
      throw new Error(`${file} is damaged.`);
    }
    return connection
      .prepare<[], string>(
        'SELECT DISTINCT remote_key FROM media WHERE remote_key IS NOT NULL',
      )
      .pluck()
      .all();
  });
}

/** A database that is missing or too damaged to open is not in use. */
export function isInUse(file: string): Promise<boolean> {
  return withDatabase(file, { timeout: 0 }, connection => {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
    return false;
  }).catch(({ code }) => code === 'SQLITE_BUSY');
}
