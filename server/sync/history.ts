import { Refusal } from '../../domain/errors';
import type { Store } from '../database/store';
import { findHead, hasReached, type Point } from '../queries/epoch.queries';

/** `<epoch>.<seq>` is a mark. Amid a pull, a cursor adds how far it has come and where it began. */
const POSITION = /^([0-9a-f]{16})\.(\d{1,15})(?:\.(\d{1,15})\.(\d{1,15}))?$/;

export interface Cursor {
  after: number;
  /** What was removed before a first pull began, the device never had. */
  removalsAfter: number;
}

export function toMark({ epoch, seq }: Point): string {
  return `${epoch}.${seq}`;
}

export function currentMark(store: Store): string {
  return toMark(findHead(store));
}

export function toCursor(
  head: Point,
  { after, removalsAfter }: Cursor,
): string {
  return `${toMark(head)}.${after}.${removalsAfter}`;
}

/** Refuses a position from a history that this database lacks. */
export function readCursor(store: Store, text: string): Cursor {
  const [, epoch, seq, after = seq, removalsAfter = seq] =
    POSITION.exec(text) ?? [];
  const cursor = { after: Number(after), removalsAfter: Number(removalsAfter) };
  if (!epoch || Math.max(cursor.after, cursor.removalsAfter) > Number(seq)) {
    throw new Refusal('invalid_cursor');
  }
  if (!hasReached(store, { epoch, seq: Number(seq) })) {
    throw new Refusal('server_restored');
  }
  return cursor;
}

export function checkMark(store: Store, mark: string | undefined): void {
  if (mark) {
    readCursor(store, mark);
  }
}
