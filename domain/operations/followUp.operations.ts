import { Refusal } from '../errors';
import type { FollowUp } from '../followUp';
import { deriveId } from '../ids';
import { need, put } from '../records';
import type { Task } from '../task';
import { defineRule, idPayload, type Context } from './rule';
import { checkAssignee, checkContactAllowed, newTask } from './taskSteps';

export function needOwnFollowUp(
  id: string,
  { records, actor }: Context,
): FollowUp {
  const followUp = need(records, 'followUps', id);
  if (actor.role === 'agent' && followUp.assigneeId !== actor.id) {
    throw new Refusal('not_found');
  }
  return followUp;
}

export function taskFromFollowUp(followUp: FollowUp, context: Context): Task {
  const { id, campaignId, addressId, customerId, assigneeId, dueDate } =
    followUp;
  return newTask(
    {
      id: deriveId('task', id),
      campaignId,
      addressId,
      customerId,
      assigneeId,
      dueDate,
      priority: 'Normal',
      convertedFrom: id,
      erasedAt: followUp.erasedAt,
    },
    context,
  );
}

export const followUpOperations = {
  done: defineRule({
    roles: ['agent', 'planner'],
    payload: idPayload,
    apply({ id }, context) {
      const followUp = needOwnFollowUp(id, context);
      return followUp.status === 'Open'
        ? [put('followUps', { ...followUp, status: 'Done' })]
        : [];
    },
  }),

  convert: defineRule({
    roles: ['agent', 'planner'],
    payload: idPayload,
    apply({ id }, context) {
      const followUp = needOwnFollowUp(id, context);
      // Done does not stop it: the agent may have converted offline and visited since.
      if (followUp.status === 'Converted') {
        return [];
      }
      checkContactAllowed(followUp.addressId, context);
      checkAssignee(followUp.assigneeId, context);
      const task = taskFromFollowUp(followUp, context);
      const converted = put('followUps', { ...followUp, status: 'Converted' });
      const made = context.records.get('tasks', task.id);
      if (made && made.convertedFrom !== id) {
        throw new Refusal('id_taken');
      }
      return made ? [converted] : [put('tasks', task), converted];
    },
  }),
};
