import { canonicalJson } from '../../domain/canonicalJson';
import { OPERATIONS } from '../../domain/operations';
import type { Operation } from '../../domain/protocol';
import type { Change, Collection } from '../../domain/records';
import { isClockWrong } from '../../domain/time';
import type { Stamp } from '../queries/record.queries';
import type { Ledger } from './ledger';

type Writer = Omit<Stamp, 'fields'>;
type Fields = Record<string, unknown>;

/** The fields that an operation writes on one record. */
interface Edit {
  collection: Collection;
  id: string;
  fields: string[];
  stamps: Stamp[];
}

const EDITABLE = new Map<string, { collection: Collection; fields: string[] }>(
  (
    [
      ['campaign', 'campaigns'],
      ['address', 'addresses'],
      ['customer', 'customers'],
      ['task', 'tasks'],
    ] as const
  ).map(([entity, collection]) => {
    const { shape } = OPERATIONS[entity].save.payload;
    const fields = Object.keys(shape).filter(field => field !== 'id');
    return [`${entity}/save`, { collection, fields }];
  }),
);

function asFields(value: unknown): Fields {
  return typeof value === 'object' && value ? (value as Fields) : {};
}

/**
 * A correction for a wrong clock includes the network's delay, so one device's edits go without,
 * unless they run backwards by more than any delay: then its clock may have been set right.
 */
function isEarlier(writer: Writer, stamp: Stamp): boolean {
  const behind = Math.max(0, stamp.deviceAt - writer.deviceAt);
  return writer.sessionId === stamp.sessionId && !isClockWrong(behind)
    ? behind > 0
    : writer.at < stamp.at;
}

/** A campaign's `template` field stands for its questions, which `replaces` names as such. */
function wasLookedAt(
  ledger: Ledger,
  current: Fields,
  field: string,
  replaces: Fields = {},
): boolean {
  const [seen, value] =
    field === 'template'
      ? [
          replaces.questions,
          ledger.get('templates', String(current.templateId))?.questions,
        ]
      : [replaces[field], current[field]];
  return seen !== undefined && canonicalJson(seen) === canonicalJson(value);
}

/** Takes out of a save the fields that someone else has written since. */
function contest(
  ledger: Ledger,
  { entity, action, payload, replaces }: Operation,
  writer: Writer,
): { payload: unknown; edit?: Edit } {
  const editable = EDITABLE.get(`${entity}/${action}`);
  const { id, template } = asFields(payload);
  if (!editable || typeof id !== 'string') {
    return { payload };
  }
  const { collection } = editable;
  const current = ledger.get(collection, id);
  const stamps = current ? ledger.stampsOf(collection, id) : [];
  const lost = stamps
    .filter(stamp => isEarlier(writer, stamp))
    .flatMap(stamp => stamp.fields)
    .filter(field => !wasLookedAt(ledger, asFields(current), field, replaces));

  const won = { ...asFields(payload) };
  lost.forEach(field => delete won[field]);
  if (template && !won.template) {
    // The save still makes its snapshot, with the newer questions.
    won.template = { id: asFields(template).id };
  }
  const written: Fields = {
    ...won,
    template: asFields(won.template).questions,
  };
  const fields = editable.fields.filter(field => written[field] !== undefined);
  return { payload: won, edit: { collection, id, fields, stamps } };
}

/** Accepting a visit can correct its customer, which is an edit like a planner's own. */
function correctionAmong(ledger: Ledger, changes: Change[]): Edit | undefined {
  const change = changes.find(({ collection }) => collection === 'customers');
  if (!change?.record) {
    return undefined;
  }
  const { collection, id, record } = change;
  const before = asFields(ledger.get(collection, id));
  const fields = Object.entries(record)
    .filter(([field, value]) => field !== 'id' && value !== before[field])
    .map(([field]) => field);
  return { collection, id, fields, stamps: ledger.stampsOf(collection, id) };
}

function restamp({ fields, stamps }: Edit, writer: Writer): Stamp[] {
  // A field's time never runs backwards, or an edit that had lost could win after all.
  const at = Math.max(
    writer.at,
    ...stamps
      .filter(stamp => stamp.fields.some(field => fields.includes(field)))
      .map(stamp => stamp.at),
  );
  const others = stamps.map(stamp => ({
    ...stamp,
    fields: stamp.fields.filter(field => !fields.includes(field)),
  }));
  return [...others, { ...writer, at, fields }].filter(
    stamp => stamp.fields.length > 0,
  );
}

/** Stores what `apply` makes of an operation, such that the last write wins field by field. */
export function writeLatest(
  ledger: Ledger,
  operation: Operation,
  writer: Writer,
  apply: (payload: unknown) => Change[],
): void {
  const { payload, edit: save } = contest(ledger, operation, writer);
  const changes = apply(payload);
  const edit = save ?? correctionAmong(ledger, changes);
  ledger.write(changes);
  if (edit) {
    ledger.stamp(edit.collection, edit.id, restamp(edit, writer));
  }
}
