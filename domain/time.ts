export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

/** A day such as `2027-03-28`: the same in every time zone, and sortable as text. */
export type CalendarDate = string;

/** An ISO 8601 moment in UTC. */
export type Instant = string;

export function toInstant(milliseconds: number): Instant {
  return new Date(milliseconds).toISOString();
}

/** Wider than any request's delay, so a slow link is never taken for a wrong clock. */
export function isClockWrong(offsetMs: number): boolean {
  return Math.abs(offsetMs) > 10 * MINUTE;
}
