import { MINUTE, SECOND } from '../../../domain/time';
import type { Random } from '../device/device.types';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = MINUTE;

/** Doubles with each failure. The jitter keeps a fleet from returning to a restarted server at once. */
export function backoffDelay(earlierFailures: number, random: Random): number {
  const most = Math.min(FIRST_WAIT * 2 ** earlierFailures, LONGEST_WAIT);
  return Math.round((most * (1 + random.fraction())) / 2);
}
