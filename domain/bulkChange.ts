import type { Intent } from './operations';
import { isEnded, isOpen, type Task } from './task';

type Editable = Pick<Task, 'assigneeId' | 'dueDate' | 'priority'>;

export type BulkChange = 'cancel' | 'sendAgain' | Partial<Editable>;

export interface BulkCandidate extends Editable, Pick<Task, 'id' | 'status'> {
  attemptCount?: number | null;
}

/** Leaves out a task that would refuse the change or already has it, so that the rest go through. */
export function takesChange(task: BulkCandidate, change: BulkChange): boolean {
  if (change === 'cancel') {
    return !isEnded(task.status);
  }
  if (change === 'sendAgain') {
    return isOpen(task.status) && Boolean(task.attemptCount);
  }
  const mayChange =
    'assigneeId' in change ? isOpen(task.status) : !isEnded(task.status);
  return (
    mayChange &&
    (Object.keys(change) as (keyof Editable)[]).some(
      field => change[field] !== task[field],
    )
  );
}

export function bulkIntent(
  { id }: Pick<Task, 'id'>,
  change: BulkChange,
): Intent {
  return typeof change === 'string'
    ? { entity: 'task', action: change, payload: { id } }
    : { entity: 'task', action: 'save', payload: { id, ...change } };
}
