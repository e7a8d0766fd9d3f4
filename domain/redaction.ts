import type { Operation } from './protocol';
import type { RecordSource } from './records';
import type { Submission } from './visit';

/** Leaves what is counted: outcome, tier, ticks, choices and numbers. */
export function redactVisit<Content extends Submission>(
  visit: Content,
  records: RecordSource,
): Content {
  const { questions = [] } = records.get('templates', visit.templateId) ?? {};
  // An agent who has lost the task has no form either, and goes by what the server kept.
  const stored = records.get('visits', visit.id);
  const kept = Object.keys(stored?.erasedAt ? stored.answers : {});
  const isCounted = (questionId: string) =>
    kept.includes(questionId) ||
    questions.some(
      ({ id, type }) =>
        id === questionId && type !== 'text' && type !== 'photo',
    );
  return {
    ...visit,
    household: undefined,
    geo: undefined,
    answers: Object.fromEntries(
      Object.entries(visit.answers).filter(([id]) => isCounted(id)),
    ),
    consents: visit.consents.map(consent => ({ ...consent, givenBy: '' })),
    media: [],
    notes: undefined,
    followUp: visit.followUp && { ...visit.followUp, note: '' },
    signature: undefined,
  };
}

/** Stands in for a text that an operation cannot go without. */
const BLANK = '…';

const WITHOUT_FREE_TEXT = new Map<string, object>([
  ['address/save', { accessNotes: undefined }],
  ['address/allowContact', { reason: BLANK }],
  ['attempt/record', { note: undefined }],
  ['visit/return', { comment: BLANK }],
]);

/** The payload without its notes and comments. A submitted visit is for `redactVisit`. */
export function redactPayload({
  entity,
  action,
  payload,
}: Pick<Operation, 'entity' | 'action' | 'payload'>): unknown {
  const blanks = WITHOUT_FREE_TEXT.get(`${entity}/${action}`);
  // By way of JSON, since a field that is `undefined` would clear the stored one.
  return blanks
    ? JSON.parse(JSON.stringify({ ...Object(payload), ...blanks }))
    : payload;
}
