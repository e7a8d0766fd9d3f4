import { Refusal } from '../errors';
import { noteField } from '../fields';
import { deriveId } from '../ids';
import { need, put, type Change } from '../records';
import type { ReviewState, Visit } from '../visit';
import { defineRule, idPayload, type Context } from './rule';
import { advance } from './taskSteps';

/** Gives a verdict once. The same verdict again changes nothing; another one is refused. */
function decide(
  id: string,
  review: ReviewState,
  context: Context,
  carryOut: (visit: Visit) => Change[],
): Change[] {
  const visit = need(context.records, 'visits', id);
  if (visit.review === review) {
    return [];
  }
  if (visit.review !== 'Pending') {
    throw new Refusal('visit_reviewed');
  }
  return carryOut({
    ...visit,
    review,
    reviewedBy: context.actor.id,
    reviewedAt: context.at,
  });
}

/** Stores an accepted visit, and brings the name and phone noted at the door to its customer. */
function withHousehold(visit: Visit, { records }: Context): Change[] {
  const { household, addressId } = visit;
  if (!household) {
    return [put('visits', visit)];
  }
  const customerId =
    visit.customerId ??
    records
      .children('customers', addressId)
      .find(({ name }) => name === household.name)?.id ??
    deriveId('customer', visit.id);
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
    put('visits', { ...visit, customerId }),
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
      decide(id, 'Accepted', context, visit => {
        const changes = withHousehold(visit, context);
        if (visit.late) {
          return changes;
        }
        const task = need(context.records, 'tasks', visit.taskId);
        return [
          ...changes,
          put(
            'tasks',
            advance(
              task,
              { status: 'Accepted' },
              [{ kind: 'Accepted', visitId: id }],
              context,
            ),
          ),
        ];
      }),
  }),

  return: defineRule({
    roles: ['planner'],
    payload: idPayload.extend({ comment: noteField.min(1) }),
    apply: ({ id, comment }, context) =>
      decide(id, 'Returned', context, visit => {
        if (visit.late) {
          throw new Refusal('visit_late');
        }
        const task = advance(
          need(context.records, 'tasks', visit.taskId),
          { status: 'Returned', returnComment: comment },
          [{ kind: 'Returned', visitId: id, comment }],
          context,
        );
        return [
          put('visits', { ...visit, returnComment: comment }),
          put('tasks', task),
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
