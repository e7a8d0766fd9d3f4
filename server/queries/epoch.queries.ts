import type { Store } from '../database/store';

/** A point in the database's history. */
export interface Point {
  epoch: string;
  seq: number;
}

export function findHead(store: Store): Point {
  const head = store.get<Point>(
    `SELECT id AS epoch, last_seq AS seq FROM epochs
     WHERE position = (SELECT max(position) FROM epochs)`,
  );
  if (!head) {
    throw new Error('The database has no epoch.');
  }
  return head;
}

export function moveHead(store: Store, seq: number): void {
  store.run(
    'UPDATE epochs SET last_seq = ? WHERE position = (SELECT max(position) FROM epochs)',
    seq,
  );
}

export function hasReached(store: Store, { epoch, seq }: Point): boolean {
  return Boolean(
    store.get(
      'SELECT 1 FROM epochs WHERE id = ? AND last_seq >= ?',
      epoch,
      seq,
    ),
  );
}
