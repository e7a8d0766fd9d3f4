import type { Operation } from '../protocol';
import type { Collection, RecordSource } from '../records';
import type { Intent } from '.';

/** Nothing of it need have been checked yet. */
type Deed = Pick<Operation, 'entity' | 'payload'>;

const COLLECTION_OF = new Map(
  Object.entries({
    campaign: 'campaigns',
    address: 'addresses',
    customer: 'customers',
    task: 'tasks',
    visit: 'visits',
    followUp: 'followUps',
    attempt: 'attempts',
  } as const satisfies Record<Exclude<Intent['entity'], 'export'>, Collection>),
);

const REFERENCES: [field: string, Collection][] = [
  ['campaignId', 'campaigns'],
  ['addressId', 'addresses'],
  ['customerId', 'customers'],
  ['assigneeId', 'users'],
  ['taskId', 'tasks'],
  ['templateId', 'templates'],
];

export function ownRecord({ entity, payload }: Deed, records: RecordSource) {
  const collection = COLLECTION_OF.get(entity);
  const { id } = Object(payload);
  return collection && typeof id === 'string'
    ? records.get(collection, id)
    : undefined;
}

/** Asks ahead for each record that the payload names, so that most rules find theirs at hand. */
export function readNamedRecords(deed: Deed, records: RecordSource): void {
  ownRecord(deed, records);
  for (const [field, collection] of REFERENCES) {
    const id = Object(deed.payload)[field];
    if (typeof id === 'string') {
      records.get(collection, id);
    }
  }
}
