import { doorLine } from '../../../domain/address';
import type { Intent } from '../../../domain/operations';
import { ownRecord } from '../../../domain/operations/namedRecords';
import type { RecordSource } from '../../../domain/records';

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
