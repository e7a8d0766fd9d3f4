import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import type { Intent, Precedent } from '../../domain/operations';
import {
  operationSchema,
  pushRequestSchema,
  type Operation,
  type OperationResult,
  type PushResponse,
} from '../../domain/protocol';
import { redactPayload } from '../../domain/redaction';
import { toInstant } from '../../domain/time';
import { sealVisit } from '../consentReceipt/seal';
import { claimMedia } from '../media/claims';
import type { Caller } from '../parts';
import { auditOperation } from '../privacy/auditOperation';
import { applyAfterErasures } from '../privacy/lateArrivals';
import { findReceipt, insertReceipt } from '../queries/receipt.queries';
import type { Notice } from '../realtime/notices';
import { canonicalJson } from './canonicalJson';
import { checkMark, currentMark } from './history';
import { writeLatest } from './lastWrite';
import type { Ledger } from './ledger';
import { issueProof, readProof } from './proof';
import { clearTheWay, keepRemains, namesDeleted } from './recovery';
import type { SyncParts } from './syncParts';

/** A long push goes in turns of this many, and other people's requests run in between. */
const OPERATIONS_PER_TURN = 250;

/** Node accepts one connection in each round of its event loop, and a request takes several more. */
const ROUNDS_BETWEEN_TURNS = 30;

interface Sender extends Caller {
  clockOffsetMs: number;
  wantsProofs?: boolean;
}

/** A receipt holds this in place of the operation, so it keeps no household's data. */
function digestOf({ entity, action, payload }: Operation, { user }: Caller) {
  const text = canonicalJson(payload);
  if (Buffer.byteLength(text) > LIMITS.operationBytes) {
    throw new Refusal('too_large');
  }
  return hash('sha256', `${user.id} ${entity} ${action} ${text}`, 'base64url');
}

function carryOut(
  ledger: Ledger,
  operation: Operation,
  { user, sessionId, clockOffsetMs }: Sender,
  { at, precedent }: { at: number; precedent?: Precedent },
): void {
  const { entity, action, updatedAt } = operation;
  const context = {
    actor: user,
    records: ledger,
    at: toInstant(at),
    deviceAt: updatedAt,
    now: toInstant(ledger.now),
    clockOffsetMs,
    precedent,
  };
  const writer = { sessionId, at, deviceAt: Date.parse(updatedAt) };
  writeLatest(ledger, operation, writer, payload => {
    const changes = applyAfterErasures({ entity, action, payload }, context);
    // A deletion that was accepted before a restore has nothing behind it that could need the record.
    if (action === 'delete' && !precedent) {
      keepRemains(ledger, changes);
    }
    return changes.map(change => claimMedia(ledger, sealVisit(ledger, change)));
  });
}

/** Gives the operation's proof, where the sender wants one and has none. */
function applyOnce(
  ledger: Ledger,
  operation: Operation,
  sender: Sender,
): string | undefined {
  const digest = digestOf(operation, sender);
  const receipt = findReceipt(ledger, operation.id);
  if (receipt && receipt !== digest) {
    throw new Refusal('operation_id_reused');
  }
  const corrected = Date.parse(operation.updatedAt) + sender.clockOffsetMs;
  const at = Math.max(0, Math.min(corrected, ledger.now));
  // A proof must still hold once an erasure has taken the comment out of the device's copy.
  const sealed =
    operation.action === 'return'
      ? digestOf({ ...operation, payload: redactPayload(operation) }, sender)
      : digest;
  const proven = readProof(ledger, operation, sealed);
  if (!receipt) {
    const write = (what: Operation) =>
      carryOut(ledger, what, sender, proven ?? { at });
    if (proven) {
      clearTheWay(ledger, operation, write);
    }
    write(operation);
    insertReceipt(ledger, operation.id, digest);
    // Even where no record changed, the mark must tell a restore that loses this receipt.
    ledger.nextSeq();
    auditOperation(ledger.store, operation as Intent, sender.user, at);
  }
  return sender.wantsProofs && !proven
    ? issueProof(ledger, operation, sealed, at)
    : undefined;
}

/** A rule refuses before its first write, so there is nothing to undo. */
function resultOf(
  ledger: Ledger,
  input: { id: string },
  sender: Sender,
): OperationResult {
  try {
    const operation = parseOrRefuse(operationSchema, input);
    const proof = applyOnce(ledger, operation, sender);
    return { id: input.id, status: 200, proof };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return {
      id: input.id,
      status: error.status,
      error: error.toJSON(),
      ...(namesDeleted(ledger, input, error) && { namesDeleted: true }),
    };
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

async function letOthersIn(): Promise<void> {
  for (let round = 0; round < ROUNDS_BETWEEN_TURNS; round++) {
    await setImmediate();
  }
}

export async function push(
  { store, commit, announce }: SyncParts,
  caller: Caller,
  body: unknown,
  arrivedAt: number,
): Promise<PushResponse> {
  const { sentAt, operations, mark, wantsProofs } = parsePush(body);
  checkMark(store, mark);
  const clockOffsetMs = arrivedAt - Date.parse(sentAt);
  const sender = { ...caller, clockOffsetMs, wantsProofs };
  let results: OperationResult[] = [];
  const notices: Notice[][] = [];
  try {
    while (operations.length > 0) {
      const turn = operations.splice(0, OPERATIONS_PER_TURN);
      const earlier = results;
      notices.push(
        await commit(caller.user.orgId, ledger => {
          results = earlier.concat(
            turn.map(input => resultOf(ledger, input, sender)),
          );
        }),
      );
      if (operations.length > 0) {
        await letOthersIn();
      }
    }
  } finally {
    announce(notices.flat(), caller.sessionId);
  }
  return { results, mark: currentMark(store) };
}
