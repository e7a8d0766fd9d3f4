import { MINUTE, SECOND } from '../../../domain/time';
import type { Upload } from '../database/queries/upload.queries';

/** The wait after a file's first, second and third failure. After a fourth, only Retry moves it. */
const WAITS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE];
const FAILED_FROM = 3;

export function afterFailure(
  upload: Upload,
  errorCode: string,
  now: number,
): Upload {
  const wait = WAITS[upload.failures];
  const failures = upload.failures + 1;
  return {
    ...upload,
    state: failures >= FAILED_FROM ? 'Failed' : 'Pending',
    failures,
    nextTryAt: wait === undefined ? null : now + wait,
    errorCode,
  };
}

/** A try that lies further off than its whole wait is due: the clock has been set back. */
export function timeUntilDue(
  { failures, nextTryAt }: Upload,
  now: number,
): number {
  const left = (nextTryAt ?? now) - now;
  return left > 0 && left <= (WAITS[failures - 1] ?? 0) ? left : 0;
}
