import { expose } from 'comlink';
import type { SqlValue, Statement } from '../../sql.types';
import { openSqlite } from './openSqlite';

let database: Awaited<ReturnType<typeof openSqlite>>;

/** Resolves once the lock is this worker's, which it then is for as long as the worker lives. */
function holdLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, () => new Promise(() => resolve()))
      .catch(reject);
  });
}

const worker = {
  async open(folder: string) {
    // The worker of a page that has just been reloaded may still have the files open.
    await holdLock(folder);
    database = await openSqlite(folder);
  },
  all: (sql: string, values?: readonly SqlValue[]) => database.all(sql, values),
  batch: (statements: readonly Statement[]) => database.batch(statements),
  close: () => database.close(),
};

export type SqlWorker = typeof worker;

expose(worker);
