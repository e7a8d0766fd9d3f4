import type { Address } from '../../../../domain/address';
import type { Customer } from '../../../../domain/customer';
import type { Reader } from '../database.service';
import { countOf, forEveryWord, type Page } from '../sql.utils';
import { findChildren, findRecord } from './record.queries';

export interface AddressRow extends Pick<
  Address,
  'id' | 'street' | 'number' | 'postcode' | 'city'
> {
  unit: string | null;
  doNotContact: number | null;
  customerNames: string | null;
}

const BY_STREET =
  'street COLLATE NOCASE, city, CAST(number AS INTEGER), number, unit';

/** Every word typed is in the address, or in the name of a customer who lives there. */
export function matchesDoor(search: string) {
  return forEveryWord(search, [
    'instr(addresses.search, ?)',
    'addresses.id IN (SELECT addressId FROM customers WHERE instr(customers.search, ?))',
  ]);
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
