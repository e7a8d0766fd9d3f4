import { fieldsAt, type Columns } from '../../../domain/columns';
import type { Collection, Records } from '../../../domain/records';
import { foldForSearch } from '../../../domain/search';
import type { Role } from '../../../domain/user';
import type { SqlValue } from '../device/sql.types';
import type { SqlColumns } from './sql.utils';

export type RecordRow = Record<string, SqlValue>;

interface Layout<Field extends string = string> {
  /** The fields that lists read. Any others share the JSON column `rest`. */
  columns: readonly Field[];
  /** The fields whose text makes up the `search` column, which only a planner's device fills. */
  searchBy?: readonly Field[];
}

const BOOLEAN_COLUMNS = new Set(['active', 'doNotContact', 'declined']);

// prettier-ignore
const LAYOUTS: { [C in Collection]: Layout<keyof Records[C] & string> } = {
  users: { columns: ['id', 'role', 'displayName', 'active'] },
  campaigns: {
    columns: ['id', 'name', 'type', 'status', 'startDate', 'endDate', 'templateId', 'maxAttempts'],
    searchBy: ['name'],
  },
  templates: { columns: ['id', 'campaignId', 'version'] },
  addresses: {
    columns: [
      'id', 'orgId', 'street', 'number', 'unit', 'postcode', 'city', 'lat', 'lng', 'accessNotes',
      'doNotContact',
    ],
    searchBy: ['street', 'number', 'unit', 'postcode', 'city'],
  },
  customers: {
    columns: ['id', 'addressId', 'name', 'phone', 'connectionStatus'],
    searchBy: ['name'],
  },
  tasks: {
    columns: [
      'id', 'orgId', 'campaignId', 'addressId', 'customerId', 'assigneeId', 'dueDate', 'priority',
      'status', 'visitId', 'createdAt', 'createdBy', 'updatedAt', 'updatedBy', 'attemptCount',
      'lastAttemptAt', 'comeBackAt', 'declined',
    ],
  },
  visits: {
    columns: [
      'id', 'taskId', 'agentId', 'campaignId', 'addressId', 'customerId', 'templateId',
      'submittedAt', 'outcomeCode', 'outcomeKind', 'outcomeLabel', 'serviceTier', 'review', 'late',
    ],
  },
  visitSummaries: {
    columns: ['id', 'addressId', 'agentId', 'submittedAt', 'outcomeCode', 'outcomeLabel'],
  },
  followUps: {
    columns: [
      'id', 'visitId', 'taskId', 'campaignId', 'addressId', 'customerId', 'assigneeId', 'type',
      'dueDate', 'note', 'status',
    ],
  },
  attempts: { columns: ['id', 'taskId', 'campaignId', 'addressId', 'agentId', 'result', 'at'] },
  erasures: { columns: ['id', 'addressId', 'at'] },
};

export const COLLECTIONS = Object.keys(LAYOUTS) as Collection[];

/** A column that none of the records has is left out. */
export function toSqlColumns(
  collection: Collection,
  records: Columns,
  role: Role,
): SqlColumns {
  const { columns, searchBy }: Layout = LAYOUTS[collection];
  const table: [string, unknown[]][] = [];
  const rest: Record<string, unknown[]> = {};
  for (const [field, values] of Object.entries(records)) {
    if (!columns.includes(field)) {
      rest[field] = values;
    } else if (BOOLEAN_COLUMNS.has(field)) {
      table.push([field, values.map(toBit)]);
    } else {
      table.push([field, values]);
    }
  }
  if (Object.keys(rest).length > 0) {
    table.push([
      'rest',
      records.id.map((_id, row) => JSON.stringify(fieldsAt(rest, row))),
    ]);
  }
  if (searchBy && role === 'planner') {
    table.push(['search', searchColumn(records, searchBy)]);
  }
  return table as SqlColumns;
}

function toBit(value: unknown) {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Neighbours share a street and a town, which are then folded once. */
function searchColumn(records: Columns, fields: readonly string[]): string[] {
  const texts: string[] = Array(records.id.length).fill('');
  fields.forEach((field, place) => {
    const values = records[field] ?? [];
    let part = '';
    for (let row = 0; row < texts.length; row++) {
      if (row === 0 || values[row] !== values[row - 1]) {
        part = (place > 0 ? ' ' : '') + foldForSearch(`${values[row] ?? ''}`);
      }
      texts[row] += part;
    }
  });
  return texts;
}

export function fromRow<C extends Collection>(
  collection: C,
  row: RecordRow,
): Records[C] {
  const record = typeof row.rest === 'string' ? JSON.parse(row.rest) : {};
  for (const column of LAYOUTS[collection].columns) {
    const value = row[column];
    if (value !== null && value !== undefined) {
      record[column] = BOOLEAN_COLUMNS.has(column) ? value === 1 : value;
    }
  }
  return record;
}
