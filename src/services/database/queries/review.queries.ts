import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Address } from '../../../../domain/address';
import type { Campaign } from '../../../../domain/campaign';
import type { Customer } from '../../../../domain/customer';
import type { Collection } from '../../../../domain/records';
import type { FormTemplate } from '../../../../domain/template';
import type { CalendarDate } from '../../../../domain/time';
import type { User } from '../../../../domain/user';
import type { Visit } from '../../../../domain/visit';
import { visitFlags, type VisitFlag } from '../../../../domain/visitFlags';
import type { Reader } from '../database.service';
import {
  allOf,
  chunks,
  countOf,
  matchesSearch,
  type Clause,
  type Page,
} from '../sql.utils';
import { findByField, findRecord, findRecords } from './record.queries';

/** `Counted` are a campaign's results: a late visit is one of them only once it is accepted. */
export const VISIT_LIST_SQL = {
  Pending: `visits.review = 'Pending'`,
  Accepted: `visits.review = 'Accepted'`,
  Returned: `visits.review = 'Returned'`,
  Dismissed: `visits.review = 'Dismissed'`,
  Counted: `visits.review IN ('Accepted', 'Pending') AND (visits.late IS NULL OR visits.review = 'Accepted')`,
  // Spelt out, so that the index on `review` gives the order.
  All: `visits.review IN ('Pending', 'Accepted', 'Returned', 'Dismissed')`,
};
export type VisitList = keyof typeof VISIT_LIST_SQL;

export interface VisitFilter {
  list: VisitList;
  search?: string;
  campaignId?: string;
  agentId?: string;
  outcome?: string;
  tier?: string;
  day?: CalendarDate;
}

function equals(column: string, value: string | undefined): Clause | false {
  return value ? [`${column} = ?`, [value]] : false;
}

/** From midnight to midnight in the device's time zone. */
function submittedOn(day: CalendarDate): Clause {
  const start = parseISO(day);
  return [
    'visits.submittedAt >= ? AND visits.submittedAt < ?',
    [start.toISOString(), startOfDay(addDays(start, 1)).toISOString()],
  ];
}

function doorsMatching({ search = '' }: VisitFilter) {
  return allOf(matchesSearch(search, 'addresses.search'));
}

/** From this many on, it is quicker to look up each visit's address than to gather the addresses. */
const MANY_DOORS = 5000;

async function matchesManyDoors(reader: Reader, filter: VisitFilter) {
  const [where, values] = doorsMatching(filter);
  const some = `(SELECT 1 FROM addresses WHERE ${where} LIMIT ${MANY_DOORS})`;
  return (
    values.length > 0 && (await countOf(reader, some, values)) === MANY_DOORS
  );
}

/** A condition on the table `visits` alone. `hasManyDoors` changes only how fast it runs. */
export function visitsMatching(filter: VisitFilter, hasManyDoors = false) {
  const { list, day } = filter;
  const [door, doorValues] = doorsMatching(filter);
  return allOf(
    [VISIT_LIST_SQL[list]],
    equals('visits.campaignId', filter.campaignId),
    equals('visits.agentId', filter.agentId),
    equals('visits.outcomeCode', filter.outcome),
    equals('visits.serviceTier', filter.tier),
    day && submittedOn(day),
    doorValues.length > 0 && [
      hasManyDoors
        ? `EXISTS (SELECT 1 FROM addresses WHERE id = visits.addressId AND ${door})`
        : `visits.addressId IN (SELECT id FROM addresses WHERE ${door})`,
      doorValues,
    ],
  );
}

export interface VisitRow {
  id: string;
  visit: Visit;
  address: Address;
  flags: VisitFlag[];
  agent?: User;
  campaign?: Campaign;
}

/** Leaves out a visit whose address a half-finished pull has yet to bring. */
async function withSurroundings(
  reader: Reader,
  visits: Visit[],
): Promise<VisitRow[]> {
  async function named<C extends Collection>(
    collection: C,
    field: 'addressId' | 'agentId' | 'campaignId',
  ) {
    const ids = new Set(visits.map(visit => visit[field]));
    const records = await findByField(reader, collection, 'id', [...ids]);
    return new Map(records.map(record => [record.id, record]));
  }

  const [addresses, agents, campaigns] = await Promise.all([
    named('addresses', 'addressId'),
    named('users', 'agentId'),
    named('campaigns', 'campaignId'),
  ]);
  return visits.flatMap(visit => {
    const address = addresses.get(visit.addressId);
    return address
      ? {
          id: visit.id,
          visit,
          address,
          flags: visitFlags(visit, address),
          agent: agents.get(visit.agentId),
          campaign: campaigns.get(visit.campaignId),
        }
      : [];
  });
}

export async function listVisits(
  reader: Reader,
  filter: VisitFilter,
  limit: number,
): Promise<Page<VisitRow>> {
  const hasManyDoors = await matchesManyDoors(reader, filter);
  const [where, values] = visitsMatching(filter, hasManyDoors);
  // Going by date, the look-ups stop as soon as the page is full.
  const index = hasManyDoors ? 'INDEXED BY visitsByReview' : '';
  // The queue is worked through from its oldest visit; the other lists open with their newest.
  const direction = filter.list === 'Pending' ? 'ASC' : 'DESC';
  const order = `ORDER BY submittedAt ${direction}, visits.rowid ${direction}`;
  const visits = await findRecords(reader, 'visits', [
    `rowid IN (SELECT rowid FROM visits ${index} WHERE ${where} ${order} LIMIT ?) ${order}`,
    [...values, limit],
  ]);
  const [rows, total] = await Promise.all([
    withSurroundings(reader, visits),
    visits.length < limit
      ? visits.length
      : countOf(reader, `visits WHERE ${where}`, values),
  ]);
  return { rows, total };
}

/** The ids of all matches, and of those that need no look. The visits are read a part at a time. */
export async function screenVisits(reader: Reader, filter: VisitFilter) {
  const [where, values] = visitsMatching(filter);
  const matches = await reader.all<{ id: string }>(
    `SELECT id FROM visits WHERE ${where} ORDER BY submittedAt`,
    values,
  );
  const unflagged = new Set<string>();
  const ids = matches.map(({ id }) => id);
  for (const part of chunks(ids)) {
    const visits = await findByField(reader, 'visits', 'id', part);
    for (const { id, flags } of await withSurroundings(reader, visits)) {
      if (flags.length === 0) {
        unflagged.add(id);
      }
    }
  }
  return { ids, unflagged };
}

export async function countForReview(reader: Reader) {
  const [waiting, followUps, accepted] = await Promise.all([
    countOf(reader, `visits WHERE ${VISIT_LIST_SQL.Pending}`),
    countOf(reader, `followUps WHERE status = 'Open'`),
    countOf(reader, `visits WHERE ${VISIT_LIST_SQL.Accepted}`),
  ]);
  return { waiting, followUps, accepted };
}

export interface VisitDetail extends VisitRow {
  template: FormTemplate;
  customer?: Customer;
  /** The returned visit that this one answers. */
  previous?: Visit;
  reviewer?: User;
}

export async function findVisitDetail(
  reader: Reader,
  id: string | undefined,
): Promise<VisitDetail | undefined> {
  const visit = await findRecord(reader, 'visits', id);
  const [[row], template, customer, previous, reviewer] = await Promise.all([
    withSurroundings(reader, visit ? [visit] : []),
    findRecord(reader, 'templates', visit?.templateId),
    findRecord(reader, 'customers', visit?.customerId),
    findRecord(reader, 'visits', visit?.afterReturnOf),
    findRecord(reader, 'users', visit?.reviewedBy),
  ]);
  return row && template && { ...row, template, customer, previous, reviewer };
}

/** Each outcome's latest label, in the form's order, followed by those it no longer has. */
export async function findOutcomeLabels(
  reader: Reader,
  campaignId: string,
): Promise<Map<string, string>> {
  const templates = await findRecords(reader, 'templates', [
    'campaignId = ? ORDER BY version DESC',
    [campaignId],
  ]);
  const labels = new Map<string, string>();
  for (const { code, label } of templates.flatMap(form => form.outcomeCodes)) {
    labels.set(code, labels.get(code) ?? label);
  }
  return labels;
}

export async function nameFilter(
  reader: Reader,
  { campaignId = '', agentId, outcome }: Partial<VisitFilter>,
) {
  return {
    campaign: (await findRecord(reader, 'campaigns', campaignId))?.name,
    agent: (await findRecord(reader, 'users', agentId))?.displayName,
    outcome:
      outcome && (await findOutcomeLabels(reader, campaignId)).get(outcome),
  };
}
