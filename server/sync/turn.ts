import { orRefusal, Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import type { Intent, Precedent } from '../../domain/operations';
import { namedRecords } from '../../domain/operations/namedRecords';
import {
  operationSchema,
  type Operation,
  type OperationResult,
} from '../../domain/protocol';
import { redactPayload } from '../../domain/redaction';
import { toInstant, type Instant } from '../../domain/time';
import type { User } from '../../domain/user';
import { sealNewVisits } from '../consentReceipt/seal';
import { openClaims, type Claims } from '../media/claims';
import type { Caller } from '../parts';
import { auditOperation } from '../privacy/auditOperation';
import { applyAfterErasures } from '../privacy/lateArrivals';
import { writeLatest } from './lastWrite';
import type { Ledger } from './ledger';
import { issueProof, readProof } from './proof';
import { digestOf, openReceipts, type Receipts } from './receipts';
import { clearTheWay, keepRemains, namesDeleted } from './recovery';

export interface Sender extends Caller {
  clockOffsetMs: number;
  wantsProofs?: boolean;
}

interface Turn extends Sender {
  ledger: Ledger;
  now: Instant;
  receipts: Receipts;
  claims: Claims;
}

function carryOut(
  { ledger, now, claims, user, sessionId, clockOffsetMs }: Turn,
  operation: Operation,
  { at, precedent }: { at: number; precedent?: Precedent },
): void {
  const { entity, action, updatedAt } = operation;
  const context = {
    actor: user,
    records: ledger,
    at: toInstant(at),
    deviceAt: updatedAt,
    now,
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
    return changes.map(claims.stake);
  });
}

/** Gives the operation's proof, where the sender wants one and has none. */
function applyOnce(
  turn: Turn,
  operation: Operation,
  digest: string,
): string | undefined {
  const { ledger, receipts, user } = turn;
  const isApplied = receipts.has(operation.id, digest);
  const corrected = Date.parse(operation.updatedAt) + turn.clockOffsetMs;
  const at = Math.max(0, Math.min(corrected, ledger.now));
  // A proof must still hold once an erasure has taken the comment out of the device's copy.
  const sealed =
    operation.action === 'return'
      ? digestOf({ ...operation, payload: redactPayload(operation) }, user)
      : digest;
  const proven = readProof(ledger, operation, sealed);
  if (!isApplied) {
    const write = (what: Operation) => carryOut(turn, what, proven ?? { at });
    if (proven) {
      clearTheWay(ledger, operation, write);
    }
    write(operation);
    receipts.issue(operation.id, digest);
    // Even where no record changed, the mark must tell a restore that loses this receipt.
    ledger.nextSeq();
    auditOperation(ledger.store, operation as Intent, user, at);
  }
  return turn.wantsProofs && !proven
    ? issueProof(ledger, operation, sealed, at)
    : undefined;
}

function examine(input: unknown, user: User): [Operation, digest: string] {
  const operation = parseOrRefuse(operationSchema, input);
  return [operation, digestOf(operation, user)];
}

/** Finds the records that the operations name, and all else at their doors. */
function lookAhead(ledger: Ledger, operations: Operation[]): void {
  const named = namedRecords(operations);
  named.forEach((ids, collection) => ledger.locate(collection, ids));
  const doorsOfTasks = [...(named.get('tasks') ?? [])].flatMap(
    id => ledger.get('tasks', id)?.addressId ?? [],
  );
  ledger.locateChildren([...(named.get('addresses') ?? []), ...doorsOfTasks]);
}

function toResult(
  ledger: Ledger,
  input: { id: string },
  outcome: Refusal | string | undefined,
): OperationResult {
  return outcome instanceof Refusal
    ? {
        id: input.id,
        status: outcome.status,
        error: outcome.toJSON(),
        ...(namesDeleted(ledger, input, outcome) && { namesDeleted: true }),
      }
    : { id: input.id, status: 200, proof: outcome };
}

/**
 * Applies operations in order, each at most once. A step that does not depend on the order is
 * taken for all of them in one go, which the processor's caches make much quicker.
 */
export function takeTurn(
  ledger: Ledger,
  inputs: { id: string }[],
  sender: Sender,
): OperationResult[] {
  const entries = inputs.map(input => ({
    input,
    examined: orRefusal(() => examine(input, sender.user)),
  }));
  const operations = entries.flatMap(({ examined }) =>
    examined instanceof Refusal ? [] : examined[0],
  );
  lookAhead(ledger, operations);
  const receipts = openReceipts(ledger, operations);
  const claims = openClaims(ledger);
  const now = toInstant(ledger.now);
  const turn = { ledger, now, receipts, claims, ...sender };
  // A rule refuses before its first write, so there is nothing to undo.
  const results = entries.map(({ input, examined }) =>
    toResult(
      ledger,
      input,
      examined instanceof Refusal
        ? examined
        : orRefusal(() => applyOnce(turn, ...examined)),
    ),
  );
  receipts.store();
  claims.store();
  sealNewVisits(ledger);
  return results;
}
