import { mapValues, pack } from '../../domain/packing';
import type { PullRequest } from '../../domain/protocol';
import type { Collection } from '../../domain/records';
import { toInstant } from '../../domain/time';
import type { User } from '../../domain/user';
import { findHead } from '../queries/epoch.queries';
import { readFeed } from '../queries/feed.queries';
import { readOrganisation, type PullRow } from '../queries/record.queries';
import { checkMark, readCursor, toCursor, toMark } from './history';
import { abridge } from './scope';
import { sweepFeed, type RecordParts } from './writeRecords';

const PAGE_LENGTH = 2 ** 21;

export interface PullOptions {
  /** A page ends with the record that takes its text past this length. */
  pageLength?: number;
}

type JsonLists = { [C in Collection]?: string[] };

function joinLists(lists: JsonLists): string {
  const members = Object.entries(lists).map(
    ([collection, items]) => `"${collection}":[${items.join()}]`,
  );
  return `{${members.join()}}`;
}

function packLists(lists: JsonLists): string {
  return JSON.stringify(
    pack(mapValues(lists, items => items.map(item => JSON.parse(item)))),
  );
}

function fillPage(rows: Iterable<PullRow>, userId: string, pageLength: number) {
  const changes: JsonLists = {};
  const removed: JsonLists = {};
  let length = 0;
  for (const [seq, collection, json, isPresent, isAbridged] of rows) {
    if (length >= pageLength) {
      return { changes, removed, nextSeq: seq };
    }
    const text =
      isPresent && isAbridged
        ? JSON.stringify(abridge(collection, json, userId))
        : json;
    ((isPresent ? changes : removed)[collection] ??= []).push(text);
    length += text.length;
  }
  return { changes, removed };
}

/** One `PullResponse` as JSON, joined from the stored text of its records. */
export function pull(
  parts: RecordParts & PullOptions,
  user: User,
  { since, mark, packed }: PullRequest,
): string {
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
    pageLength,
  );
  const rest = JSON.stringify({
    cursor: nextSeq
      ? toCursor(head, { after: nextSeq - 1, removalsAfter })
      : toMark(head),
    more: Boolean(nextSeq),
    mark: toMark(head),
    serverTime: toInstant(now()),
  });
  const write = packed ? packLists : joinLists;
  return `{"changes":${write(changes)},"removed":${joinLists(removed)},${rest.slice(1)}`;
}
