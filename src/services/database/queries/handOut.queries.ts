import type { FreeDoor } from '../../../../domain/handOut';
import type { Reader } from '../database.service';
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
const TASKS_HERE =
  'FROM tasks WHERE addressId = addresses.id AND campaignId = ?';

function isFree({ isWithoutTask }: DoorChoice): string {
  const blocking = isWithoutTask ? '' : `AND ${HAS_NOT_ENDED}`;
  return `${MAY_CONTACT} AND NOT EXISTS (SELECT 1 ${TASKS_HERE} ${blocking})`;
}

/** How many of the chosen addresses can take a task, and why the others cannot. */
export async function countDoors(
  reader: Reader,
  campaignId: string | undefined,
  choice: DoorChoice,
) {
  const [where, values] = isChosen(choice);
  const [takesTask, campaignValues] = campaignId
    ? [isFree(choice), [campaignId]]
    : [MAY_CONTACT, []];
  const [{ chosen = 0, banned = 0, free = 0 } = {}] = await reader.all<
    Record<string, number>
  >(
    `SELECT count(*) AS chosen, total(doNotContact) AS banned, total(${takesTask}) AS free
    FROM addresses WHERE ${where}`,
    [...campaignValues, ...values],
  );
  return { free, banned, taken: chosen - banned - free };
}

/** The answer names what was asked. Without a campaign it reads nothing. */
export async function findFreeDoors(
  reader: Reader,
  campaignId: string | undefined,
  choice: DoorChoice,
) {
  if (!campaignId) {
    return undefined;
  }
  const [where, values] = isChosen(choice);
  const doors = await reader.all<FreeDoor>(
    `SELECT id, street, number, postcode, city,
      (SELECT CASE count(*) WHEN 1 THEN min(id) END FROM customers
        WHERE addressId = addresses.id) AS customerId,
      (SELECT count(*) ${TASKS_HERE}) AS round
    FROM addresses WHERE ${isFree(choice)} AND ${where}`,
    [campaignId, campaignId, ...values],
  );
  return { campaignId, choice, doors };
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
