import type { Intent } from '../../../domain/operations';
import type {
  KnownAddress,
  KnownCustomer,
} from '../database/queries/import.queries';
import type { ImportRow } from './import.types';

export interface ImportPlan {
  intents: Intent[];
  /** Every address that the file names, new or not. */
  addressIds: string[];
  counts: Record<
    'newAddresses' | 'knownAddresses' | 'newCustomers' | 'knownCustomers',
    number
  >;
}

type NewAddress = Extract<
  Intent,
  { entity: 'address'; action: 'save' }
>['payload'];

const plain = (text: string) =>
  text.normalize('NFC').toLowerCase().replaceAll('ß', 'ss');

function addressKey({
  street,
  number,
  unit,
  postcode,
  city,
}: Omit<KnownAddress, 'id'>): string {
  return plain(
    [street, number.replace(/ (?=\D)/g, ''), unit, postcode, city].join('\n'),
  );
}

const customerKey = (addressId: string, name: string) =>
  `${addressId}\n${plain(name)}`;

/** What the rows add to the records already there. Those stay as they are. */
export function planImport(
  rows: ImportRow[],
  known: { addresses: KnownAddress[]; customers: KnownCustomer[] },
  newId: () => string,
): ImportPlan {
  const idByAddress = new Map(
    known.addresses.map(address => [addressKey(address), address.id]),
  );
  const knownCustomers = new Set(
    known.customers.map(({ addressId, name }) => customerKey(addressId, name)),
  );
  const namedAddresses = new Set<string>();
  const namedCustomers = new Set<string>();
  const addresses = new Map<string, NewAddress>();
  const customers: Intent[] = [];

  for (const { customerName, phone, unit, accessNotes, ...place } of rows) {
    const key = addressKey({ ...place, unit });
    let addressId = idByAddress.get(key);
    if (!addressId) {
      addressId = newId();
      idByAddress.set(key, addressId);
      addresses.set(addressId, {
        id: addressId,
        ...place,
        unit: unit || undefined,
      });
    }
    const address = addresses.get(addressId);
    if (address) {
      // Any of an address's rows may be the one that has these.
      address.accessNotes ??= accessNotes || undefined;
      address.lat ??= place.lat;
      address.lng ??= place.lng;
    }
    namedAddresses.add(addressId);

    // A phone without a name is still someone to call.
    const name = customerName || phone;
    // Namesakes with different phones are two people; a phone corrected since makes no new one.
    const person = customerKey(addressId, name);
    const personWithPhone = `${person}\n${phone.replace(/\D/g, '')}`;
    if (name && !namedCustomers.has(personWithPhone)) {
      namedCustomers.add(personWithPhone);
      if (!knownCustomers.has(person)) {
        customers.push({
          entity: 'customer',
          action: 'save',
          payload: { id: newId(), addressId, name, phone },
        });
      }
    }
  }

  return {
    intents: [
      ...[...addresses.values()].map((payload): Intent => ({
        entity: 'address',
        action: 'save',
        payload,
      })),
      ...customers,
    ],
    addressIds: [...namedAddresses],
    counts: {
      newAddresses: addresses.size,
      knownAddresses: namedAddresses.size - addresses.size,
      newCustomers: customers.length,
      knownCustomers: namedCustomers.size - customers.length,
    },
  };
}
