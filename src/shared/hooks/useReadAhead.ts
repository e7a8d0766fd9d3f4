import type { Reader } from '../../services/database/database.service';
import { useAccount, useDevice } from './useServices';

/** A busy database must not leave a tap unanswered. */
const LONGEST_WAIT_MS = 50;

interface EarlyAnswer {
  query: unknown;
  argsKey: string;
  data: unknown;
}

/** At most one for each database, until `useLiveQuery` has taken it or the database changes. */
export const earlyAnswers = new WeakMap<Reader, EarlyAnswer>();

/** Runs the query of a screen that is about to open, which then draws no placeholder first. */
export function useReadAhead() {
  const { database } = useAccount();
  const { clock } = useDevice();

  return async <Args extends unknown[]>(
    query: (reader: Reader, ...args: Args) => Promise<unknown>,
    ...args: Args
  ) => {
    const data = await Promise.race([
      // The screen runs the query again, and shows its error.
      query(database, ...args).catch(() => undefined),
      new Promise<void>(resolve => clock.after(LONGEST_WAIT_MS, resolve)),
    ]);
    if (data !== undefined) {
      earlyAnswers.set(database, {
        query,
        argsKey: JSON.stringify(args),
        data,
      });
      // The second answer of a double tap has no screen to take it.
      const stopWatching = database.onChange(() => {
        earlyAnswers.delete(database);
        stopWatching();
      });
    }
  };
}
