import { fromBrief, type BriefVisit } from '../../../domain/briefVisit';
import { toColumns, toRecords } from '../../../domain/columns';
import { SECOND } from '../../../domain/time';
import type { Visit } from '../../../domain/visit';
import type { AccountParts } from '../accountParts';
import type { PulledPage } from '../api/answers';
import { pullPage, type PageRequest } from '../api/sync.api';
import type { Reader } from '../database/database.service';
import { findByField } from '../database/queries/record.queries';

/** After a page that came this fast, the link can carry long ones, which need fewer commits. */
const QUICK_PAGE = 2 * SECOND;

export interface Page extends PulledPage {
  sentMark: string | null;
  wasQuick: boolean;
  receivedAt: number;
  clockOffsetMs: number;
}

/** Nothing, if the device lacks the content of a visit that came in brief. */
async function withWholeVisits(
  reader: Reader,
  page: PulledPage,
): Promise<PulledPage | undefined> {
  const { changes } = page;
  if (!changes.visits) {
    return page;
  }
  const found = await findByField(reader, 'visits', 'id', changes.visits.id);
  const held = new Map(found.map(visit => [visit.id, visit]));
  const visits = toRecords<Visit | BriefVisit>(changes.visits).map(visit =>
    'answers' in visit ? visit : fromBrief(visit, held.get(visit.id)),
  );
  return visits.every(visit => visit !== undefined)
    ? { ...page, changes: { ...changes, visits: toColumns(visits) } }
    : undefined;
}

async function pullWholePage(
  { client, database, user }: AccountParts,
  request: PageRequest,
): Promise<PulledPage> {
  if (user.role === 'planner') {
    return pullPage(client, request);
  }
  const brief = await pullPage(client, { ...request, isBrief: true });
  return (await withWholeVisits(database, brief)) ?? pullPage(client, request);
}

export async function fetchPage(
  parts: AccountParts,
  request: PageRequest,
): Promise<Page> {
  const { clock } = parts.device;
  const askedAt = clock.now();
  const answer = await pullWholePage(parts, request);
  const receivedAt = clock.now();
  const serverTime = Date.parse(answer.serverTime);
  // The answer may have waited for hours while the app was suspended.
  const isPlausible = askedAt <= serverTime && serverTime <= receivedAt;
  return {
    sentMark: request.mark,
    ...answer,
    wasQuick: receivedAt - askedAt < QUICK_PAGE,
    receivedAt,
    clockOffsetMs: isPlausible ? 0 : serverTime - receivedAt,
  };
}
