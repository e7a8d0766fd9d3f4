import type { ConnectionStatus } from '../../../../domain/customer';
import type { FollowUp } from '../../../../domain/followUp';
import type { FormTemplate } from '../../../../domain/template';
import type { Visit } from '../../../../domain/visit';
import type { Reader } from '../database.service';
import { fromRow, type RecordRow } from '../recordTables';
import { marks } from '../sql.utils';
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

type Surroundings = Record<
  'street' | 'number' | 'unit' | 'postcode' | 'city' | 'name' | 'phone',
  string | null
> & {
  doNotContact: number | null;
  connectionStatus: ConnectionStatus | null;
  followUpStatus: FollowUp['status'] | null;
};

export type ExportedVisit = Surroundings & { visit: Visit };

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

/** In the order of the ids. A visit names its follow-up only within `rest`. */
export async function findExportedVisits(
  reader: Reader,
  ids: string[],
): Promise<ExportedVisit[]> {
  const rows = await reader.all<Surroundings & RecordRow>(
    `SELECT visits.*, street, number, unit, postcode, city, doNotContact,
       name, phone, connectionStatus,
       (SELECT status FROM followUps WHERE addressId = visits.addressId
          AND taskId = visits.taskId AND instr(visits.rest, followUps.id)) AS followUpStatus
     FROM visits
     LEFT JOIN addresses ON addresses.id = visits.addressId
     LEFT JOIN customers ON customers.id = visits.customerId
     WHERE visits.id IN (${marks(ids.length)})`,
    ids,
  );
  const found = new Map(
    rows.map(row => [
      row.id,
      Object.assign(row, { visit: fromRow('visits', row) }),
    ]),
  );
  return ids.flatMap(id => found.get(id) ?? []);
}
