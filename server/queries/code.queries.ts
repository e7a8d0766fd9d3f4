import type { Store } from '../database/store';

interface StoredCode {
  userId: string;
  hash: string;
  expiresAt: number;
  tries: number;
}

/** A user has one code at a time. */
export function replaceCode(store: Store, code: StoredCode) {
  store.run(
    `INSERT OR REPLACE INTO sign_in_codes (user_id, code_hash, expires_at, tries_left)
     VALUES (?, ?, ?, ?)`,
    code.userId,
    code.hash,
    code.expiresAt,
    code.tries,
  );
}

/** The hash of the user's code, if it is still good. Each call uses up one try. */
export function spendCodeTry(store: Store, userId: string, now: number) {
  return store.get<{ hash: string }>(
    `UPDATE sign_in_codes SET tries_left = tries_left - 1
     WHERE user_id = ? AND expires_at > ? AND tries_left > 0 RETURNING code_hash AS hash`,
    userId,
    now,
  )?.hash;
}

export function findCodeHash(store: Store, userId: string) {
  return store.get<{ hash: string }>(
    'SELECT code_hash AS hash FROM sign_in_codes WHERE user_id = ?',
    userId,
  )?.hash;
}

export function deleteCode(store: Store, userId: string) {
  store.run('DELETE FROM sign_in_codes WHERE user_id = ?', userId);
}

export function deleteAllCodes(store: Store) {
  store.run('DELETE FROM sign_in_codes');
}
