import type { CalendarDate, Instant } from '../../domain/time';

export type Formats = ReturnType<typeof createFormats>;

export function createFormats(locale: string) {
  // A calendar date parses as midnight UTC, so only UTC shows it unchanged everywhere.
  const date = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const day = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const weekday = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    timeZone: 'UTC',
  });
  const time = { hour: 'numeric', minute: '2-digit' } as const;
  const clock = new Intl.DateTimeFormat(locale, time);
  const moment = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    ...time,
  });
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 10 });

  return {
    date: (value: CalendarDate) => date.format(new Date(value)),
    day: (value: CalendarDate) => day.format(new Date(value)),
    /** From 0 for Sunday, as the 4th of January 1970 was. */
    weekday: (value: number) => weekday.format(Date.UTC(1970, 0, 4 + value)),
    time: (value: Instant | number) => clock.format(new Date(value)),
    moment: (value: Instant | number) => moment.format(new Date(value)),
    number: (value: number) => number.format(value),
    fileSize: (bytes: number) =>
      bytes < 2 ** 20
        ? `${number.format(Math.ceil(bytes / 2 ** 10))} kB`
        : `${number.format(Math.round((bytes / 2 ** 20) * 10) / 10)} MB`,
  };
}
