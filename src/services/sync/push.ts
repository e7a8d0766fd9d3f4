import type { ErrorCode } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { OperationResult, PushResponse } from '../../../domain/protocol';
import { fromRuns } from '../../../domain/resultRuns';
import type { AccountParts } from '../accountParts';
import { pushOperations } from '../api/sync.api';
import {
  dropOperation,
  keepProof,
  listOperations,
  markFailed,
  markSent,
  requeueFailed,
  type QueuedOperation,
} from '../database/queries/outbox.queries';
import {
  noteMark,
  readSyncState,
  type SyncState,
} from '../database/queries/syncState.queries';
import type { Statement } from '../device/sql.types';
import { Failure, isRefusal } from '../failure';
import { takeAnswer } from './takeAnswer';

/** Well under the server's limit, so that little is sent twice when a weak link drops. */
const BATCH_CHARACTERS = 2 ** 19;

const PASSING_STATUSES = [401, 408, 429];
const MISSING_RECORD: ErrorCode[] = ['not_found', 'record_incomplete'];

function toJson(operation: QueuedOperation): string {
  const { id, entity, action, updatedAt, proof, payload, replaces } = operation;
  const head = JSON.stringify({
    id,
    entity,
    action,
    updatedAt,
    proof: proof ?? undefined,
  }).slice(0, -1);
  return `${head},"payload":${payload}${replaces ? `,"replaces":${replaces}` : ''}}`;
}

function firstBatch(operations: QueuedOperation[]): QueuedOperation[] {
  let characters = 0;
  return operations.filter(({ payload, replaces, proof }, index) => {
    characters +=
      payload.length + (replaces?.length ?? 0) + (proof?.length ?? 0);
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
}

function isFinal({ status }: OperationResult): boolean {
  return (
    status === 200 ||
    (status >= 400 && status < 500 && !PASSING_STATUSES.includes(status))
  );
}

/** A server that took an operation whole does not know it again once it is redacted. */
function isAccepted(
  { isRedacted }: QueuedOperation,
  result: OperationResult | undefined,
): boolean {
  return (
    result?.status === 200 ||
    (isRedacted === 1 && result?.error?.code === 'operation_id_reused')
  );
}

function noteResult(
  operation: QueuedOperation,
  result: OperationResult,
  isRecovering: boolean,
): Statement[] {
  const { position, action } = operation;
  const { error, proof } = result;
  if (isAccepted(operation, result)) {
    return proof ? [keepProof(position, proof)] : [];
  }
  const code = error?.code ?? 'internal';
  // After a restore, the device that made the missing record may yet send it again.
  if (isRecovering && MISSING_RECORD.includes(code) && !result.namesDeleted) {
    return [];
  }
  // A start holds nothing that a person could lose, and the visit does not depend on it.
  // An edit of an erased customer holds what must not be kept.
  return action === 'start' || code === 'erased'
    ? dropOperation(position)
    : markFailed(position, code);
}

/** Stores the results, and gives the position after which the next batch begins. */
async function storeResults(
  parts: AccountParts,
  batch: QueuedOperation[],
  { results, mark }: PushResponse,
  { mark: sentMark, restoredAt }: SyncState,
): Promise<number | undefined> {
  const isRecovering = restoredAt !== null;
  const byId = fromRuns(
    results.filter(isFinal),
    batch.map(({ id }) => id),
  );
  const accepted = batch.filter(each => isAccepted(each, byId.get(each.id)));
  const retried = accepted.find(({ isRetried }) => isRetried);
  await takeAnswer(parts, { sentMark, mark }, () =>
    parts.database.write([
      noteMark(mark),
      // What failed after it may have failed only for the lack of it.
      ...(retried ? requeueFailed({ after: retried.position }) : []),
      ...markSent(accepted.map(({ position }) => position)),
      ...batch.flatMap(operation => {
        const result = byId.get(operation.id);
        return result ? noteResult(operation, result, isRecovering) : [];
      }),
    ]),
  );
  if (batch.some(({ id }) => !byId.has(id))) {
    throw new Failure('unreachable');
  }
  return (retried ?? batch.at(-1))?.position;
}

/** Sends the pending operations in order. It rejects at the first batch that gets no results. */
export async function push(parts: AccountParts): Promise<void> {
  const { database, client, status } = parts;
  let limit: number = LIMITS.operationsPerPush;
  let after: number | undefined;

  for (;;) {
    const batch = firstBatch(
      await listOperations(database, ['pending'], { after, limit }),
    );
    if (batch.length === 0) {
      return;
    }
    const state = await readSyncState(database);
    try {
      const answer = await pushOperations(
        client,
        batch.map(toJson),
        state.mark,
      );
      status.report({ phase: 'syncing' });
      after = await storeResults(parts, batch, answer, state);
    } catch (error) {
      if (!isRefusal(error, 'too_large') || batch.length === 1) {
        throw error;
      }
      limit = Math.ceil(batch.length / 2);
    }
  }
}
