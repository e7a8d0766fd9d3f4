import type { Collection, Records } from '../../../domain/records';
import { foldForSearch } from '../../../domain/search';
import type { SqlValue } from '../device/sql.types';

export type RecordRow = Record<string, SqlValue>;

interface Layout<Field extends string = string> {
  /** The fields that lists read. Any others share the JSON column `rest`. */
  columns: readonly Field[];
  /** The fields whose text makes up the `search` column. */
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

export function columnsOf(collection: Collection): string[] {
  const { columns, searchBy } = LAYOUTS[collection];
  return [...columns, 'rest', ...(searchBy ? ['search'] : [])];
}

/** The values of each record, in the order of `columnsOf`. */
export function toRows(
  collection: Collection,
  records: readonly object[],
): SqlValue[][] {
  const { columns, searchBy }: Layout = LAYOUTS[collection];
  const places = new Map(columns.map((column, place) => [column, place]));

  return (records as Record<string, SqlValue | boolean | undefined>[]).map(
    record => {
      const row: SqlValue[] = columns.map(() => null);
      let rest: Record<string, unknown> | undefined;
      for (const field in record) {
        const value = record[field];
        const place = places.get(field);
        if (place !== undefined) {
          row[place] =
            typeof value === 'boolean' ? Number(value) : (value ?? null);
        } else if (value !== undefined) {
          (rest ??= {})[field] = value;
        }
      }
      row.push(rest ? JSON.stringify(rest) : null);
      if (searchBy) {
        row.push(foldForSearch(searchBy.map(field => record[field]).join(' ')));
      }
      return row;
    },
  );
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
