import { wrap } from 'comlink';
import { Failure } from '../../../failure';
import type { SqlDriver, SqlValue } from '../../sql.types';
import { privateDisk, reportFullDisk } from '../privateDisk';
import type { SqlWorker } from './sql.worker';

const folderOf = (name: string) => `databases/${name}`;

/** Each open database has a worker of its own, so SQLite is not loaded before a sign-in. */
export const sqlDriver: SqlDriver = {
  async open(name) {
    // Otherwise a browser that is short of space may evict unsent work.
    void navigator.storage.persist();

    const thread = new Worker(new URL('./sql.worker', import.meta.url));
    const worker = wrap<SqlWorker>(thread);
    try {
      await new Promise((resolve, reject) => {
        thread.onerror = () => reject(new Failure('unreachable'));
        worker.open(folderOf(name)).then(resolve, reject);
      });
    } catch (error) {
      thread.terminate();
      reportFullDisk(error);
    }

    let closing: Promise<void> | undefined;
    // An ended worker would leave the call waiting for ever.
    async function whileOpen<Result>(call: () => Promise<Result>) {
      if (closing) {
        throw new Error('The database is closed.');
      }
      return call().catch(reportFullDisk);
    }

    return {
      all: <Row>(sql: string, values?: readonly SqlValue[]) =>
        whileOpen(() => worker.all(sql, values) as Promise<Row[]>),
      batch: statements => whileOpen(() => worker.batch(statements)),
      close: () =>
        (closing ??= worker.close().finally(() => thread.terminate())),
    };
  },

  remove: name => privateDisk.remove(folderOf(name)),
};
