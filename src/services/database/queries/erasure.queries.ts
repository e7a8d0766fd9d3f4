import type { Erasure } from '../../../../domain/erasure';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { forIds } from '../sql.utils';
import { WHOLE_OPERATIONS, type QueuedOperation } from './outbox.queries';
import { findRecords } from './record.queries';
import { emptyJournal } from './syncState.queries';

/** Those that have been pulled, but not yet carried out on this device. */
export function listOwedErasures(reader: Reader): Promise<Erasure[]> {
  return findRecords(reader, 'erasures', ['isDone IS NULL']);
}

export function markErasuresDone(erasures: Erasure[]): Statement[] {
  return forIds(
    'UPDATE erasures SET isDone = 1 WHERE id',
    erasures.map(({ id }) => id),
  );
}

/** In every state: sent work is kept for days, and refused work until it is discarded. */
export async function listOperationsOn(
  reader: Reader,
  targetIds: string[],
): Promise<QueuedOperation[]> {
  const parts = await Promise.all(
    forIds(`SELECT * FROM ${WHOLE_OPERATIONS} WHERE targetId`, targetIds).map(
      statement => reader.all<QueuedOperation>(...statement),
    ),
  );
  return parts.flat();
}

export function redactOperation(
  { id, position }: QueuedOperation,
  payload: unknown,
): Statement[] {
  return [
    [
      'UPDATE payloads SET payload = ?, replaces = NULL WHERE id = ?',
      [JSON.stringify(payload), id],
    ],
    ['UPDATE outbox SET isRedacted = 1 WHERE position = ?', [position]],
  ];
}

/** The erased doors that are here only for a draft or unsent work, so no pull updates them. */
export function listStrandedDoors(reader: Reader) {
  return findRecords(reader, 'addresses', [
    `id IN (SELECT addressId FROM erasures WHERE isDone IS NULL)
     AND id IN (SELECT id FROM removals WHERE collection = 'addresses')`,
  ]);
}

export async function holdsNothingYet(reader: Reader): Promise<boolean> {
  const found = await reader.all(
    ['addresses', 'customers', 'users', 'outbox', 'drafts']
      .map(table => `SELECT 1 FROM ${table}`)
      .join(' UNION ALL ') + ' LIMIT 1',
  );
  return found.length === 0;
}

/** `secure_delete` is not enough: a row that once moved between pages can have left a copy behind. */
export async function rewriteFile(reader: Reader): Promise<void> {
  await reader.all('VACUUM');
  await emptyJournal(reader);
}
