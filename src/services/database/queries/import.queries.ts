import type { Address } from '../../../../domain/address';
import type { Customer } from '../../../../domain/customer';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { insertRows } from '../sql.utils';

export interface KnownAddress extends Pick<
  Address,
  'id' | 'street' | 'number' | 'postcode' | 'city'
> {
  unit: string | null;
}

export type KnownCustomer = Pick<Customer, 'addressId' | 'name'>;

export async function listKnownRecords(reader: Reader) {
  const [addresses, customers] = await Promise.all([
    reader.all<KnownAddress>(
      'SELECT id, street, number, unit, postcode, city FROM addresses',
    ),
    reader.all<KnownCustomer>('SELECT addressId, name FROM customers'),
  ]);
  return { addresses, customers };
}

/** Lets hand-out choose "the last import". Only this device knows it. */
export function rememberImport(addressIds: string[]): Statement[] {
  return [
    ['DELETE FROM lastImport'],
    ...insertRows(
      'INSERT INTO lastImport',
      ['addressId'],
      addressIds.map(id => [id]),
    ),
  ];
}
