import type { Address } from './address';
import type { Attempt } from './attempt';
import type { Campaign } from './campaign';
import type { Customer } from './customer';
import type { Erasure } from './erasure';
import { Refusal } from './errors';
import type { FollowUp } from './followUp';
import type { Task } from './task';
import type { FormTemplate } from './template';
import type { User } from './user';
import type { Visit, VisitSummary } from './visit';

/** Everything that syncs, by its name on the wire. */
export interface Records {
  users: User;
  campaigns: Campaign;
  templates: FormTemplate;
  addresses: Address;
  customers: Customer;
  tasks: Task;
  visits: Visit;
  visitSummaries: VisitSummary;
  followUps: FollowUp;
  attempts: Attempt;
  erasures: Erasure;
}
export type Collection = keyof Records;

/** The field by which a collection's records hang from another record. */
export const PARENT_FIELD = {
  templates: 'campaignId',
  customers: 'addressId',
  tasks: 'addressId',
  visits: 'addressId',
  followUps: 'addressId',
  attempts: 'addressId',
  erasures: 'addressId',
} as const satisfies { [C in Collection]?: keyof Records[C] };
export type ChildCollection = keyof typeof PARENT_FIELD;

export function parentOf(
  collection: Collection,
  record: object | undefined,
): string | null {
  const parentFields: { [C in Collection]?: string } = PARENT_FIELD;
  const field = parentFields[collection];
  return field && record ? record[field as keyof object] : null;
}

/** One organisation's records, as the rules read them. */
export interface RecordSource {
  get<C extends Collection>(collection: C, id: string): Records[C] | undefined;
  children<C extends ChildCollection>(
    collection: C,
    parentId: string,
  ): Records[C][];
}

/** A record's next state. Without `record`, it is gone. */
export type Change<Among extends Collection = Collection> = {
  [C in Among]: { collection: C; id: string; record?: Records[C] };
}[Among];

export function put<C extends Collection>(
  collection: C,
  record: Records[C],
): Change<C> {
  return { collection, id: record.id, record };
}

export function remove<C extends Collection>(
  collection: C,
  id: string,
): Change<C> {
  return { collection, id };
}

/** To the caller it is any `not_found`. */
export class MissingRecord extends Refusal {
  readonly id: string;

  constructor(id: string) {
    super('not_found');
    this.id = id;
  }
}

export function need<C extends Collection>(
  records: RecordSource,
  collection: C,
  id: string,
): Records[C] {
  const record = records.get(collection, id);
  if (!record) {
    throw new MissingRecord(id);
  }
  return record;
}
