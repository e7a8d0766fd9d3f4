import { toRecords } from '../../../domain/columns';
import type { TaskNews } from '../../../domain/protocol';
import { isEnded, isOpen, type Task } from '../../../domain/task';
import { newsTypeOf } from '../../../domain/taskNews';
import type { AccountParts } from '../accountParts';
import type { PulledPage } from '../api/answers';
import { findByField } from '../database/queries/record.queries';

function isNews(task: Task, before: Task | undefined, agentId: string) {
  // Only the office ends a task, though an erasure does so under nobody's name.
  const isByOffice = task.updatedBy !== agentId || isEnded(task.status);
  return (
    isByOffice &&
    (before ? task.updatedAt !== before.updatedAt : isOpen(task.status))
  );
}

/** What the office has done to an agent's tasks, by a page that is not stored yet. */
export async function findNews(
  { database, user, status }: AccountParts,
  { changes, removed }: PulledPage,
): Promise<TaskNews[]> {
  if (user.role !== 'agent' || status.get().lastSyncAt === undefined) {
    return [];
  }
  const arrivals = changes.tasks ?? { id: [] };
  const [known, leaving] = await Promise.all([
    findByField(database, 'tasks', 'id', arrivals.id),
    findByField(database, 'tasks', 'id', removed.tasks ?? []),
  ]);
  const before = new Map(known.map(task => [task.id, task]));
  return [
    ...toRecords<Task>(arrivals)
      .filter(task => isNews(task, before.get(task.id), user.id))
      .map(task => ({
        type: newsTypeOf(task, before.get(task.id)),
        taskId: task.id,
      })),
    // An ended task leaves by its age. Any other has been given to a colleague.
    ...leaving
      .filter(task => !isEnded(task.status))
      .map(({ id }): TaskNews => ({ type: 'task.updated', taskId: id })),
  ];
}
