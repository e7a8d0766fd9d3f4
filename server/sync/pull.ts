import { pack } from '../../domain/packing';
import type { PullRequest } from '../../domain/protocol';
import { toInstant } from '../../domain/time';
import type { User } from '../../domain/user';
import { findHead } from '../queries/epoch.queries';
import { readFeed } from '../queries/feed.queries';
import { readOrganisation, type PullLine } from '../queries/record.queries';
import { checkMark, readCursor, toCursor, toMark } from './history';
import { abridge } from './scope';
import { sweepFeed, type RecordParts } from './writeRecords';

const PAGE_LENGTH = 2 ** 21;

export interface PullOptions {
  /** A page ends with the record that takes its text past this length. */
  pageLength?: number;
}

function fillPage(lines: Iterable<string>, userId: string, pageLength: number) {
  const changes: Record<string, object[]> = {};
  const removed: Record<string, string[]> = {};
  let length = 0;
  for (const line of lines) {
    const [seq, collection, item, isAbridged]: PullLine = JSON.parse(line);
    if (length >= pageLength) {
      return { changes, removed, nextSeq: seq };
    }
    if (typeof item === 'string') {
      (removed[collection] ??= []).push(item);
    } else {
      (changes[collection] ??= []).push(
        isAbridged ? abridge(collection, item, userId) : item,
      );
    }
    length += line.length;
  }
  return { changes, removed };
}

/** One `PullResponse`, with its changes packed if the caller asks. */
export function pull(
  parts: RecordParts & PullOptions,
  user: User,
  { since, mark, packed, long }: PullRequest,
) {
  const { store, now, pageLength = PAGE_LENGTH } = parts;
  const tenant = { store, orgId: user.orgId };
  checkMark(store, mark);
  const resumed = since ? readCursor(store, since) : undefined;
  sweepFeed(parts, user);

  // Read before the rows: what another process writes in between comes twice, but is never missed.
  const head = findHead(store);
  const { after, removalsAfter } = resumed ?? {
    after: 0,
    removalsAfter: head.seq,
  };
  const { changes, removed, nextSeq } = fillPage(
    user.role === 'planner'
      ? readOrganisation(tenant, after, removalsAfter)
      : readFeed(tenant, user.id, after, removalsAfter),
    user.id,
    long ? 4 * pageLength : pageLength,
  );
  return {
    changes: packed ? pack(changes) : changes,
    removed,
    cursor: nextSeq
      ? toCursor(head, { after: nextSeq - 1, removalsAfter })
      : toMark(head),
    more: Boolean(nextSeq),
    mark: toMark(head),
    serverTime: toInstant(now()),
  };
}
