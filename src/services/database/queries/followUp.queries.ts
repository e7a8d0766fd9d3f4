import type { Address } from '../../../../domain/address';
import type { FollowUp } from '../../../../domain/followUp';
import { doorSearchText, searchWords } from '../../../../domain/search';
import type { CalendarDate } from '../../../../domain/time';
import type { Reader } from '../database.service';
import { allOf, countOf, type Page } from '../sql.utils';
import { matchesAddress } from './address.queries';

export const FOLLOW_UP_ORDERS = ['earliest', 'latest'] as const;
export type FollowUpOrder = (typeof FOLLOW_UP_ORDERS)[number];

const DIRECTIONS: Record<FollowUpOrder, string> = {
  earliest: 'ASC',
  latest: 'DESC',
};

interface FollowUpFilter {
  /** The agent whose device this is. A planner sees everybody's. */
  assigneeId: string | undefined;
  search: string;
  order: FollowUpOrder;
}

export interface OpenFollowUp
  extends
    Pick<FollowUp, 'id' | 'type' | 'dueDate' | 'note'>,
    Pick<Address, 'street' | 'number'> {
  unit: string | null;
  doNotContact: 0 | 1 | null;
  campaignName: string;
  customerName: string | null;
  phone: string | null;
  agentName: string | null;
  /** The task that it came from, if that is on the device. */
  taskId: string | null;
}

function isOpenFor(assigneeId: string | undefined) {
  return allOf(
    [`f.status = 'Open'`],
    assigneeId && ['f.assigneeId = ?', [assigneeId]],
  );
}

async function findOpenFollowUps(
  reader: Reader,
  { assigneeId, search, order }: FollowUpFilter,
  limit: number,
): Promise<Page<OpenFollowUp>> {
  const [where, values] = allOf(
    isOpenFor(assigneeId),
    matchesAddress(search, 'a.search', 'u.search'),
  );
  const from = `followUps f
    JOIN addresses a ON a.id = f.addressId
    JOIN campaigns c ON c.id = f.campaignId
    LEFT JOIN customers u ON u.id = f.customerId`;
  const [rows, total] = await Promise.all([
    reader.all<OpenFollowUp>(
      `SELECT f.id, f.type, f.dueDate, f.note, a.street, a.number, a.unit,
         a.doNotContact, c.name AS campaignName, u.name AS customerName, u.phone,
         agent.displayName AS agentName, t.id AS taskId
       FROM ${from}
       LEFT JOIN users agent ON agent.id = f.assigneeId
       LEFT JOIN tasks t ON t.id = f.taskId
       WHERE ${where}
       ORDER BY f.dueDate ${DIRECTIONS[order]}, a.street, CAST(a.number AS INTEGER), f.id
       LIMIT ${limit}`,
      values,
    ),
    countOf(reader, `${from} WHERE ${where}`, values),
  ]);
  return { rows, total };
}

export async function listOpenFollowUps(
  reader: Reader,
  filter: FollowUpFilter,
  limit: number,
): Promise<Page<OpenFollowUp>> {
  const words = searchWords(filter.search);
  if (!filter.assigneeId || words.length === 0) {
    return findOpenFollowUps(reader, filter, limit);
  }
  const all = await findOpenFollowUps(reader, { ...filter, search: '' }, -1);
  const found = all.rows.filter(row => {
    const text = doorSearchText(row);
    return words.every(word => text.includes(word));
  });
  return { rows: found.slice(0, limit), total: found.length };
}

export async function countOpenFollowUps(
  reader: Reader,
  assigneeId: string,
  today: CalendarDate,
) {
  const [where, values] = isOpenFor(assigneeId);
  const [counts] = await reader.all<
    Record<'Today' | 'Overdue' | 'Upcoming', number>
  >(
    `SELECT total(f.dueDate = ?) AS Today, total(f.dueDate < ?) AS Overdue,
       total(f.dueDate > ?) AS Upcoming
     FROM followUps f WHERE ${where}`,
    [today, today, today, ...values],
  );
  return counts;
}
