import { toBrief } from '../../domain/briefVisit';
import { pack } from '../../domain/packing';
import type { PullRequest } from '../../domain/protocol';
import { toInstant } from '../../domain/time';
import type { User } from '../../domain/user';
import type { Visit } from '../../domain/visit';
import type { Store } from '../database/store';
import { findHead } from '../queries/epoch.queries';
import { readFeed } from '../queries/feed.queries';
import {
  LINES_AT_ONCE,
  readOrganisation,
  type PullLine,
} from '../queries/record.queries';
import {
  checkMark,
  readCursor,
  toCursor,
  toMark,
  type Cursor,
} from './history';
import { abridge } from './scope';
import { sweepFeed, type RecordParts } from './writeRecords';

const PAGE_LENGTH = 2 ** 21;

export interface PullOptions {
  /** A page ends with the record that takes its text past this length. */
  pageLength?: number;
}

function fillPage(
  store: Store,
  { id: userId, orgId, role }: User,
  { after, removalsAfter }: Cursor,
  room: number,
) {
  const changes: Record<string, object[]> = {};
  const removed: Record<string, string[]> = {};
  let lines: string[];
  do {
    lines =
      role === 'planner'
        ? readOrganisation({ store, orgId }, after, removalsAfter)
        : readFeed({ store, orgId }, userId, after, removalsAfter);
    for (const line of lines) {
      if (room <= 0) {
        return { changes, removed, next: { after, removalsAfter } };
      }
      const [seq, collection, item, isAbridged]: PullLine = JSON.parse(line);
      if (typeof item === 'string') {
        (removed[collection] ??= []).push(item);
      } else {
        (changes[collection] ??= []).push(
          isAbridged ? abridge(collection, item, userId) : item,
        );
      }
      after = seq;
      room -= line.length;
    }
  } while (lines.length === LINES_AT_ONCE);
  return { changes, removed };
}

/** One `PullResponse`, in the form that the caller asks for. */
export function pull(
  parts: RecordParts & PullOptions,
  user: User,
  { since, mark, packed, long, brief }: PullRequest,
) {
  const { store, now, pageLength = PAGE_LENGTH } = parts;
  if (user.role === 'agent') {
    sweepFeed(parts, user);
  }
  return store.snapshot(() => {
    checkMark(store, mark);
    const head = findHead(store);
    const cursor = since
      ? readCursor(store, since)
      : { after: 0, removalsAfter: head.seq };
    const room = long ? 4 * pageLength : pageLength;
    const { changes, removed, next } = fillPage(store, user, cursor, room);
    const isFirstPull = cursor.after < cursor.removalsAfter;
    if (brief && changes.visits && user.role === 'agent' && !isFirstPull) {
      changes.visits = (changes.visits as Visit[]).map(visit =>
        visit.erasedAt ? visit : toBrief(visit),
      );
    }
    return {
      changes: packed ? pack(changes) : changes,
      removed,
      cursor: next ? toCursor(head, next) : toMark(head),
      more: Boolean(next),
      mark: toMark(head),
      serverTime: toInstant(now()),
    };
  });
}
