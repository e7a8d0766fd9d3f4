import { doorLine } from '../../../../domain/address';
import type { Reader } from '../database.service';
import { findByField } from './record.queries';

/** What stands behind the audit trail's ids: a name, a visit's door, or an erased customer's. */
export async function findAuditSubjects(reader: Reader, ids: string[]) {
  const [users, customers, campaigns, visits, erasures] = await Promise.all([
    findByField(reader, 'users', 'id', ids),
    findByField(reader, 'customers', 'id', ids),
    findByField(reader, 'campaigns', 'id', ids),
    findByField(reader, 'visits', 'id', ids),
    findByField(reader, 'erasures', 'id', ids),
  ]);
  const addresses = await findByField(
    reader,
    'addresses',
    'id',
    [...visits, ...erasures].map(({ addressId }) => addressId),
  );
  const doors = new Map(
    addresses.map(address => [address.id, doorLine(address)]),
  );
  const withDoor = ({ id, addressId }: { id: string; addressId: string }) =>
    [id, doors.get(addressId)] as const;

  return {
    names: new Map([
      ...users.map(({ id, displayName }) => [id, displayName] as const),
      ...[...customers, ...campaigns].map(
        ({ id, name }) => [id, name] as const,
      ),
      ...visits.map(withDoor),
    ]),
    erasedDoors: new Map(erasures.map(withDoor)),
  };
}
