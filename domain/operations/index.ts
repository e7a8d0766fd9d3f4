import type * as z from 'zod';
import { Refusal } from '../errors';
import { parseOrRefuse } from '../fields';
import type { Operation } from '../protocol';
import type { Change } from '../records';
import { addressOperations } from './address.operations';
import { attemptOperations } from './attempt.operations';
import { campaignOperations } from './campaign.operations';
import { customerOperations } from './customer.operations';
import { followUpOperations } from './followUp.operations';
import { recordExport, withdrawConsent } from './privacy.operations';
import { reviewOperations } from './review.operations';
import type { Context, Precedent, Rule } from './rule';
import { submitVisit } from './submit.operation';
import { taskOperations } from './task.operations';

export type { Context, Precedent };

/** Everything that a person can do, by entity and action. */
export const OPERATIONS = {
  campaign: campaignOperations,
  address: addressOperations,
  customer: customerOperations,
  task: taskOperations,
  visit: { submit: submitVisit, ...reviewOperations, withdrawConsent },
  followUp: followUpOperations,
  attempt: attemptOperations,
  export: { record: recordExport },
};

type Catalogue = typeof OPERATIONS;

/** What a person did, before it has been given an id and a time. */
export type Intent = {
  [Entity in keyof Catalogue]: {
    [Action in keyof Catalogue[Entity]]: Catalogue[Entity][Action] extends {
      payload: infer Payload;
    }
      ? { entity: Entity; action: Action; payload: z.input<Payload> }
      : never;
  }[keyof Catalogue[Entity]];
}[keyof Catalogue];

const RULES = new Map(
  Object.entries(OPERATIONS).flatMap(([entity, actions]) =>
    Object.entries<Rule>(actions).map(([action, rule]) => [
      `${entity}/${action}`,
      rule,
    ]),
  ),
);

/** The one way in which records change. The server and every device run it alike. */
export function applyOperation(
  { entity, action, payload }: Pick<Operation, 'entity' | 'action' | 'payload'>,
  context: Context,
): Change[] {
  const rule = RULES.get(`${entity}/${action}`);
  if (!rule) {
    throw new Refusal('invalid_input', 'There is no such entity and action.');
  }
  if (!rule.roles.includes(context.actor.role)) {
    throw new Refusal('forbidden');
  }
  return rule.apply(parseOrRefuse(rule.payload, payload), context);
}
