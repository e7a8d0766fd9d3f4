import type { FreeDoor } from '../../../../domain/handOut';
import { inBuildings } from '../../../../domain/walkOrder';
import type { Reader } from '../database.service';
import { IS_BARRED } from '../plannerIndexes';
import {
  allOf,
  countOf,
  marks,
  matchesSearch,
  type Clause,
} from '../sql.utils';
import { matchesAddress } from './address.queries';
import { HAS_NOT_ENDED } from './workList.queries';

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

function isChosen(choice: DoorChoice) {
  return allOf(
    choice.isLastImport && IN_LAST_IMPORT,
    among('postcode', choice.postcodes),
    among('street', choice.streets),
    matchesAddress(choice.search, 'addresses.search'),
  );
}

const MAY_CONTACT = 'doNotContact IS NOT 1';

function isBlockingTask({ isWithoutTask }: DoorChoice): string {
  return `campaignId = ? ${isWithoutTask ? '' : `AND ${HAS_NOT_ENDED}`}`;
}

/** What follows FROM. */
function freeAddresses(campaignId: string, choice: DoorChoice) {
  const [where, values] = allOf(
    isChosen(choice),
    [MAY_CONTACT],
    // SQLite compares row numbers twice as fast as it looks up each door's tasks.
    [
      `rowid NOT IN (SELECT taken.rowid FROM tasks
        CROSS JOIN addresses taken ON taken.id = addressId WHERE ${isBlockingTask(choice)})`,
      [campaignId],
    ],
  );
  return { from: `addresses WHERE ${where}`, values };
}

/** How many of the chosen addresses can take a task, and why the others cannot. */
export async function countDoors(
  reader: Reader,
  campaignId: string | undefined,
  choice: DoorChoice,
) {
  const [where, values] = isChosen(choice);
  const from = `addresses WHERE ${where}`;
  // With ORDER BY and LIMIT, SQLite walks both lists side by side instead of looking up each door.
  const untaken = `(SELECT id FROM ${from} AND ${MAY_CONTACT}
    EXCEPT SELECT addressId FROM tasks WHERE ${isBlockingTask(choice)} ORDER BY 1 LIMIT -1)`;
  const [chosen, banned, free] = await Promise.all([
    countOf(reader, from, values),
    countOf(reader, `${from} AND ${IS_BARRED}`, values),
    countOf(reader, untaken, [...values, campaignId ?? '']),
  ]);
  return { free, banned, taken: chosen - banned - free };
}

/** The unit separator, which nobody types into a house number. */
const BETWEEN_NUMBERS = '\x1f';

/**
 * Enough of the free doors to show their plan, read as one row for each street. The answer names
 * what was asked. Without a campaign it reads nothing.
 */
export async function findFreeBuildings(
  reader: Reader,
  campaignId: string | undefined,
  choice: DoorChoice,
) {
  if (!campaignId) {
    return undefined;
  }
  const { from, values } = freeAddresses(campaignId, choice);
  const rows = await reader.all<
    Record<'street' | 'city' | 'postcode' | 'numbers', string>
  >(
    `SELECT street, city, postcode, group_concat(number, ?) AS numbers
    FROM ${from} GROUP BY street, city, postcode`,
    [BETWEEN_NUMBERS, ...values],
  );
  const doors = [];
  for (const { street, city, postcode, numbers } of rows) {
    for (const number of numbers.split(BETWEEN_NUMBERS)) {
      doors.push({ street, city, postcode, number });
    }
  }
  return { campaignId, choice, buildings: inBuildings(doors) };
}

export function listFreeDoors(
  reader: Reader,
  campaignId: string,
  choice: DoorChoice,
): Promise<FreeDoor[]> {
  const { from, values } = freeAddresses(campaignId, choice);
  return reader.all(
    `SELECT id, street, number, postcode, city,
      (SELECT CASE count(*) WHEN 1 THEN min(id) END FROM customers
        WHERE addressId = addresses.id) AS customerId,
      (SELECT count(*) FROM tasks WHERE campaignId = ? AND addressId = addresses.id) AS round
    FROM ${from}`,
    [campaignId, ...values],
  );
}

export async function listPlaces(
  reader: Reader,
  column: PlaceColumn,
  search: string,
  limit: number,
): Promise<string[]> {
  const [where, values] = matchesSearch(search, 'search');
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
