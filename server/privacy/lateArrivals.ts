import { applyErasure } from '../../domain/erasure';
import { Refusal } from '../../domain/errors';
import { applyOperation, type Context } from '../../domain/operations';
import type { Operation } from '../../domain/protocol';
import type { Change } from '../../domain/records';
import { redactPayload } from '../../domain/redaction';

type Deed = Pick<Operation, 'entity' | 'action' | 'payload'>;

/** An address outlives its household, so only the notes from before the erasure are left out. */
function admit(deed: Deed, { records, actor, at }: Context): Deed {
  const { id } = Object(deed.payload) as { id?: unknown };
  if (typeof id !== 'string' || actor.role !== 'planner') {
    return deed;
  }
  if (deed.entity === 'customer' && records.get('erasures', id)) {
    throw new Refusal('erased');
  }
  return deed.entity === 'address' &&
    records.children('erasures', id).some(erasure => at < erasure.at)
    ? { ...deed, payload: redactPayload(deed) }
    : deed;
}

/** `applyOperation`, such that nothing resent or late brings an erased household back. */
export function applyAfterErasures(deed: Deed, context: Context): Change[] {
  const { records } = context;
  const changes = applyOperation(admit(deed, context), context);
  const doors = new Set(
    changes.flatMap(({ collection, record }) =>
      collection !== 'customers' && record && 'addressId' in record
        ? record.addressId
        : [],
    ),
  );
  return [...doors]
    .flatMap(addressId => records.children('erasures', addressId))
    .reduce((rest, erasure) => applyErasure(erasure, rest, records), changes);
}
