import type { Address } from '../../../../domain/address';
import type { Customer } from '../../../../domain/customer';
import type { FollowUp } from '../../../../domain/followUp';
import type { Collection } from '../../../../domain/records';
import type { FormTemplate } from '../../../../domain/template';
import type { Visit } from '../../../../domain/visit';
import type { Reader } from '../database.service';
import { findByField } from './record.queries';
import { visitsMatching, type VisitFilter } from './review.queries';

export interface ExportScope {
  /** The oldest first. */
  visitIds: string[];
  /** The forms that those visits were made on, the newest first. */
  templates: FormTemplate[];
  /** Of campaigns and people, by id. */
  names: Map<string, string>;
}

export interface ExportedVisit {
  visit: Visit;
  address?: Address;
  customer?: Customer;
  followUp?: FollowUp;
}

export async function findExportScope(
  reader: Reader,
  filter: VisitFilter,
): Promise<ExportScope> {
  const { from, values } = await visitsMatching(reader, filter);
  const visits = await reader.all<Pick<Visit, 'id' | 'templateId'>>(
    `SELECT id, templateId FROM ${from} ORDER BY submittedAt, rowid`,
    values,
  );
  const templates = await findByField(reader, 'templates', 'id', [
    ...new Set(visits.map(({ templateId }) => templateId)),
  ]);
  const named = await reader.all<{ id: string; name: string }>(
    'SELECT id, name FROM campaigns UNION ALL SELECT id, displayName FROM users',
  );
  return {
    visitIds: visits.map(({ id }) => id),
    templates: templates.sort((a, b) => b.version - a.version),
    names: new Map(named.map(({ id, name }) => [id, name])),
  };
}

/** In the order of the ids. */
export async function findExportedVisits(
  reader: Reader,
  ids: string[],
): Promise<ExportedVisit[]> {
  async function byId<C extends Collection>(
    collection: C,
    wanted: (string | undefined)[],
  ) {
    const known = wanted.filter(id => id !== undefined);
    const records = await findByField(reader, collection, 'id', known);
    return new Map(
      records.map(record => [record.id as string | undefined, record]),
    );
  }

  const found = await byId('visits', ids);
  const visits = ids.flatMap(id => found.get(id) ?? []);
  const [addresses, customers, followUps] = await Promise.all([
    byId(
      'addresses',
      visits.map(({ addressId }) => addressId),
    ),
    byId(
      'customers',
      visits.map(({ customerId }) => customerId),
    ),
    byId(
      'followUps',
      visits.map(({ followUp }) => followUp?.id),
    ),
  ]);
  return visits.map(visit => ({
    visit,
    address: addresses.get(visit.addressId),
    customer: customers.get(visit.customerId),
    followUp: followUps.get(visit.followUp?.id),
  }));
}
