import type { Refusal } from '../../domain/errors';
import type { Intent } from '../../domain/operations';
import type { Operation } from '../../domain/protocol';
import { MissingRecord, need, put, type Change } from '../../domain/records';
import type { TaskFields } from '../../domain/task';
import {
  saveRemains,
  takeRemains,
  isStoredAsDeleted,
} from '../queries/remains.queries';
import type { Ledger } from './ledger';

/**
 * After a restore, an address or a campaign can look unused only because its tasks have yet to
 * be resent. So a deletion keeps what a task would need, but nothing of a household.
 */
export function keepRemains(ledger: Ledger, deletions: Change[]): void {
  const remains = deletions.flatMap(({ collection, id }): Change[] => {
    if (collection === 'addresses') {
      const { orgId, street, number, unit, postcode, city, lat, lng } = need(
        ledger,
        collection,
        id,
      );
      return [
        put(collection, {
          id,
          orgId,
          street,
          number,
          unit,
          postcode,
          city,
          lat,
          lng,
        }),
      ];
    }
    return collection === 'campaigns' || collection === 'templates'
      ? [put(collection, need(ledger, collection, id))]
      : [];
  });
  const parent = remains.at(-1);
  if (parent) {
    saveRemains(ledger, parent.id, remains);
  }
}

function wasDeleted(ledger: Ledger, id: string): boolean {
  const revised = ledger.revisions.filter(revision => revision.id === id);
  return revised.length > 0
    ? revised.some(({ record }) => !record)
    : isStoredAsDeleted(ledger, id);
}

/**
 * Only the record for whose lack it was refused counts. For another it may still have to wait.
 * A customer waits for a deleted address too, since a resent task brings that back without them.
 */
export function namesDeleted(
  ledger: Ledger,
  operation: object,
  refusal: Refusal,
): boolean {
  const { entity, payload } = operation as Intent;
  return refusal instanceof MissingRecord
    ? entity !== 'customer' && wasDeleted(ledger, refusal.id)
    : refusal.code === 'record_incomplete' && wasDeleted(ledger, payload.id);
}

/** Sees to it that nothing but a missing address or campaign holds up a task that once existed. */
export function clearTheWay(
  ledger: Ledger,
  proven: Operation,
  write: (operation: Operation) => void,
): void {
  const { customerId, ...rest } = proven.payload as Partial<TaskFields>;
  for (const id of [rest.id, rest.campaignId, rest.addressId]) {
    const remains = typeof id === 'string' ? takeRemains(ledger, id) : [];
    ledger.write(remains.filter(each => !ledger.get(each.collection, each.id)));
  }
  // The task comes back at once, and the operation goes on waiting for its customer.
  if (customerId && !ledger.get('customers', customerId)) {
    write({ ...proven, payload: rest });
  }
}
