import loadSqlite from '@sqlite.org/sqlite-wasm';
import { SECOND } from '../../../../../domain/time';
import type { Statement } from '../../sql.types';
import { DEVICE_PRAGMAS } from '../../sqlPragmas';
import { createStatementRunner } from './statementRunner';

const PRAGMAS = [
  // Each page is one call to the file system, which in a private window crosses processes.
  'page_size = 32768',
  // This file system never plays a rollback journal back after a crash, but a WAL is recovered.
  // With no shared memory, WAL needs the exclusive mode first.
  'locking_mode = EXCLUSIVE',
  ...DEVICE_PRAGMAS,
  'cache_size = -131072',
];

const QUIET_TIME = 2 * SECOND;

export async function openSqlite(directory: string) {
  const sqlite = await loadSqlite();
  const { capi, wasm, SQLite3Error } = sqlite;
  // Errors are thrown, so the pool need not log them too.
  const options = { directory, initialCapacity: 3, verbosity: 0 };
  const pool = await sqlite.installOpfsSAHPoolVfs(options);
  // A first start that was cut short leaves too few files for database, journal and WAL.
  await pool.reserveMinimumCapacity(options.initialCapacity);
  const database = new pool.OpfsSAHPoolDb('/database');
  const { run, finalize } = createStatementRunner(sqlite, database);
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

  /** The pool passes a write that the browser has no room for on as an I/O error. */
  function write(work: () => void) {
    try {
      work();
    } catch (error) {
      const code = error instanceof SQLite3Error && error.resultCode % 256;
      throw code === capi.SQLITE_FULL || code === capi.SQLITE_IOERR
        ? new DOMException(String(error), 'QuotaExceededError')
        : error;
    }
  }

  /** Erased rows linger in the WAL until it is emptied. If that fails, the next write retries. */
  function checkpoint() {
    capi.sqlite3_exec(database, 'PRAGMA wal_checkpoint(TRUNCATE)', 0, 0, 0);
  }

  write(() => PRAGMAS.forEach(pragma => database.exec(`PRAGMA ${pragma}`)));

  return {
    all: run,
    batch(statements: readonly Statement[]) {
      try {
        write(() => {
          run('BEGIN');
          statements.forEach(([sql, values]) => run(sql, values));
          run('COMMIT');
        });
      } finally {
        // After some errors SQLite has already rolled back.
        if (wasm.exports.sqlite3_get_autocommit(database.pointer) === 0) {
          run('ROLLBACK');
        }
        clearTimeout(checkpointTimer);
        checkpointTimer = setTimeout(checkpoint, QUIET_TIME);
      }
    },
    close() {
      clearTimeout(checkpointTimer);
      finalize();
      database.close();
      pool.pauseVfs();
    },
  };
}
