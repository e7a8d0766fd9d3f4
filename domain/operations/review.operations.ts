import { Refusal } from '../errors';
import { noteField } from '../fields';
import { deriveId } from '../ids';
import { need, put, type Change } from '../records';
import type { Task } from '../task';
import type { ReviewState, Visit } from '../visit';
import { defineRule, idPayload, type Context } from './rule';
import { catchUp, standingOf } from './standing';
import { advance } from './taskSteps';

/**
 * Gives a verdict once. The same verdict again changes nothing; another one is refused.
 * `carryOut` gets the task only where the verdict moves it.
 */
function decide(
  id: string,
  review: ReviewState,
  context: Context,
  carryOut: (visit: Visit, task?: Task) => Change[],
): Change[] {
  const stored = need(context.records, 'visits', id);
  const { visit, task, changes = [] } = standingOf(stored, review, context);
  // An acceptance is final, so once resent it beats a verdict given since the restore.
  const prevails = review === 'Accepted' && context.precedent;
  if (stored.review === review && !(prevails && task)) {
    return [];
  }
  if (stored.review !== 'Pending' && !prevails) {
    throw new Refusal('visit_reviewed');
  }
  const { actor, at } = context;
  return [
    ...changes,
    ...carryOut(
      { ...visit, review, reviewedBy: actor.id, reviewedAt: at },
      task,
    ),
  ];
}

/** Where the task named nobody, a household that the agent noted is found by name, or is new. */
function customerIdOf(
  { id, customerId, household, addressId }: Visit,
  { records }: Context,
): string | undefined {
  if (customerId || !household) {
    return customerId;
  }
  const known = records
    .children('customers', addressId)
    .find(({ name }) => name === household.name);
  return known?.id ?? deriveId('customer', id);
}

/** Stores an accepted visit, and brings the name and phone noted at the door to its customer. */
function withHousehold(visit: Visit, { records }: Context): Change[] {
  const { household, addressId, customerId } = visit;
  if (!household || !customerId) {
    return [put('visits', visit)];
  }
  const customer = records.get('customers', customerId);
  const followUp =
    visit.followUp && records.get('followUps', visit.followUp.id);
  return [
    put('customers', {
      id: customerId,
      addressId,
      connectionStatus: 'None',
      ...customer,
      name: household.name,
      phone: household.phone ?? customer?.phone,
    }),
    put('visits', visit),
    ...(followUp && !followUp.customerId
      ? [put('followUps', { ...followUp, customerId })]
      : []),
  ];
}

export const reviewOperations = {
  accept: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply: ({ id }, context) =>
      decide(id, 'Accepted', context, (visit, task) => {
        const customerId = customerIdOf(visit, context);
        const changes = withHousehold({ ...visit, customerId }, context);
        if (!task) {
          return changes;
        }
        const accepted = advance(
          task,
          // A task that named nobody would be erased along with any neighbour at the address.
          { status: 'Accepted', customerId: task.customerId ?? customerId },
          [{ kind: 'Accepted', visitId: id }],
          context,
        );
        return [...changes, put('tasks', accepted)];
      }),
  }),

  return: defineRule({
    roles: ['planner'],
    payload: idPayload.extend({ comment: noteField.min(1) }),
    apply: ({ id, comment }, context) =>
      decide(id, 'Returned', context, (visit, task) => {
        if (visit.late) {
          throw new Refusal('visit_late');
        }
        const changes = [put('visits', { ...visit, returnComment: comment })];
        if (!task) {
          return changes;
        }
        const returned = advance(
          task,
          { status: 'Returned', returnComment: comment },
          [{ kind: 'Returned', visitId: id, comment }],
          context,
        );
        return [
          ...changes,
          put('tasks', returned),
          ...catchUp(returned, context),
        ];
      }),
  }),

  dismiss: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply: ({ id }, context) =>
      decide(id, 'Dismissed', context, visit => {
        if (!visit.late) {
          throw new Refusal('visit_not_late');
        }
        return [put('visits', visit)];
      }),
  }),
};
