import { applyErasure, type Erasure } from '../../domain/erasure';
import { Refusal } from '../../domain/errors';
import { applyOperation, type Context } from '../../domain/operations';
import type { Operation } from '../../domain/protocol';
import { put, type Change, type RecordSource } from '../../domain/records';
import { redactPayload } from '../../domain/redaction';
import { isOpen } from '../../domain/task';
import { doorOf } from '../sync/scope';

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

/** After a restore, an erased task is open only until its last visit is back, even as a late one. */
function eraseFrom(
  changes: Change[],
  erasure: Erasure,
  records: RecordSource,
): Change[] {
  const lastVisitIds = { ...erasure.lastVisitIds };
  const caughtUp: Change[] = [];
  for (const [taskId, visitId = ''] of Object.entries(lastVisitIds)) {
    const task = records.get('tasks', taskId);
    const isBack =
      changes.some(({ id }) => id === visitId) ||
      records.get('visits', visitId);
    if (task && isBack) {
      delete lastVisitIds[taskId];
      caughtUp.push(...(isOpen(task.status) ? [put('tasks', task)] : []));
    }
  }
  // They go first, so that what the operation itself makes of a task stands.
  return applyErasure(
    { ...erasure, lastVisitIds },
    [...caughtUp, ...changes],
    records,
  );
}

/** `applyOperation`, such that nothing resent or late brings an erased household back. */
export function applyAfterErasures(deed: Deed, context: Context): Change[] {
  const { records } = context;
  let changes = applyOperation(admit(deed, context), context);
  for (const door of new Set(changes.map(doorOf))) {
    for (const erasure of door ? records.children('erasures', door) : []) {
      changes = eraseFrom(changes, erasure, records);
    }
  }
  return changes;
}
