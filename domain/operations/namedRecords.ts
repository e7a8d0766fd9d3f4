import { entryOf } from '../entryOf';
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

/** The ids that the payloads name. Once those records are at hand, most rules need no other. */
export function namedRecords(deeds: Deed[]): Map<Collection, Set<string>> {
  const named = new Map<Collection, Set<string>>();
  function note(collection: Collection | undefined, id: unknown) {
    if (collection && typeof id === 'string') {
      entryOf(named, collection, Set).add(id);
    }
  }
  for (const { entity, payload } of deeds) {
    const fields = Object(payload);
    note(COLLECTION_OF.get(entity), fields.id);
    REFERENCES.forEach(([field, collection]) =>
      note(collection, fields[field]),
    );
  }
  return named;
}
