import type { Visit } from '../../domain/visit';
import { appendResult } from '../queries/result.queries';
import type { Ledger } from '../sync/ledger';

/** How many things the platform has to hear of: the acceptance, each withdrawal, the erasure. */
function newsCount(visit: Visit | undefined): number {
  return visit?.review === 'Accepted'
    ? 1 + (visit.withdrawals?.length ?? 0) + (visit.erasedAt ? 1 : 0)
    : 0;
}

/** Runs in the transaction that changed the visits, so the feed's order is that of the commits. */
export function handOver(ledger: Ledger): void {
  for (const { collection, id, record, before } of ledger.revisions) {
    if (collection === 'visits' && newsCount(record) > newsCount(before)) {
      appendResult(ledger, id, ledger.nextSeq());
    }
  }
}
