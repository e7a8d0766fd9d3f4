import type { CalendarDate } from '../../../domain/time';
import { toCalendarDate } from '../utils/date.utils';
import { useClockReading } from './useClockReading';

/** The device's date, which turns over at midnight. */
export function useToday(): CalendarDate {
  return useClockReading(toCalendarDate);
}
