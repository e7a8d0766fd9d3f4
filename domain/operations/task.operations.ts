import { countsAsTry, summariseAttempts } from '../attempt';
import { Refusal } from '../errors';
import { clearable, idField } from '../fields';
import { need, put, type Change } from '../records';
import {
  isEnded,
  taskSchema,
  type Task,
  type TaskDeed,
  type TaskFields,
} from '../task';
import { defineRule, idPayload, mergeEdit, type Context } from './rule';
import {
  advance,
  cancelled,
  checkAssignee,
  checkContactAllowed,
  needHeldTask,
  newTask,
  onceHeldBy,
  overtakeVisit,
} from './taskSteps';

function checkCustomer(
  { customerId, addressId }: TaskFields,
  { records }: Context,
): void {
  // A task for an erased customer is taken, for the sake of its outcome, and erased in turn.
  const customer =
    customerId &&
    (records.get('customers', customerId) ??
      need(records, 'erasures', customerId));
  if (customer && customer.addressId !== addressId) {
    throw new Refusal('customer_elsewhere');
  }
}

function create(fields: TaskFields, context: Context): Change[] {
  const campaign = need(context.records, 'campaigns', fields.campaignId);
  if (campaign.status === 'Closed' && !context.precedent) {
    throw new Refusal('campaign_closed');
  }
  checkContactAllowed(fields.addressId, context);
  checkAssignee(fields.assigneeId, context);
  checkCustomer(fields, context);
  const task = put('tasks', newTask(fields, context));
  return campaign.status === 'Draft'
    ? [put('campaigns', { ...campaign, status: 'Active' }), task]
    : [task];
}

function deedsOfEdit(
  task: Task,
  { assigneeId, dueDate, priority, customerId }: TaskFields,
): TaskDeed[] {
  const deeds: (TaskDeed | false)[] = [
    assigneeId !== task.assigneeId && {
      kind: 'Reassigned',
      from: task.assigneeId,
      to: assigneeId,
    },
    dueDate !== task.dueDate && { kind: 'Rescheduled', dueDate },
    priority !== task.priority && { kind: 'Reprioritised', priority },
    customerId !== task.customerId && { kind: 'CustomerChanged' },
  ];
  return deeds.filter(deed => deed !== false);
}

function update(task: Task, fields: TaskFields, context: Context): Change[] {
  if (
    fields.campaignId !== task.campaignId ||
    fields.addressId !== task.addressId
  ) {
    throw new Refusal('task_fixed');
  }
  const { precedent } = context;
  const deeds = deedsOfEdit(task, fields);
  if (deeds.length === 0 || (precedent && isEnded(task.status))) {
    // Later events were resent first, but the agent's visit must still be taken.
    const held = onceHeldBy(task, precedent?.holderId);
    return held === task ? [] : [put('tasks', held)];
  }
  if (isEnded(task.status)) {
    throw new Refusal('task_ended');
  }
  if (fields.customerId !== task.customerId) {
    if (task.visitId && !precedent) {
      throw new Refusal('customer_fixed');
    }
    checkCustomer(fields, context);
  }
  if (fields.assigneeId === task.assigneeId) {
    return [put('tasks', advance(task, fields, deeds, context))];
  }
  if (task.status === 'Submitted' && !precedent) {
    throw new Refusal('review_first');
  }
  checkAssignee(fields.assigneeId, context);
  return [
    put(
      'tasks',
      advance(
        task,
        { ...fields, status: 'Assigned', returnComment: undefined },
        deeds,
        context,
      ),
    ),
    ...overtakeVisit(task, 'Reassigned', context),
  ];
}

export const taskOperations = {
  save: defineRule({
    roles: ['planner'],
    payload: taskSchema.partial().required({ id: true }),
    apply(edit, context) {
      const current = context.records.get('tasks', edit.id);
      const fields = mergeEdit(taskSchema, current, edit, {
        priority: 'Normal',
      });
      return current
        ? update(current, fields, context)
        : create(fields, context);
    },
  }),

  cancel: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply({ id }, context) {
      const task = need(context.records, 'tasks', id);
      if (task.status === 'Cancelled') {
        return [];
      }
      if (task.status === 'Accepted') {
        throw new Refusal('task_ended');
      }
      return [
        put('tasks', cancelled(task, context)),
        ...overtakeVisit(task, 'Cancelled', context),
      ];
    },
  }),

  start: defineRule({
    roles: ['agent'],
    payload: idPayload.extend({ afterReturnOf: clearable(idField) }),
    apply({ id, afterReturnOf }, context) {
      const task = needHeldTask(id, context);
      const isWaiting =
        task.status === 'Assigned' ||
        (task.status === 'Returned' && afterReturnOf === task.visitId);
      const isOvertaken =
        !isWaiting ||
        task.assigneeId !== context.actor.id ||
        need(context.records, 'addresses', task.addressId).doNotContact;
      return isOvertaken
        ? []
        : [
            put(
              'tasks',
              advance(
                task,
                { status: 'InProgress' },
                [{ kind: 'Started' }],
                context,
              ),
            ),
          ];
    },
  }),

  sendAgain: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply({ id }, context) {
      const task = need(context.records, 'tasks', id);
      if (isEnded(task.status)) {
        throw new Refusal('task_ended');
      }
      const tries = context.records
        .children('attempts', task.addressId)
        .filter(attempt => attempt.taskId === id && countsAsTry(attempt));
      if (tries.length === 0) {
        return [];
      }
      return [
        put(
          'tasks',
          advance(
            task,
            summariseAttempts([]),
            [{ kind: 'SentAgain' }],
            context,
          ),
        ),
        ...tries.map(attempt => put('attempts', { ...attempt, cleared: true })),
      ];
    },
  }),
};
