import * as z from 'zod';
import { clearable, dateField, idField } from './fields';
import type { CalendarDate, Instant } from './time';

export const TASK_STATUSES = [
  'Assigned',
  'InProgress',
  'Submitted',
  'Returned',
  'Accepted',
  'Cancelled',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** The statuses in which the agent still has the door to visit. */
export const OPEN_STATUSES: readonly TaskStatus[] = [
  'Assigned',
  'InProgress',
  'Returned',
];

export const PRIORITIES = ['Low', 'Normal', 'High'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const taskSchema = z.object({
  id: idField,
  campaignId: idField,
  addressId: idField,
  customerId: clearable(idField),
  assigneeId: idField,
  dueDate: dateField,
  priority: z.enum(PRIORITIES),
});
export type TaskFields = z.output<typeof taskSchema>;

export type TaskDeed =
  | { kind: 'Assigned'; to: string }
  | { kind: 'Reassigned'; from: string; to: string }
  | { kind: 'Rescheduled'; dueDate: CalendarDate }
  | { kind: 'Reprioritised'; priority: Priority }
  | { kind: 'Submitted' | 'Accepted'; visitId: string }
  | { kind: 'Returned'; visitId: string; comment: string }
  | { kind: 'Started' | 'CustomerChanged' | 'SentAgain' | 'Cancelled' };

export type TaskEvent = TaskDeed & { by: string; at: Instant };

export interface Task extends TaskFields {
  orgId: string;
  status: TaskStatus;
  returnComment?: string;
  /** The latest visit that moved the task. A late visit never does. */
  visitId?: string;
  /** The follow-up that the task was made from. */
  convertedFrom?: string;
  createdAt: Instant;
  createdBy: string;
  updatedAt: Instant;
  updatedBy: string;
  /** What has happened since the task was made. Most tasks carry none. */
  history?: TaskEvent[];
  /** Former holders whom the history lacks, because a restore changed the order of events. */
  alsoHeldBy?: string[];
  /** These four sum up the door attempts since the office last sent the task out. */
  attemptCount?: number;
  lastAttemptAt?: Instant;
  comeBackAt?: Instant;
  declined?: boolean;
  /** When the household's data was erased. */
  erasedAt?: Instant;
}

export function isOpen(status: TaskStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isEnded(status: TaskStatus): boolean {
  return status === 'Accepted' || status === 'Cancelled';
}

export function isOverdue(
  { dueDate, status }: Pick<Task, 'dueDate' | 'status'>,
  today: CalendarDate,
): boolean {
  return dueDate < today && isOpen(status);
}

function formerHolders({ history = [] }: Task): string[] {
  return history.flatMap(event =>
    event.kind === 'Reassigned' ? [event.from] : [],
  );
}

export function holdersOf(task: Task): string[] {
  return [task.assigneeId, ...formerHolders(task), ...(task.alsoHeldBy ?? [])];
}

export function wasEverHeldBy(task: Task, userId: string): boolean {
  return holdersOf(task).includes(userId);
}

/** The whole history, oldest first, starting with the first assignment. */
export function fullHistory(task: Task): TaskEvent[] {
  const to = formerHolders(task)[0] ?? task.assigneeId;
  return [
    { kind: 'Assigned', to, by: task.createdBy, at: task.createdAt },
    ...(task.history ?? []),
  ];
}
