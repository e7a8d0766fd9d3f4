import type { CampaignType } from '../../../../domain/campaign';
import {
  OPEN_STATUSES,
  type Task,
  type TaskStatus,
} from '../../../../domain/task';
import type { CalendarDate } from '../../../../domain/time';
import type { Reader } from '../database.service';
import { IS_BARRED, OPEN_FIRST } from '../plannerIndexes';
import { allOf, countOf, type Clause, type Page } from '../sql.utils';
import { matchesDoor } from './address.queries';

function statusIn(...statuses: TaskStatus[]): string {
  return `tasks.status IN ('${statuses.join("','")}')`;
}

const IS_OPEN = statusIn(...OPEN_STATUSES);
export const HAS_NOT_ENDED = `NOT ${statusIn('Accepted', 'Cancelled')}`;
const HAS_NO_TRIES_LEFT = `tasks.attemptCount > 0 AND (tasks.declined = 1 OR
  tasks.attemptCount >= (SELECT maxAttempts FROM campaigns WHERE id = tasks.campaignId))`;
/** By `rowid`, which every index holds. */
export const IS_AT_BARRED_DOOR = `tasks.rowid IN (SELECT barred.rowid FROM addresses
  CROSS JOIN tasks AS barred ON barred.addressId = addresses.id WHERE ${IS_BARRED})`;

/** Conditions on `tasks`. Lists and counts share them, so that a number and its list agree. */
export const TASK_STATE_SQL = {
  Open: IS_OPEN,
  Waiting: `${IS_OPEN} AND (${HAS_NO_TRIES_LEFT} OR ${IS_AT_BARRED_DOOR})`,
  Assigned: statusIn('Assigned'),
  InProgress: statusIn('InProgress'),
  Submitted: statusIn('Submitted'),
  Returned: statusIn('Returned'),
  Accepted: statusIn('Accepted'),
  Cancelled: statusIn('Cancelled'),
  Done: statusIn('Submitted', 'Accepted'),
  Live: `NOT ${statusIn('Cancelled')}`,
};

const DATED_STATE_SQL = {
  Today: `tasks.dueDate = ? AND ${IS_OPEN}`,
  Overdue: `tasks.dueDate < ? AND ${IS_OPEN}`,
};

const STATE_SQL = { ...DATED_STATE_SQL, ...TASK_STATE_SQL };
export type TaskState = keyof typeof STATE_SQL;
export const TASK_STATES = Object.keys(STATE_SQL) as TaskState[];

export interface WorkFilter {
  today: CalendarDate;
  search: string;
  state?: TaskState;
  campaignId?: string;
  agentId?: string;
  street?: string;
  city?: string;
  attempt?: string;
}

/**
 * Open tasks come first, by date. A search goes through the addresses in their own order instead,
 * which finds its first page without visiting every match.
 */
export function workMatching(filter: WorkFilter, condition?: Clause) {
  const { today, state, campaignId, agentId, attempt } = filter;
  const { search, street, city } = filter;
  const [where, values] = allOf(
    street && ['street = ?', [street]],
    city && ['city = ?', [city]],
    matchesDoor(search),
    state && [STATE_SQL[state], state in DATED_STATE_SQL ? [today] : []],
    // The plus keeps SQLite on the index that gives the order and holds the other filters.
    campaignId && ['+tasks.campaignId = ?', [campaignId]],
    agentId && ['tasks.assigneeId = ?', [agentId]],
    attempt && [
      'tasks.id IN (SELECT taskId FROM attempts WHERE result = ?)',
      [attempt],
    ],
    condition,
  );
  if (!search.trim() && !street && !city) {
    return { from: `tasks WHERE ${where}`, values, order: OPEN_FIRST };
  }
  // One agent's tasks are far fewer than the addresses.
  const tables = agentId
    ? 'tasks CROSS JOIN addresses'
    : 'addresses CROSS JOIN tasks';
  return {
    from: `${tables} ON tasks.addressId = addresses.id WHERE ${where}`,
    values,
    order: 'addresses.rowid, tasks.id',
  };
}

export interface WorkRow extends Pick<
  Task,
  'id' | 'status' | 'dueDate' | 'priority'
> {
  street: string;
  number: string;
  unit: string | null;
  doNotContact: number | null;
  isWaiting: number | null;
  customerName: string | null;
  agentName: string | null;
  campaignName: string;
  campaignType: CampaignType;
}

export async function listWork(
  reader: Reader,
  filter: WorkFilter,
  limit: number,
): Promise<Page<WorkRow>> {
  const { from, values, order } = workMatching(filter);
  // The page is picked first, so that only its own rows are joined.
  const rows = await reader.all<WorkRow>(
    `SELECT tasks.id, tasks.status, dueDate, priority, street, number, unit,
      doNotContact, ${TASK_STATE_SQL.Waiting} AS isWaiting, customers.name AS customerName,
      displayName AS agentName, campaigns.name AS campaignName, campaigns.type AS campaignType
    FROM tasks
    CROSS JOIN addresses ON addresses.id = tasks.addressId
    CROSS JOIN campaigns ON campaigns.id = tasks.campaignId
    CROSS JOIN templates ON templates.id = campaigns.templateId
    LEFT JOIN customers ON customers.id = tasks.customerId
    LEFT JOIN users ON users.id = assigneeId
    WHERE tasks.rowid IN (SELECT tasks.rowid FROM ${from} ORDER BY ${order} LIMIT CAST(? AS INTEGER))
    ORDER BY ${order}`,
    [...values, limit],
  );
  const total =
    rows.length < limit ? rows.length : await countOf(reader, from, values);
  return { rows, total };
}

export function listAllWork(
  reader: Reader,
  filter: WorkFilter,
  condition?: Clause,
): Promise<Pick<Task, 'id'>[]> {
  const { from, values } = workMatching(filter, condition);
  return reader.all(`SELECT tasks.id FROM ${from}`, values);
}

export type WorkCounts = Record<'Open' | 'Overdue' | 'Done', number>;

export async function countWork(
  reader: Reader,
  today: CalendarDate,
): Promise<WorkCounts | undefined> {
  const [counts] = await reader.all<WorkCounts>(
    `SELECT count(*) AS Open, total(dueDate < ?) AS Overdue,
      (SELECT count(*) FROM tasks WHERE ${STATE_SQL.Done}) AS Done
    FROM tasks WHERE ${IS_OPEN}`,
    [today],
  );
  return counts;
}
