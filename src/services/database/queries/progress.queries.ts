import type { AttemptResult } from '../../../../domain/attempt';
import type { OutcomeKind } from '../../../../domain/campaign';
import { foldForSearch, searchWords } from '../../../../domain/search';
import type { CalendarDate, Instant } from '../../../../domain/time';
import type { Reader } from '../database.service';
import { allOf, chunks, countOf, marks } from '../sql.utils';
import { listAgents } from './choice.queries';
import { findRecord } from './record.queries';
import { findOutcomeLabels, visitsMatching } from './review.queries';
import { TASK_STATE_SQL } from './workList.queries';

const { Live, Done, Open, Waiting } = TASK_STATE_SQL;

/** Named as the Tasks tab's filters, since each count opens one. */
export type DoorCounts = Record<'Live' | 'Done' | 'Open', number>;

export interface AgentDoors extends DoorCounts {
  agentId: string;
  Overdue: number;
  Waiting: number;
}

export interface ResultCount {
  agentId: string;
  outcome: string;
  kind: OutcomeKind;
  tier: string | null;
  visits: number;
  first: Instant;
  last: Instant;
}

function countDoors(reader: Reader, campaignId: string, today: CalendarDate) {
  return reader.all<AgentDoors>(
    `SELECT assigneeId AS agentId, total(doors) AS Live,
       total(doors * (${Done})) AS Done, total(doors * (${Open})) AS Open,
       total(pastDue * (${Open})) AS Overdue, total(waiting) AS Waiting
     FROM (
       SELECT assigneeId, status, count(*) AS doors, total(dueDate < ?) AS pastDue,
         count(CASE WHEN attemptCount AND ${Waiting} THEN 1 END) AS waiting
       FROM tasks WHERE campaignId = ? GROUP BY status, assigneeId
     ) AS tasks WHERE ${Live} GROUP BY assigneeId`,
    [today, campaignId],
  );
}

function countResults(reader: Reader, campaignId: string) {
  const [where, values] = visitsMatching({ list: 'Counted', campaignId });
  return reader.all<ResultCount>(
    `SELECT agentId, outcomeCode AS outcome, outcomeKind AS kind, serviceTier AS tier,
       count(*) AS visits, min(submittedAt) AS first, max(submittedAt) AS last
     FROM visits WHERE ${where} GROUP BY agentId, outcomeCode, outcomeKind, serviceTier`,
    values,
  );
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
  const [campaign, agents, outcomeLabels, doors, results, attempts] =
    await Promise.all([
      findRecord(reader, 'campaigns', campaignId),
      listAgents(reader),
      findOutcomeLabels(reader, campaignId),
      countDoors(reader, campaignId, today),
      countResults(reader, campaignId),
      countAttempts(reader, campaignId),
    ]);
  return (
    campaign && { campaign, agents, outcomeLabels, doors, results, attempts }
  );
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
      const [where, values] = visitsMatching({
        list: 'Counted',
        campaignId,
        day,
      });
      const kinds: DayCount['kinds'] = await reader.all(
        `SELECT outcomeKind AS kind, count(*) AS visits
         FROM visits INDEXED BY visitsByReview WHERE ${where} GROUP BY outcomeKind`,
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
const FEW_TASKS = 20_000;

/** In alphabetical order. Those of a large campaign come with the organisation's other streets. */
async function findStreets(reader: Reader, campaignId: string, search: string) {
  const tasks = 'tasks WHERE campaignId = ?';
  const isSmall = (await countOf(reader, tasks, [campaignId])) <= FEW_TASKS;
  const [where, values] = allOf(
    isSmall && [`id IN (SELECT addressId FROM ${tasks})`, [campaignId]],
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

const STREETS_AT_ONCE = 100;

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
       WHERE street IN (${marks(part.length)}) AND campaignId = ? AND ${Live}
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
