import type { AttemptResult } from '../../../domain/attempt';
import { toInstant, type Instant } from '../../../domain/time';
import type { IconName } from '../../shared/components';
import {
  shiftDate,
  startOfDate,
  toCalendarDate,
} from '../../shared/utils/date.utils';

export const ATTEMPT_ICONS: Record<AttemptResult, IconName> = {
  NoAnswer: 'bell-off-outline',
  NoAccess: 'lock-outline',
  Declined: 'hand-back-left-outline',
  DoNotContact: 'cancel',
};

const FIRST_HOUR = 8;
const LAST_HOUR = 21;

/** The half hours still ahead, today and tomorrow, at which one may ring a bell. */
export function comeBackTimes(now: number): Instant[] {
  const today = toCalendarDate(now);
  return [today, shiftDate(today, 1)]
    .flatMap(day =>
      Array.from({ length: (LAST_HOUR - FIRST_HOUR) * 2 + 1 }, (_, index) =>
        startOfDate(day).setHours(FIRST_HOUR, index * 30),
      ),
    )
    .filter(time => time > now)
    .map(toInstant);
}
