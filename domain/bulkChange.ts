import type { Intent } from './operations';
import { isEnded, isOpen, type Task } from './task';

type Editable = Pick<Task, 'assigneeId' | 'dueDate' | 'priority'>;

export type BulkChange = 'cancel' | Partial<Editable>;

type Candidate = Editable & Pick<Task, 'id' | 'status'>;

/** Leaves out a task that would refuse the change or already has it, so that the rest go through. */
export function takesChange(task: Candidate, change: BulkChange): boolean {
  if (change === 'cancel') {
    return !isEnded(task.status);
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
  return change === 'cancel'
    ? { entity: 'task', action: 'cancel', payload: { id } }
    : { entity: 'task', action: 'save', payload: { id, ...change } };
}
