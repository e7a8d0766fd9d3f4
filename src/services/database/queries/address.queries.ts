import type { Address } from '../../../../domain/address';
import type { Customer } from '../../../../domain/customer';
import type { Reader } from '../database.service';
import { BY_STREET } from '../plannerIndexes';
import { allOf, countOf, forEveryWord, type Page } from '../sql.utils';
import { findChildren, findRecord } from './record.queries';

export interface AddressRow extends Pick<
  Address,
  'id' | 'street' | 'number' | 'postcode' | 'city'
> {
  unit: string | null;
  doNotContact: number | null;
  customerNames: string | null;
}

const HOUSE_NUMBER = /^\d{1,3}[a-z]?$/;

/** A shorter word is somewhere in most names, so it counts only at the start of one. */
const TELLING_LENGTH = 3;

/** A house number counts only whole: `12` finds 12 and 12a, but not 112 or the postcode 12621. */
function holds(column: string, word: string) {
  return allOf(
    [`instr(${column}, ?)`, [word]],
    HOUSE_NUMBER.test(word) && [
      `' ' || ${column} || ' ' GLOB ?`,
      [`*[^0-9]${word}[^0-9]*`],
    ],
  );
}

/** Every word typed is in one of the `search` columns of an address and those joined to it. */
export function matchesAddress(search: string, ...columns: string[]) {
  return forEveryWord(search, word =>
    columns.map(column => holds(column, word)),
  );
}

/** Every word typed is in the address, or in the name of a customer who lives there. */
export function matchesDoor(search: string) {
  // The first letter typed says nothing about a name, and would have every customer read.
  if (search.trim().length === 1) {
    return matchesAddress(search, 'addresses.search');
  }
  return forEveryWord(search, word => {
    const [isNamed, values] = allOf(
      holds('customers.search', word),
      word.length < TELLING_LENGTH && [
        `instr(' ' || customers.search, ?)`,
        [` ${word}`],
      ],
    );
    const isHome = `addresses.rowid IN (SELECT homes.rowid FROM customers
      CROSS JOIN addresses AS homes ON homes.id = customers.addressId WHERE ${isNamed})`;
    return [holds('addresses.search', word), [isHome, values]];
  });
}

export async function listAddresses(
  reader: Reader,
  search: string,
  limit: number,
): Promise<Page<AddressRow>> {
  const [where, values] = matchesDoor(search);
  const from = `addresses WHERE ${where}`;
  const rows = await reader.all<AddressRow>(
    `SELECT id, street, number, unit, postcode, city, doNotContact,
      (SELECT group_concat(name, ', ') FROM customers WHERE addressId = addresses.id) AS customerNames
    FROM addresses
    WHERE rowid IN (SELECT rowid FROM ${from} ORDER BY ${BY_STREET} LIMIT CAST(? AS INTEGER))
    ORDER BY ${BY_STREET}`,
    [...values, limit],
  );
  return {
    rows,
    total:
      rows.length < limit ? rows.length : await countOf(reader, from, values),
  };
}

export interface AddressDetails {
  address: Address;
  customers: Customer[];
  taskCount: number;
}

export async function findAddressDetails(
  reader: Reader,
  addressId: string | undefined,
): Promise<AddressDetails | undefined> {
  const address = await findRecord(reader, 'addresses', addressId);
  if (!address) {
    return undefined;
  }
  const [customers, taskCount] = await Promise.all([
    findChildren(reader, 'customers', address.id),
    countOf(reader, 'tasks WHERE addressId = ?', [address.id]),
  ]);
  return {
    address,
    customers: customers.sort((a, b) => a.name.localeCompare(b.name)),
    taskCount,
  };
}
