import { rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  erasedAddress,
  eraseStoredWork,
  newErasure,
  type Erasure,
} from '../../domain/erasure';
import { need, put, type Change } from '../../domain/records';
import { toInstant } from '../../domain/time';
import type { Effects, RevocationLog } from '../accounts/revocationLog';
import { compact } from '../database/compact';
import { MEDIA_FOLDER } from '../media/folder';
import { remoteKeyOf } from '../media/upload';
import type { Parts } from '../parts';
import { recordAudit } from '../queries/audit.queries';
import { deleteClaims } from '../queries/media.queries';
import { openLedger, type Ledger } from '../sync/ledger';
import { writeRecords } from '../sync/writeRecords';

export interface ErasureRevocations {
  erasure: { orgId: string; erasure: Erasure };
}

/** Before the commit: a crash in between must not leave files that no record leads to. */
function deleteFiles(dataDir: string, ledger: Ledger, changes: Change[]): void {
  const files = changes.flatMap(({ collection, id }) =>
    collection === 'visits' ? need(ledger, collection, id).media : [],
  );
  for (const file of files) {
    deleteClaims(ledger, file.id);
    rmSync(join(dataDir, MEDIA_FOLDER, remoteKeyOf(ledger.orgId, file)), {
      force: true,
    });
  }
}

/** It also works on a backup from before the customer existed. */
export function erasureEffects(parts: Parts): Effects<ErasureRevocations> {
  return {
    erasure({ orgId, erasure }) {
      writeRecords(parts, orgId, ledger => {
        const address = ledger.get('addresses', erasure.addressId);
        const changes = eraseStoredWork(erasure, ledger);
        deleteFiles(parts.dataDir, ledger, changes);
        ledger.write([
          ...(address ? [put('addresses', erasedAddress(address))] : []),
          ...changes,
          put('erasures', erasure),
        ]);
      });
      const then = { ...parts, now: () => Date.parse(erasure.at) };
      recordAudit(then, { orgId }, 'customer_erased', erasure.id);
    },
  };
}

/** Calling it again finishes an erasure that was cut short. */
export function eraseCustomer(
  {
    parts,
    revocations,
  }: { parts: Parts; revocations: RevocationLog<ErasureRevocations> },
  orgId: string,
  customerId: string,
): Erasure {
  const { store, now } = parts;
  const done = store.transaction(() => {
    const records = openLedger({ store, orgId }, now());
    const customer = records.get('customers', customerId);
    if (!customer) {
      return records.get('erasures', customerId);
    }
    const erasure = newErasure(customer, records, toInstant(records.now));
    revocations.record('erasure', { orgId, erasure });
    return erasure;
  });
  if (!done) {
    throw new Error(`The organisation has no customer ${customerId}.`);
  }
  compact(store);
  return done;
}
