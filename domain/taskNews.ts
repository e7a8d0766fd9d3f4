import type { TaskNews } from './protocol';
import type { Task } from './task';

/** What a change to a task means to the agent who now holds it. */
export function newsTypeOf(task: Task, before?: Task): TaskNews['type'] {
  if (task.status === 'Cancelled' && before?.status !== 'Cancelled') {
    return 'task.cancelled';
  }
  return task.assigneeId === before?.assigneeId
    ? 'task.updated'
    : 'task.assigned';
}
