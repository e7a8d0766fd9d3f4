import {
  attemptSchema,
  canUndo,
  forbidsContact,
  summariseAttempts,
  type Attempt,
} from '../attempt';
import { Refusal } from '../errors';
import { need, put, remove, type Change, type RecordSource } from '../records';
import type { Task } from '../task';
import { defineRule, idPayload } from './rule';
import { needHeldTask } from './taskSteps';

/** Brings a task and its address in line with the attempts that now stand at that address. */
function reflect(
  attempts: Attempt[],
  task: Task,
  records: RecordSource,
): Change[] {
  const address = need(records, 'addresses', task.addressId);
  const doNotContact = attempts.some(forbidsContact);
  const summary = summariseAttempts(
    attempts.filter(({ taskId }) => taskId === task.id),
  );
  return [
    put('tasks', { ...task, ...summary }),
    ...(doNotContact === Boolean(address.doNotContact)
      ? []
      : [put('addresses', { ...address, doNotContact })]),
  ];
}

export const attemptOperations = {
  record: defineRule({
    roles: ['agent'],
    payload: attemptSchema,
    apply(fields, context) {
      const { records, actor } = context;
      const task = needHeldTask(fields.taskId, context);
      if (records.get('attempts', fields.id)) {
        throw new Refusal('id_taken');
      }
      const { addressId, campaignId } = task;
      const attempt = { ...fields, agentId: actor.id, addressId, campaignId };
      return [
        put('attempts', attempt),
        ...reflect(
          [...records.children('attempts', addressId), attempt],
          task,
          records,
        ),
      ];
    },
  }),

  undo: defineRule({
    roles: ['agent'],
    payload: idPayload,
    apply({ id }, { records, actor, deviceAt }) {
      const attempt = need(records, 'attempts', id);
      if (attempt.agentId !== actor.id) {
        throw new Refusal('not_found');
      }
      if (!canUndo(attempt, deviceAt)) {
        throw new Refusal('undo_expired');
      }
      const others = records
        .children('attempts', attempt.addressId)
        .filter(other => other.id !== id);
      return [
        remove('attempts', id),
        ...reflect(others, need(records, 'tasks', attempt.taskId), records),
      ];
    },
  }),
};
