import { doorLine } from '../../../domain/address';
import type { Intent } from '../../../domain/operations';
import type { Collection, RecordSource } from '../../../domain/records';

const COLLECTION_OF = {
  campaign: 'campaigns',
  address: 'addresses',
  customer: 'customers',
  task: 'tasks',
  visit: 'visits',
  followUp: 'followUps',
  attempt: 'attempts',
} as const satisfies Record<Exclude<Intent['entity'], 'export'>, Collection>;

const REFERENCES = [
  ['campaignId', 'campaigns'],
  ['addressId', 'addresses'],
  ['customerId', 'customers'],
  ['assigneeId', 'users'],
  ['taskId', 'tasks'],
  ['templateId', 'templates'],
] as const;

function ownRecord({ entity, payload }: Intent, records: RecordSource) {
  return entity === 'export'
    ? undefined
    : records.get(COLLECTION_OF[entity], payload.id);
}

/** Asks for each record that the payload names, so that most rules find theirs on the first run. */
export function readNamedRecords(intent: Intent, records: RecordSource): void {
  const payload: Record<string, unknown> = intent.payload;
  ownRecord(intent, records);
  for (const [field, collection] of REFERENCES) {
    const id = payload[field];
    if (typeof id === 'string') {
      records.get(collection, id);
    }
  }
}

/** What a person would call the record: its name, or its door. */
export function subjectOf(
  intent: Intent,
  records: RecordSource,
): string | undefined {
  const record = ownRecord(intent, records);
  if (!record || 'name' in record) {
    return record?.name;
  }
  const address =
    'addressId' in record ? records.get('addresses', record.addressId) : record;
  return address && doorLine(address);
}

/** For an edit: the values that the editor was looking at. */
export function replacedBy(
  intent: Intent,
  records: RecordSource,
): Record<string, unknown> | undefined {
  const record = intent.action === 'save' && ownRecord(intent, records);
  if (!record) {
    return undefined;
  }
  const current: Record<string, unknown> = { ...record };
  const fields = Object.keys(intent.payload).filter(
    field => field !== 'id' && field !== 'template',
  );
  if (
    'templateVersion' in record &&
    'template' in intent.payload &&
    intent.payload.template?.questions
  ) {
    fields.push('questions');
    current.questions = records.get('templates', record.templateId)?.questions;
  }
  return Object.fromEntries(
    fields.map(field => [field, current[field] ?? null]),
  );
}
