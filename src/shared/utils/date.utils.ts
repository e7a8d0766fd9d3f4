import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate, Instant } from '../../../domain/time';

/** The day on which a moment falls in the device's time zone. */
export function toCalendarDate(moment: Date | Instant | number): CalendarDate {
  return formatISO(moment, { representation: 'date' });
}

/** The start of that day in the device's time zone. */
export function startOfDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(startOfDate(date), days));
}
