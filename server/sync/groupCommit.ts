import { setImmediate } from 'node:timers';
import type { Notice } from '../realtime/notices';
import type { Ledger } from './ledger';
import { writeRecords, type RecordParts } from './writeRecords';

/** Runs `work` in the next transaction, and resolves once that is on disk. It may be undone and run again. */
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

/** Work that arrives together shares one flush to disk. If that fails, each job is tried alone. */
export function createGroupCommit(parts: RecordParts): Commit {
  const waiting: Job[] = [];

  function run({ orgId, work, resolve }: Job): () => void {
    const notices = writeRecords(parts, orgId, work);
    return () => resolve(notices);
  }

  function flush(jobs: Job[]) {
    // The server has stopped, and cut off the requests that these came from.
    if (!parts.store.connection.open) {
      return;
    }
    try {
      parts.store.transaction(() => jobs.map(run)).forEach(settle => settle());
    } catch (error) {
      jobs.forEach(job => (jobs.length > 1 ? flush([job]) : job.reject(error)));
    }
  }

  return (orgId, work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ orgId, work, resolve, reject }) === 1) {
        setImmediate(() => flush(waiting.splice(0)));
      }
    });
}
