import type { Address } from '../../../../domain/address';
import type { Customer } from '../../../../domain/customer';
import type { Reader } from '../database.service';
import { countOf, matchesSearch, type Page } from '../sql.utils';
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

/** Finds an address by its own words, or by the name of a customer who lives there. */
export async function listAddresses(
  reader: Reader,
  search: string,
  limit: number,
): Promise<Page<AddressRow>> {
  const [own, words = []] = matchesSearch(search, 'addresses.search');
  const [named] = matchesSearch(search, 'customers.search');
  const from =
    words.length === 0
      ? 'addresses'
      : `addresses WHERE (${own}) OR id IN (SELECT addressId FROM customers WHERE ${named})`;
  const values = [...words, ...words];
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
