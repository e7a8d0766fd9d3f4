import { toRecords, type Columns } from '../../../domain/columns';
import { put, type Collection, type Records } from '../../../domain/records';
import { DAY } from '../../../domain/time';
import type { AccountParts } from '../accountParts';
import { ageSentWork, settleSent } from '../database/queries/outbox.queries';
import { putColumns, putRecords } from '../database/queries/record.queries';
import {
  canSweep,
  noteRemovals,
  REMOVE_UNCONFIRMED,
  SWEEP_REMOVALS,
} from '../database/queries/removal.queries';
import {
  findLooseEnds,
  findShadowed,
  putShadows,
  SIDE_TABLES,
  strikeFrom,
} from '../database/queries/shadow.queries';
import {
  ageRestore,
  noteMark,
  readSyncState,
  updateSyncState,
  type SyncState,
} from '../database/queries/syncState.queries';
import { COLLECTIONS } from '../database/recordTables';
import type { Statement } from '../device/sql.types';
import { findNews } from '../notices/findNews';
import { openCursor } from './cursor';
import { fetchPage, type Page } from './fetchPage';
import { planRebase } from './rebase';
import { takeAnswer } from './takeAnswer';

/** For a server restored from a backup. It counts by the server's clock, which does not jump. */
const SENT_WORK_KEPT = 7 * DAY;

/** How long resent work waits for that of other devices, which may be offline for as long. */
const RECOVERY_TIME = 14 * DAY;

type LooseEnds = Awaited<ReturnType<typeof findLooseEnds>>;

/**
 * While an operation is pending, a touched row changes only in its shadow. With none pending, a
 * pulled row already holds all that this device did to it, and takes its place at once.
 */
async function planArrivals(
  { database, user: { role } }: AccountParts,
  ends: LooseEnds,
  collection: Collection,
  arrivals: Columns,
): Promise<Statement[]> {
  const struck = SIDE_TABLES.filter(table => ends[table]).flatMap(table =>
    strikeFrom(table, collection, arrivals.id),
  );
  if (!ends.pending) {
    return [...struck, ...putColumns(collection, arrivals, role)];
  }
  const held = await findShadowed(database, collection, arrivals.id);
  const records = toRecords<Records[Collection]>(arrivals);
  return [
    ...struck,
    ...putShadows(
      'REPLACE',
      records
        .filter(({ id }) => held.has(id))
        .map(record => put(collection, record)),
    ),
    ...putRecords(
      collection,
      records.filter(({ id }) => !held.has(id)),
      role,
    ),
  ];
}

async function storePage(parts: AccountParts, page: Page): Promise<void> {
  const { database } = parts;
  const { changes, removed, more, receivedAt, clockOffsetMs } = page;
  const ends = await findLooseEnds(database);
  const statements = [
    noteMark(page.mark),
    updateSyncState({
      acceptedAt: receivedAt,
      clockOffsetMs,
      ...(more ? { isMidPull: 1 } : { isMidPull: 0, lastSyncAt: receivedAt }),
    }),
  ];
  for (const collection of COLLECTIONS) {
    const leaving = removed[collection];
    const arrivals = changes[collection];
    if (leaving) {
      statements.push(...noteRemovals(collection, leaving));
    }
    if (arrivals) {
      statements.push(
        ...(await planArrivals(parts, ends, collection, arrivals)),
      );
    }
  }
  if (more) {
    return database.write(statements);
  }

  const serverTime = Date.parse(page.serverTime);
  const hasRemovals =
    ends.unconfirmed ||
    Object.values(removed).some(ids => ids.length > 0) ||
    (ends.removals && (await canSweep(database)));
  await database.write([
    ...statements,
    ...(hasRemovals ? [...REMOVE_UNCONFIRMED, ...SWEEP_REMOVALS] : []),
    ...(await ageSentWork(database, serverTime, serverTime - SENT_WORK_KEPT)),
    ageRestore(serverTime, serverTime - RECOVERY_TIME),
  ]);
  // A push never runs during a pull, so this pull began after every operation that is sent.
  if (ends.shadows || ends.sent || ends.pending) {
    await database.write([
      ...(await planRebase(parts, ['pending'])),
      settleSent(serverTime),
      ...(hasRemovals || ends.removals ? SWEEP_REMOVALS : []),
    ]);
  }
}

/** Brings the record tables up to date, fetching each page while the one before it is stored. */
export async function pull(
  parts: AccountParts,
  state?: SyncState,
): Promise<void> {
  const { database, status, notices } = parts;
  const { mark, databaseId } = state ?? (await readSyncState(database));
  const cursor = await openCursor(parts, databaseId);
  let page: Page | undefined = await fetchPage(parts, {
    cursor: cursor.since,
    mark,
  });

  while (page) {
    const current: Page = page;
    const { more, receivedAt, clockOffsetMs } = current;
    status.report({ phase: 'syncing', clockOffsetMs });
    const next = more
      ? fetchPage(parts, {
          cursor: current.cursor,
          mark: current.mark,
          isLong: current.wasQuick,
        })
      : undefined;
    // Should storing fail, nobody waits for the next page.
    next?.catch(() => {});
    const news = await findNews(parts, current);
    await takeAnswer(parts, current, () => storePage(parts, current));
    notices.notePulled(news);
    cursor.moveTo(current.cursor);
    if (!more) {
      status.report({ lastSyncAt: receivedAt });
    }
    page = await next;
  }
}
