import type { FreeDoor } from '../../../../domain/handOut';
import type { Reader } from '../database.service';
import {
  allOf,
  countOf,
  marks,
  matchesSearch,
  type Clause,
} from '../sql.utils';

export interface DoorChoice {
  isLastImport: boolean;
  postcodes: string[];
  streets: string[];
  search: string;
  /** Otherwise an address whose tasks in the campaign have all ended gets a new one. */
  isWithoutTask: boolean;
}

export type PlaceColumn = 'postcode' | 'street';

const IN_LAST_IMPORT: Clause = ['id IN (SELECT addressId FROM lastImport)'];

function among(column: PlaceColumn, values: string[]): Clause | false {
  return (
    values.length > 0 && [`${column} IN (${marks(values.length)})`, values]
  );
}

/** The chosen addresses that can take a task, and how many cannot. */
export async function findFreeDoors(
  reader: Reader,
  campaignId: string,
  choice: DoorChoice,
) {
  const [where, values] = allOf(
    choice.isLastImport && IN_LAST_IMPORT,
    among('postcode', choice.postcodes),
    among('street', choice.streets),
    matchesSearch(choice.search, 'addresses.search'),
  );
  const tasksHere =
    'FROM tasks WHERE addressId = addresses.id AND campaignId = ?';
  const blocking = choice.isWithoutTask
    ? ''
    : `AND status NOT IN ('Accepted', 'Cancelled')`;

  const [doors, chosen, banned] = await Promise.all([
    reader.all<FreeDoor>(
      `SELECT id, street, number, postcode, city,
        (SELECT CASE count(*) WHEN 1 THEN min(id) END FROM customers
          WHERE addressId = addresses.id) AS customerId,
        (SELECT count(*) ${tasksHere}) AS round
      FROM addresses
      WHERE NOT EXISTS (SELECT 1 ${tasksHere} ${blocking}) AND doNotContact IS NOT 1 AND ${where}`,
      [campaignId, campaignId, ...values],
    ),
    countOf(reader, `addresses WHERE ${where}`, values),
    countOf(reader, `addresses WHERE doNotContact = 1 AND ${where}`, values),
  ]);
  return {
    campaignId,
    choice,
    doors,
    banned,
    taken: chosen - banned - doors.length,
  };
}

export async function listPlaces(
  reader: Reader,
  column: PlaceColumn,
  search: string,
  limit: number,
): Promise<string[]> {
  const [where, values = []] = matchesSearch(search, 'search');
  const rows = await reader.all<{ name: string }>(
    `SELECT DISTINCT ${column} AS name FROM addresses WHERE ${where}
    ORDER BY name LIMIT CAST(? AS INTEGER)`,
    [...values, limit],
  );
  return rows.map(({ name }) => name);
}

export function countLastImport(reader: Reader): Promise<number> {
  return countOf(reader, 'lastImport');
}
