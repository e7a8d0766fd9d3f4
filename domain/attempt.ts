import * as z from 'zod';
import { clearable, idField, instantField, noteField } from './fields';
import type { Task } from './task';
import { MINUTE, type Instant } from './time';

export const ATTEMPT_RESULTS = [
  'NoAnswer',
  'NoAccess',
  'Declined',
  'DoNotContact',
] as const;
export type AttemptResult = (typeof ATTEMPT_RESULTS)[number];

export const attemptSchema = z.object({
  id: idField,
  taskId: idField,
  result: z.enum(ATTEMPT_RESULTS),
  at: instantField,
  note: clearable(noteField),
  comeBackAt: clearable(instantField),
});

/** A knock that led to no visit, and so needs neither consent nor signature. */
export interface Attempt extends z.output<typeof attemptSchema> {
  agentId: string;
  addressId: string;
  campaignId: string;
  /** The office has answered it, by sending the task out again or allowing contact. */
  cleared?: boolean;
}

/** An agent may take back a slip of the thumb; after that only a planner lifts the mark. */
export function canUndo(attempt: Attempt, deviceNow: Instant): boolean {
  return (
    attempt.result !== 'DoNotContact' ||
    Date.parse(deviceNow) - Date.parse(attempt.at) <= 10 * MINUTE
  );
}

export function countsAsTry({ result, cleared }: Attempt): boolean {
  return !cleared && result !== 'DoNotContact';
}

export function forbidsContact({ result, cleared }: Attempt): boolean {
  return !cleared && result === 'DoNotContact';
}

export function summariseAttempts(
  attempts: Attempt[],
): Pick<Task, 'attemptCount' | 'lastAttemptAt' | 'comeBackAt' | 'declined'> {
  const tries = attempts
    .filter(countsAsTry)
    .sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at) || (a.id < b.id ? -1 : 1),
    );
  const last = tries.at(-1);
  return {
    attemptCount: tries.length || undefined,
    lastAttemptAt: last?.at,
    comeBackAt: last?.comeBackAt,
    declined: tries.some(({ result }) => result === 'Declined') || undefined,
  };
}
