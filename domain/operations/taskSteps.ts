import { Refusal } from '../errors';
import { need, put, type Change } from '../records';
import {
  wasEverHeldBy,
  type Task,
  type TaskDeed,
  type TaskFields,
} from '../task';
import type { LateReason } from '../visit';
import type { Context } from './rule';

export function newTask(
  fields: TaskFields & Pick<Task, 'convertedFrom' | 'erasedAt'>,
  { actor, at }: Context,
): Task {
  return {
    orgId: actor.orgId,
    ...fields,
    status: 'Assigned',
    createdAt: at,
    createdBy: actor.id,
    updatedAt: at,
    updatedBy: actor.id,
  };
}

/** Changes a task, and writes into its history who did so. */
export function advance(
  task: Task,
  changes: Partial<Task>,
  deeds: TaskDeed[],
  { actor, at }: Context,
): Task {
  const events = deeds.map(deed => ({ by: actor.id, at, ...deed }));
  // Node is many times slower to add fields to an object that begins with a spread.
  return Object.assign({}, task, changes, {
    updatedAt: at,
    updatedBy: actor.id,
    history: [...(task.history ?? []), ...events],
  });
}

export function cancelled(task: Task, context: Context): Task {
  return advance(
    task,
    { status: 'Cancelled' },
    [{ kind: 'Cancelled' }],
    context,
  );
}

/** A visit that awaits review stays there, just as if it had arrived after the office's decision. */
export function overtakeVisit(
  { status, visitId }: Task,
  late: LateReason,
  { records }: Context,
): Change[] {
  return status === 'Submitted' && visitId
    ? [put('visits', { ...need(records, 'visits', visitId), late })]
    : [];
}

/** Sees to it that an agent counts as having held the task. */
export function onceHeldBy(task: Task, agentId: string | undefined): Task {
  return !agentId || wasEverHeldBy(task, agentId)
    ? task
    : { ...task, alsoHeldBy: [...(task.alsoHeldBy ?? []), agentId] };
}

/** To an agent who never held it, a task does not exist. */
export function needHeldTask(id: string, { records, actor }: Context): Task {
  const task = need(records, 'tasks', id);
  if (!wasEverHeldBy(task, actor.id)) {
    throw new Refusal('not_found');
  }
  return task;
}

export function checkAssignee(
  assigneeId: string,
  { records, precedent }: Context,
): void {
  const { role, active } = need(records, 'users', assigneeId);
  if (role !== 'agent' || !(active || precedent)) {
    throw new Refusal('assignee_unavailable');
  }
}

export function checkContactAllowed(
  addressId: string,
  { records, precedent }: Context,
): void {
  if (need(records, 'addresses', addressId).doNotContact && !precedent) {
    throw new Refusal('do_not_contact');
  }
}
