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
import { IS_TIMELY_OR_ACCEPTED } from '../plannerIndexes';
import {
  allOf,
  chunks,
  countOf,
  marks,
  type Clause,
  type Page,
} from '../sql.utils';
import { matchesAddress } from './address.queries';
import { findByField, findRecord, findRecords } from './record.queries';

/** `Counted` are a campaign's results: a late visit is one of them only once it is accepted. */
export const VISIT_LIST_SQL = {
  Pending: `visits.review = 'Pending'`,
  Accepted: `visits.review = 'Accepted'`,
  Returned: `visits.review = 'Returned'`,
  Dismissed: `visits.review = 'Dismissed'`,
  Counted: `visits.review IN ('Accepted', 'Pending') AND ${IS_TIMELY_OR_ACCEPTED}`,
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

const MANY_DOORS = 900;

/** A few matching addresses are named. With many, each visit looks up its own. */
async function atDoorsMatching(reader: Reader, search = ''): Promise<Clause> {
  const [where, values] = matchesAddress(search, 'addresses.search');
  if (values.length === 0) {
    return [where];
  }
  const doors = await reader.all<{ id: string }>(
    `SELECT id FROM addresses WHERE ${where} LIMIT ${MANY_DOORS}`,
    values,
  );
  return doors.length < MANY_DOORS
    ? [
        `visits.addressId IN (${marks(doors.length)})`,
        doors.map(({ id }) => id),
      ]
    : [
        `EXISTS (SELECT 1 FROM addresses WHERE id = visits.addressId AND ${where})`,
        values,
      ];
}

/** What follows FROM. The index holds every column that a filter names, so no visit is read. */
export async function visitsMatching(reader: Reader, filter: VisitFilter) {
  const [where, values] = allOf(
    [VISIT_LIST_SQL[filter.list]],
    equals('visits.campaignId', filter.campaignId),
    equals('visits.agentId', filter.agentId),
    equals('visits.outcomeCode', filter.outcome),
    equals('visits.serviceTier', filter.tier),
    filter.day && submittedOn(filter.day),
    await atDoorsMatching(reader, filter.search),
  );
  return { from: `visits INDEXED BY visitsByReview WHERE ${where}`, values };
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
  const { from, values } = await visitsMatching(reader, filter);
  // The queue is worked through from its oldest visit; the other lists open with their newest.
  const order = `ORDER BY submittedAt ${filter.list === 'Pending' ? 'ASC' : 'DESC'}`;
  const visits = await findRecords(reader, 'visits', [
    `rowid IN (SELECT rowid FROM ${from} ${order} LIMIT ?) ${order}, id`,
    [...values, limit],
  ]);
  const [rows, total] = await Promise.all([
    withSurroundings(reader, visits),
    visits.length < limit ? visits.length : countOf(reader, from, values),
  ]);
  return { rows, total };
}

export async function listVisitIds(reader: Reader, filter: VisitFilter) {
  const { from, values } = await visitsMatching(reader, filter);
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM ${from}`,
    values,
  );
  return rows.map(({ id }) => id);
}

/** Those of the visits that need no look. They are read a part at a time. */
export async function keepUnflagged(
  reader: Reader,
  ids: string[],
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  const kept: string[] = [];
  const parts = chunks(ids);
  for (const [place, part] of parts.entries()) {
    const visits = await findByField(reader, 'visits', 'id', part);
    const rows = await withSurroundings(reader, visits);
    kept.push(...rows.flatMap(({ id, flags }) => (flags.length ? [] : id)));
    onProgress((place + 1) / parts.length);
  }
  return kept;
}

export async function countForReview(reader: Reader) {
  const [waiting, followUps] = await Promise.all([
    countOf(reader, `visits WHERE ${VISIT_LIST_SQL.Pending}`),
    countOf(reader, `followUps WHERE status = 'Open'`),
  ]);
  return { waiting, followUps };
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
