import { setImmediate } from 'node:timers';
import type { Notice } from '../realtime/notices';
import type { Ledger } from './ledger';
import { writeRecords, type RecordParts } from './writeRecords';

/** Runs `work` in the next transaction, and resolves once that is on disk. */
export type Commit = (
  orgId: string,
  work: (ledger: Ledger) => void,
) => Promise<Notice[]>;

interface Job {
  orgId: string;
  work(ledger: Ledger): void;
  resolve(notices: Notice[]): void;
  reject(error: unknown): void;
}

/** Work that arrives together shares one flush to disk. A job that fails takes no other with it. */
export function createGroupCommit(parts: RecordParts): Commit {
  const { store } = parts;
  const waiting: Job[] = [];

  function attempt({ orgId, work, resolve, reject }: Job): () => void {
    try {
      const notices = writeRecords(parts, orgId, work);
      return () => resolve(notices);
    } catch (error) {
      // On a full disk SQLite may undo the whole transaction, not only this job.
      if (!store.connection.inTransaction) {
        throw error;
      }
      return () => reject(error);
    }
  }

  function flush() {
    const jobs = waiting.splice(0);
    try {
      store.transaction(() => jobs.map(attempt)).forEach(settle => settle());
    } catch (error) {
      jobs.forEach(({ reject }) => reject(error));
    }
  }

  return (orgId, work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ orgId, work, resolve, reject }) === 1) {
        setImmediate(flush);
      }
    });
}
