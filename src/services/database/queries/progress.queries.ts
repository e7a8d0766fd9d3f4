import type { AttemptResult } from '../../../../domain/attempt';
import type { OutcomeKind } from '../../../../domain/campaign';
import { foldForSearch, searchWords } from '../../../../domain/search';
import type { CalendarDate, Instant } from '../../../../domain/time';
import type { Reader } from '../database.service';
import { IS_LIVE } from '../plannerIndexes';
import { allOf, chunks, countOf, marks } from '../sql.utils';
import { findRecord } from './record.queries';
import {
  findOutcomeLabels,
  VISIT_LIST_SQL,
  visitsMatching,
} from './review.queries';
import { TASK_STATE_SQL } from './workList.queries';

const { Done, Open, Waiting } = TASK_STATE_SQL;
const CAMPAIGN_TASKS = `tasks WHERE campaignId = ? AND ${IS_LIVE}`;

/** Named as the Tasks tab's filters, since each count opens one. */
export type DoorCounts = Record<'Live' | 'Done' | 'Open', number>;

export interface AgentDoors extends DoorCounts {
  agentId: string;
  name: string;
  Overdue: number;
}

export interface ResultCount {
  agentId: string;
  outcome: string;
  kind: OutcomeKind;
  tier: string | null;
  visits: number;
}

/** Each count is one stretch of an index, which is several times quicker than grouping the tasks. */
async function countDoorsPerAgent(
  reader: Reader,
  campaignId: string,
  today: CalendarDate,
): Promise<AgentDoors[]> {
  const own = `SELECT count(*) FROM ${CAMPAIGN_TASKS} AND assigneeId = users.id`;
  const rows = await reader.all<Omit<AgentDoors, 'Live'>>(
    `SELECT id AS agentId, displayName AS name, (${own} AND ${Done}) AS Done,
       (${own} AND ${Open}) AS Open, (${own} AND ${Open} AND dueDate < ?) AS Overdue
     FROM users ORDER BY displayName COLLATE NOCASE`,
    [campaignId, campaignId, campaignId, today],
  );
  return rows.map(row => ({ ...row, Live: row.Done + row.Open }));
}

function countResults(reader: Reader, campaignId: string) {
  return reader.all<ResultCount>(
    `SELECT agentId, outcomeCode AS outcome, outcomeKind AS kind, serviceTier AS tier,
       count(*) AS visits
     FROM visits WHERE campaignId = ? AND ${VISIT_LIST_SQL.Counted}
     GROUP BY agentId, outcomeCode, outcomeKind, serviceTier`,
    [campaignId],
  );
}

/** When the campaign's first or last result was submitted. */
async function findEdge(
  reader: Reader,
  campaignId: string,
  order: 'ASC' | 'DESC',
) {
  const { from, values } = await visitsMatching(reader, {
    list: 'Counted',
    campaignId,
  });
  const [visit] = await reader.all<{ submittedAt: Instant }>(
    `SELECT submittedAt FROM ${from} ORDER BY submittedAt ${order} LIMIT 1`,
    values,
  );
  return visit?.submittedAt;
}

function countAttempts(reader: Reader, campaignId: string) {
  return reader.all<{ result: AttemptResult; doors: number }>(
    `SELECT result, count(DISTINCT taskId) AS doors
     FROM attempts WHERE campaignId = ? GROUP BY result`,
    [campaignId],
  );
}

export type Progress = NonNullable<Awaited<ReturnType<typeof findProgress>>>;

export async function findProgress(
  reader: Reader,
  campaignId: string,
  today: CalendarDate,
) {
  const [campaign, agents, waiting, outcomeLabels, results, attempts, ...span] =
    await Promise.all([
      findRecord(reader, 'campaigns', campaignId),
      countDoorsPerAgent(reader, campaignId, today),
      countOf(reader, `${CAMPAIGN_TASKS} AND ${Waiting}`, [campaignId]),
      findOutcomeLabels(reader, campaignId),
      countResults(reader, campaignId),
      countAttempts(reader, campaignId),
      findEdge(reader, campaignId, 'ASC'),
      findEdge(reader, campaignId, 'DESC'),
    ]);
  const counts = { agents, waiting, results, attempts };
  return campaign && { campaign, outcomeLabels, span, ...counts };
}

export interface DayCount {
  day: CalendarDate;
  kinds: { kind: OutcomeKind; visits: number }[];
}

export function countVisitsPerDay(
  reader: Reader,
  campaignId: string,
  days: CalendarDate[],
): Promise<DayCount[]> {
  return Promise.all(
    days.map(async day => {
      const { from, values } = await visitsMatching(reader, {
        list: 'Counted',
        campaignId,
        day,
      });
      const kinds: DayCount['kinds'] = await reader.all(
        `SELECT outcomeKind AS kind, count(*) AS visits FROM ${from} GROUP BY outcomeKind`,
        values,
      );
      return { day, kinds };
    }),
  );
}

export interface StreetDoors extends DoorCounts {
  street: string;
  city: string;
}

/** Up to this many tasks, following each to its address is quicker than reading every address. */
const FEW_TASKS = 5000;

/** In alphabetical order. Those of a large campaign come with the organisation's other streets. */
async function findStreets(reader: Reader, campaignId: string, search: string) {
  const some = `(SELECT 1 FROM ${CAMPAIGN_TASKS} LIMIT ${FEW_TASKS})`;
  const isSmall = (await countOf(reader, some, [campaignId])) < FEW_TASKS;
  const [where, values] = allOf(
    isSmall && [
      `id IN (SELECT addressId FROM ${CAMPAIGN_TASKS})`,
      [campaignId],
    ],
  );
  const rows = await reader.all<{ street: string }>(
    `SELECT DISTINCT street FROM addresses WHERE ${where}`,
    values,
  );
  const words = searchWords(search);
  return rows
    .map(({ street }) => ({ street, folded: foldForSearch(street) }))
    .filter(({ folded }) => words.every(word => folded.includes(word)))
    .sort((a, b) => (a.folded < b.folded ? -1 : 1))
    .map(({ street }) => street);
}

const STREETS_AT_ONCE = 6;

/** Counts only as many streets as it takes to fill the table. */
export async function countDoorsPerStreet(
  reader: Reader,
  campaignId: string,
  search: string,
  limit: number,
): Promise<StreetDoors[]> {
  const streets = await findStreets(reader, campaignId, search);
  const table: StreetDoors[] = [];
  for (const part of chunks(streets, STREETS_AT_ONCE)) {
    const rows = await reader.all<StreetDoors>(
      `SELECT street, city, count(*) AS Live, total(${Done}) AS Done, total(${Open}) AS Open
       FROM addresses CROSS JOIN tasks INDEXED BY tasksByAddress ON addressId = addresses.id
       WHERE street IN (${marks(part.length)}) AND campaignId = ? AND ${IS_LIVE}
       GROUP BY street, city`,
      [...part, campaignId],
    );
    table.push(
      ...part.flatMap(name => rows.filter(row => row.street === name)),
    );
    if (table.length >= limit) {
      break;
    }
  }
  return table.slice(0, limit);
}
