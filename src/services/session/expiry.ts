import { DAY } from '../../../domain/time';
import { isReportedLost, readServerTime } from '../api/auth.api';
import { backoffDelay } from '../api/backoff';
import type { Client } from '../api/client';
import type { SyncState } from '../database/queries/syncState.queries';

const OFFLINE_LIMIT = 14 * DAY;

export function hasExpired({ acceptedAt }: SyncState, now: number): boolean {
  return acceptedAt !== null && now - acceptedAt > OFFLINE_LIMIT;
}

/**
 * A device cannot tell 14 days from a clock that jumped. So it asks for the time until the
 * server answers, and is upheld if the session has not expired by that clock. One that has
 * expired must still hear that it was reported lost.
 */
export function appealExpiry(
  client: Client,
  state: SyncState,
  { onUpheld, onLost }: Record<'onUpheld' | 'onLost', () => void>,
): void {
  const { link } = client;
  const timer = link.lifetime.timer();
  let failures = 0;

  const ask = link.lifetime.job(async () => {
    const serverTime = await readServerTime(link).catch(() => undefined);
    if (serverTime === undefined) {
      timer.set(backoffDelay(failures++, link.device.random), ask);
    } else if (!hasExpired(state, serverTime - state.clockOffsetMs)) {
      onUpheld();
    } else if (await isReportedLost(client)) {
      onLost();
    }
  });
  void ask();
}
