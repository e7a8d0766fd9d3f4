import { systemClock } from '../systemClock';

/** Stops waiting at the time limit. The work itself goes on. */
export function withinTime<Result>(
  limitMs: number,
  work: Promise<Result>,
  lateResult: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = systemClock.after(limitMs, () => resolve(lateResult));
    work.finally(cancelTimer).then(resolve, reject);
  });
}
