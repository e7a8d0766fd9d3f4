import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import {
  pushRequestSchema,
  type OperationResult,
  type PushResponse,
} from '../../domain/protocol';
import { toRuns } from '../../domain/resultRuns';
import type { Caller } from '../parts';
import type { Notice } from '../realtime/notices';
import { checkMark, currentMark } from './history';
import type { SyncParts } from './syncParts';
import { takeTurn } from './turn';

/** A long push goes in turns of this many, and other people's requests run in between. */
const OPERATIONS_PER_TURN = 250;

/** Node accepts one connection in each round of its event loop, and a request takes several more. */
const ROUNDS_BETWEEN_TURNS = 30;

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
  const { sentAt, operations, mark, wantsProofs, wantsRuns } = parsePush(body);
  checkMark(store, mark);
  const clockOffsetMs = arrivedAt - Date.parse(sentAt);
  const sender = { clockOffsetMs, wantsProofs, ...caller };
  let results: OperationResult[] = [];
  let notices: Notice[] = [];
  try {
    while (operations.length > 0) {
      const turn = operations.splice(0, OPERATIONS_PER_TURN);
      const earlier = results;
      notices = notices.concat(
        await commit(caller.user.orgId, ledger => {
          results = earlier.concat(takeTurn(ledger, turn, sender));
        }),
      );
      if (operations.length > 0) {
        await letOthersIn();
      }
    }
  } finally {
    announce(notices, caller.sessionId);
  }
  return {
    results: wantsRuns ? toRuns(results) : results,
    mark: currentMark(store),
  };
}
