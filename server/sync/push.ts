import { hash } from 'node:crypto';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { applyOperation } from '../../domain/operations';
import {
  operationSchema,
  pushRequestSchema,
  type Operation,
  type OperationResult,
  type PushResponse,
} from '../../domain/protocol';
import { toInstant } from '../../domain/time';
import { claimMedia } from '../media/claims';
import type { Caller } from '../parts';
import { findReceipt, insertReceipt } from '../queries/receipt.queries';
import type { Notice } from '../realtime/notices';
import { canonicalJson } from './canonicalJson';
import { checkMark, currentMark } from './history';
import { writeLatest } from './lastWrite';
import type { Ledger } from './ledger';
import type { SyncParts } from './syncParts';

/** A long push goes in turns of this many, and other people's requests run in between. */
const OPERATIONS_PER_TURN = 250;

interface Sender extends Caller {
  clockOffsetMs: number;
}

/** A receipt holds this in place of the operation, so it keeps no household's data. */
function digestOf({ entity, action, payload }: Operation, { user }: Caller) {
  const text = canonicalJson(payload);
  if (Buffer.byteLength(text) > LIMITS.operationBytes) {
    throw new Refusal('too_large');
  }
  return hash('sha256', `${user.id} ${entity} ${action} ${text}`, 'base64url');
}

function applyOnce(ledger: Ledger, operation: Operation, sender: Sender): void {
  const { id, entity, action, updatedAt } = operation;
  const digest = digestOf(operation, sender);
  const receipt = findReceipt(ledger, id);
  if (receipt === digest) {
    return;
  }
  if (receipt) {
    throw new Refusal('operation_id_reused');
  }
  const { user, sessionId, clockOffsetMs } = sender;
  const deviceAt = Date.parse(updatedAt);
  const at = Math.max(0, Math.min(deviceAt + clockOffsetMs, ledger.now));
  const context = {
    actor: user,
    records: ledger,
    at: toInstant(at),
    deviceAt: updatedAt,
    now: toInstant(ledger.now),
    clockOffsetMs,
  };
  writeLatest(ledger, operation, { sessionId, at, deviceAt }, payload =>
    applyOperation({ entity, action, payload }, context).map(change =>
      claimMedia(ledger, change),
    ),
  );
  insertReceipt(ledger, id, digest);
}

/** Every refusal comes before the operation's first write, so there is nothing to undo. */
function resultOf(
  ledger: Ledger,
  input: { id: string },
  sender: Sender,
): OperationResult {
  try {
    applyOnce(ledger, parseOrRefuse(operationSchema, input), sender);
    return { id: input.id, status: 200 };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return { id: input.id, status: error.status, error: error.toJSON() };
  }
}

function parsePush(body: unknown) {
  // Counted first, so that a million tiny operations are not checked one by one.
  const { operations } = Object(body) as { operations?: unknown };
  if (
    Array.isArray(operations) &&
    operations.length > LIMITS.operationsPerPush
  ) {
    throw new Refusal(
      'too_large',
      `A push holds at most ${LIMITS.operationsPerPush} operations.`,
    );
  }
  return parseOrRefuse(pushRequestSchema, body);
}

export async function push(
  { store, commit, announce }: SyncParts,
  caller: Caller,
  body: unknown,
  arrivedAt: number,
): Promise<PushResponse> {
  const { sentAt, operations, mark } = parsePush(body);
  checkMark(store, mark);
  const sender = { ...caller, clockOffsetMs: arrivedAt - Date.parse(sentAt) };
  const results: OperationResult[] = [];
  const notices: Notice[][] = [];
  try {
    while (operations.length > 0) {
      const turn = operations.splice(0, OPERATIONS_PER_TURN);
      notices.push(
        await commit(caller.user.orgId, ledger => {
          results.push(...turn.map(input => resultOf(ledger, input, sender)));
        }),
      );
    }
  } finally {
    announce(notices.flat(), caller.sessionId);
  }
  return { results, mark: currentMark(store) };
}
