import { hash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/errors';
import type { SessionResponse } from '../../domain/protocol';
import { DAY, MINUTE } from '../../domain/time';
import type { User } from '../../domain/user';
import type { Caller, Gate, Parts } from '../parts';
import { toUser } from '../queries/member.queries';
import {
  confirmTokenPair,
  deleteTokenPairs,
  findTokenPair,
  insertSession,
  insertTokenPair,
  isSessionLost,
  trimUnconfirmedPairs,
  type TokenKind,
} from '../queries/session.queries';
import type { LastSyncs } from './lastSync';

const TOKEN_LIFETIMES: Record<TokenKind, number> = {
  access: 60 * MINUTE,
  refresh: 30 * DAY,
};

/** Refreshes can overlap, and the server cannot know which answer the device has kept. */
const UNCONFIRMED_PAIRS_KEPT = 10;

export interface Sessions extends Gate {
  open(user: User): SessionResponse;
  /** A refresh token stays good until its successor is used, so a lost answer signs nobody out. */
  refresh(refreshToken: string): SessionResponse;
  end(sessionIds: string[]): void;
}

/** A token starts with its session's id, by which a lost device is known once its tokens are gone. */
const mintToken = (sessionId: string) =>
  `${sessionId}.${randomBytes(32).toString('base64url')}`;

const hashToken = (token: string) => hash('sha256', token, 'base64');

export function createSessions(
  { store, now }: Parts,
  lastSyncs: LastSyncs,
): Sessions {
  const listeners: ((sessionIds: string[]) => void)[] = [];

  function issue({ user, sessionId }: Caller, confirmed: boolean) {
    const accessToken = mintToken(sessionId);
    const refreshToken = mintToken(sessionId);
    insertTokenPair(store, {
      sessionId,
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      issuedAt: now(),
      confirmed,
    });
    return { accessToken, refreshToken, user };
  }

  function accept(kind: TokenKind, token: string): Caller {
    const pair = findTokenPair(store, kind, hashToken(token));
    if (!pair || now() - pair.issuedAt >= TOKEN_LIFETIMES[kind]) {
      const [sessionId = ''] = token.split('.', 1);
      throw new Refusal(
        isSessionLost(store, sessionId) ? 'device_lost' : 'unauthenticated',
      );
    }
    if (!pair.confirmed) {
      store.transaction(() => confirmTokenPair(store, pair));
    }
    return { user: toUser(pair), sessionId: pair.sessionId };
  }

  return {
    identify(accessToken) {
      const caller = accept('access', accessToken);
      lastSyncs.note(caller.user.id);
      return caller;
    },
    open: user =>
      store.transaction(() => {
        const sessionId = randomUUID();
        insertSession(store, sessionId, user.id);
        return issue({ user, sessionId }, true);
      }),
    refresh: refreshToken =>
      store.transaction(() => {
        const caller = accept('refresh', refreshToken);
        trimUnconfirmedPairs(store, caller.sessionId, UNCONFIRMED_PAIRS_KEPT);
        return issue(caller, false);
      }),
    end(sessionIds) {
      sessionIds.forEach(id => deleteTokenPairs(store, id));
      listeners.forEach(listener => listener(sessionIds));
    },
    onSessionsEnded(listener) {
      listeners.push(listener);
    },
  };
}
