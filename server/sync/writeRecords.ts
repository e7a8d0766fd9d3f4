import type { User } from '../../domain/user';
import type { Parts } from '../parts';
import { handOver } from '../platform/handOver';
import { findExpiredDoors } from '../queries/doorView.queries';
import { noticesOf, type Notice } from '../realtime/notices';
import { updateFeeds } from './feed';
import { openLedger, type Ledger } from './ledger';

export type RecordParts = Pick<Parts, 'store' | 'now'>;

/** The one way to write records. It joins the caller's transaction, and says who should hear. */
export function writeRecords(
  { store, now }: RecordParts,
  orgId: string,
  work: (ledger: Ledger) => void,
): Notice[] {
  return store.transaction(() => {
    const ledger = openLedger({ store, orgId }, now());
    work(ledger);
    ledger.storeRevisions();
    handOver(ledger);
    const entries = updateFeeds(ledger);
    ledger.close();
    return noticesOf(orgId, ledger.revisions, entries);
  });
}

/** Takes out of an agent's feed what time alone has put out of their view. */
export function sweepFeed(
  { store, now }: RecordParts,
  { id, orgId }: User,
): void {
  const doors = findExpiredDoors({ store, orgId }, id, now());
  if (doors.length > 0) {
    store.transaction(() => {
      const ledger = openLedger({ store, orgId }, now());
      updateFeeds(ledger, doors);
      ledger.close();
    });
  }
}
