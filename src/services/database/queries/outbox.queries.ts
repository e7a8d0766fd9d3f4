import type { ErrorCode } from '../../../../domain/errors';
import type { Statement } from '../../device/sql.types';
import type { SyncStatus } from '../../services.types';
import type { Reader } from '../database.service';
import { forIds, insertRows, type Clause } from '../sql.utils';
import { updateSyncState } from './syncState.queries';

/** `sent` is accepted but still shown on top of the server's rows; `settled` is kept for a restore. */
export type OutboxState = 'pending' | 'failed' | 'sent' | 'settled';

/** `payload` and `replaces` are JSON. */
export interface NewOperation {
  id: string;
  entity: string;
  action: string;
  payload: string;
  replaces: string | null;
  updatedAt: string;
  subject: string | null;
  /** The task or other record that it acts on. */
  targetId: string;
}

export interface QueuedOperation extends Omit<NewOperation, 'subject'> {
  position: number;
  isRetried: 1 | null;
  proof: string | null;
  /** An erasure has taken the household out of the payload. */
  isRedacted: 1 | null;
}

const COLUMNS = {
  outbox: ['id', 'entity', 'action', 'updatedAt', 'subject', 'targetId'],
  payloads: ['id', 'payload', 'replaces'],
} as const;

export const WHOLE_OPERATIONS = 'outbox CROSS JOIN payloads USING (id)';

const VIEW_IS_STALE = updateSyncState({ isViewStale: 1 });

export function queueOperations(operations: NewOperation[]): Statement[] {
  return Object.entries(COLUMNS).flatMap(([table, columns]) =>
    insertRows(
      `INSERT INTO ${table}`,
      columns,
      operations.map(operation => columns.map(column => operation[column])),
    ),
  );
}

function deleteOperations([where, values]: Clause): Statement[] {
  return [
    [
      `DELETE FROM payloads WHERE id IN (SELECT id FROM outbox WHERE ${where})`,
      values,
    ],
    [`DELETE FROM outbox WHERE ${where}`, values],
  ];
}

export function listOperations(
  reader: Reader,
  states: OutboxState[],
  { after = 0, limit = -1 } = {},
): Promise<QueuedOperation[]> {
  // With a bound limit, SQLite compiles the statement again at each call.
  return reader.all(
    `SELECT position, id, entity, action, updatedAt, targetId, payload, replaces, proof, isRetried,
       isRedacted FROM ${WHOLE_OPERATIONS}
     WHERE state IN ('${states.join("','")}') AND position > ? ORDER BY position LIMIT ${limit}`,
    [after],
  );
}

export function markSent(positions: number[]): Statement[] {
  return forIds(`UPDATE outbox SET state = 'sent' WHERE position`, positions);
}

export function keepProof(position: number, proof: string): Statement {
  return ['UPDATE outbox SET proof = ? WHERE position = ?', [proof, position]];
}

export function markFailed(position: number, code: ErrorCode): Statement[] {
  return [
    [
      `UPDATE outbox SET state = 'failed', errorCode = ? WHERE position = ?`,
      [code, position],
    ],
    VIEW_IS_STALE,
  ];
}

export function dropOperation(position: number): Statement[] {
  return [...deleteOperations(['position = ?', [position]]), VIEW_IS_STALE];
}

export function requeueFailed({
  id,
  after = 0,
}: {
  id?: string;
  after?: number;
}): Statement[] {
  return [
    [
      `UPDATE outbox SET state = 'pending', errorCode = NULL, isRetried = 1
       WHERE state = 'failed' AND id = coalesce(?, id) AND position > ?`,
      [id ?? null, after],
    ],
    VIEW_IS_STALE,
  ];
}

export async function findFailed(
  reader: Reader,
  id: string,
): Promise<QueuedOperation | undefined> {
  const [operation] = await reader.all<QueuedOperation>(
    `SELECT * FROM ${WHOLE_OPERATIONS} WHERE state = 'failed' AND id = ?`,
    [id],
  );
  return operation;
}

export function settleSent(serverTime: number): Statement {
  return [
    `UPDATE outbox SET state = 'settled', settledAt = ? WHERE state = 'sent'`,
    [serverTime],
  ];
}

export const REQUEUE_SENT_WORK: Statement[] = [
  [
    `UPDATE outbox SET state = 'pending', isRetried = NULL, settledAt = NULL
     WHERE state IN ('sent', 'settled')`,
  ],
  updateSyncState({ restoredAt: 0 }),
  [
    `UPDATE uploads SET state = 'Pending', settledAt = NULL WHERE state = 'Done'`,
  ],
];

export const DELETE_SENT_WORK: Statement[] = [
  ...deleteOperations([`state IN ('sent', 'settled')`]),
  [`DELETE FROM uploads WHERE state = 'Done'`],
];

/** Dates the uploads that have arrived, and drops sent work from before `cutOff`. */
export async function ageSentWork(
  reader: Reader,
  serverTime: number,
  cutOff: number,
): Promise<Statement[]> {
  const isUndated = `state = 'Done' AND settledAt IS NULL`;
  const due = await reader.all(
    `SELECT 1 FROM outbox WHERE settledAt < ?
     UNION ALL SELECT 1 FROM uploads WHERE state = 'Done' AND settledAt < ?
     UNION ALL SELECT 1 FROM uploads WHERE ${isUndated} LIMIT 1`,
    [cutOff, cutOff],
  );
  return due.length === 0
    ? []
    : [
        ...deleteOperations(['settledAt < ?', [cutOff]]),
        ['DELETE FROM uploads WHERE settledAt < ?', [cutOff]],
        [`UPDATE uploads SET settledAt = ? WHERE ${isUndated}`, [serverTime]],
      ];
}

export async function countUnsent(
  reader: Reader,
): Promise<Partial<SyncStatus>> {
  const [counts = {}] = await reader.all<Partial<SyncStatus>>(
    `SELECT (SELECT count(*) FROM outbox WHERE state = 'pending') AS pendingOperations,
       (SELECT count(*) FROM outbox WHERE state = 'failed') AS failedOperations,
       (SELECT count(*) FROM uploads WHERE state = 'Pending') AS pendingFiles,
       (SELECT count(*) FROM uploads WHERE state = 'Failed') AS failedFiles`,
  );
  return counts;
}
