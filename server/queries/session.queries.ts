import type { Store } from '../database/store';
import { USER_COLUMNS, type UserRow } from './member.queries';

export type TokenKind = 'access' | 'refresh';

export interface TokenPairRow extends UserRow {
  pairId: number;
  sessionId: string;
  issuedAt: number;
  confirmed: number;
}

interface NewTokenPair {
  sessionId: string;
  accessHash: string;
  refreshHash: string;
  issuedAt: number;
  confirmed: boolean;
}

const TOKEN_PAIRS = `
  SELECT ${USER_COLUMNS}, token_pairs.id AS pairId, session_id AS sessionId,
    issued_at AS issuedAt, confirmed
  FROM token_pairs
  JOIN sessions ON sessions.id = session_id
  JOIN members ON members.id = user_id AND active`;

const PAIR_BY_HASH: Record<TokenKind, string> = {
  access: `${TOKEN_PAIRS} WHERE access_hash = ?`,
  refresh: `${TOKEN_PAIRS} WHERE refresh_hash = ?`,
};

export function findTokenPair(store: Store, kind: TokenKind, hash: string) {
  return store.get<TokenPairRow>(PAIR_BY_HASH[kind], hash);
}

export function insertSession(store: Store, id: string, userId: string) {
  store.run('INSERT INTO sessions (id, user_id) VALUES (?, ?)', id, userId);
}

export function listSessionIds(store: Store, userId: string): string[] {
  return store
    .all<{ id: string }>(
      'SELECT id FROM sessions WHERE user_id = ? AND NOT lost',
      userId,
    )
    .map(({ id }) => id);
}

export function isSessionLost(store: Store, id: string): boolean {
  return Boolean(store.get('SELECT 1 FROM sessions WHERE id = ? AND lost', id));
}

export function hasLostSession(store: Store, userId: string): boolean {
  return Boolean(
    store.get('SELECT 1 FROM sessions WHERE user_id = ? AND lost', userId),
  );
}

export function markSessionLost(store: Store, id: string, userId: string) {
  store.run(
    `INSERT INTO sessions (id, user_id, lost) VALUES (?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET lost = 1`,
    id,
    userId,
  );
}

export function deleteSession(store: Store, id: string) {
  store.run('DELETE FROM sessions WHERE id = ?', id);
}

export function insertTokenPair(store: Store, pair: NewTokenPair) {
  store.run(
    `INSERT INTO token_pairs (session_id, access_hash, refresh_hash, issued_at, confirmed)
     VALUES (?, ?, ?, ?, ?)`,
    pair.sessionId,
    pair.accessHash,
    pair.refreshHash,
    pair.issuedAt,
    Number(pair.confirmed),
  );
}

/** Makes this the session's only pair. */
export function confirmTokenPair(store: Store, pair: TokenPairRow) {
  store.run(
    'DELETE FROM token_pairs WHERE session_id = ? AND id <> ?',
    pair.sessionId,
    pair.pairId,
  );
  store.run('UPDATE token_pairs SET confirmed = 1 WHERE id = ?', pair.pairId);
}

export function trimUnconfirmedPairs(store: Store, id: string, keep: number) {
  store.run(
    `DELETE FROM token_pairs WHERE id IN (
       SELECT id FROM token_pairs WHERE session_id = ? AND NOT confirmed
       ORDER BY id DESC LIMIT -1 OFFSET ?)`,
    id,
    keep,
  );
}

export function deleteTokenPairs(store: Store, sessionId: string) {
  store.run('DELETE FROM token_pairs WHERE session_id = ?', sessionId);
}
