import { isOpen, type Task, type TaskStatus } from './task';
import type { Instant } from './time';

export type OfficeDecision = 'Cancelled' | 'Reassigned';

interface Holding extends Pick<Task, 'status' | 'assigneeId'> {
  /** The server has taken the task off this agent's device. */
  isRemoved: boolean;
}

/** Why the agent can no longer work on a task that is still on their device. */
export function officeDecisionOn(
  { status, assigneeId, isRemoved }: Holding,
  agentId: string,
): OfficeDecision | undefined {
  if (status === 'Cancelled') {
    return 'Cancelled';
  }
  const isGivenAway = assigneeId !== agentId || (isRemoved && isOpen(status));
  return isGivenAway ? 'Reassigned' : undefined;
}

/** A task's door attempts, summed up, beside its campaign's number of tries. */
export interface Tries {
  status: TaskStatus;
  maxAttempts: number;
  attemptCount?: number;
  lastAttemptAt?: Instant;
  comeBackAt?: Instant;
  declined?: boolean;
}

export function isWaitingForOffice({
  status,
  declined = false,
  attemptCount = 0,
  maxAttempts,
}: Tries): boolean {
  return isOpen(status) && (declined || attemptCount >= maxAttempts);
}

export const FOLDS = ['TriedToday', 'WaitingForOffice'] as const;
export type Fold = (typeof FOLDS)[number];

/** Where a door is put away while there is no point in knocking. */
export function foldOf(
  door: Tries & Pick<Task, 'updatedAt'>,
  { dayStart, now }: { dayStart: Instant; now: Instant },
): Fold | undefined {
  const { status, lastAttemptAt, comeBackAt, updatedAt } = door;
  if (!lastAttemptAt || !isOpen(status)) {
    return undefined;
  }
  // A return is the office's word, and must not hide behind the tries that came before it.
  if (status === 'Returned' && updatedAt > lastAttemptAt) {
    return undefined;
  }
  if (isWaitingForOffice(door)) {
    return 'WaitingForOffice';
  }
  const isDueAgain =
    lastAttemptAt < dayStart || (comeBackAt !== undefined && comeBackAt <= now);
  return isDueAgain ? undefined : 'TriedToday';
}

/** Whether the agent may ring at this door, and so start a visit or record an attempt. */
export function canKnock(door: {
  status: TaskStatus;
  decision: OfficeDecision | undefined;
  doNotContact?: boolean;
}): boolean {
  return isOpen(door.status) && !door.decision && !door.doNotContact;
}
