import type { TaskNews } from '../../../domain/protocol';
import { MINUTE } from '../../../domain/time';
import type { AccountParts } from '../accountParts';
import { backoffDelay } from '../api/backoff';
import type { Unsubscribe } from '../device/device.types';
import { errorCodeOf } from '../failure';
import { createEmitter } from '../observable';
import type { Sync, SyncStatus } from '../services.types';
import { withErasures } from './erasures';
import { exchange } from './exchange';

const SYNC_INTERVAL = 15 * MINUTE;

export interface SyncEngine extends Sync {
  /** Syncs after a local change, unless it is plain that the server cannot take it. */
  sendSoon(): void;
  /** Syncs, and tells an agent the news once a pull has brought what it speaks of. */
  hear(news: TaskNews[]): void;
  /** Each `true` is a new link, as after a move from Wi-Fi to mobile data. */
  setOnline(isOnline: boolean): void;
  /** Ends a pause. */
  resume(): void;
  onRunEnd(listener: () => void): Unsubscribe;
}

function phaseAfter(
  error: SyncStatus['error'],
  phase: SyncStatus['phase'],
): SyncStatus['phase'] {
  if (error === 'unauthenticated' || (error && phase === 'paused')) {
    return 'paused';
  }
  return error === 'unreachable' ? 'offline' : 'idle';
}

export function createSync(parts: AccountParts): SyncEngine {
  const { device, user, lifetime, status, notices } = parts;
  const nextRun = lifetime.timer();
  const runEnd = createEmitter();
  const unreported: TaskNews[] = [];
  let failures = 0;
  let isOnline = true;
  /** A sign-in during a run outdates that run's word on the session. */
  let hasNewSession = false;

  const run = lifetime.job(async () => {
    const newsCount = unreported.length;
    hasNewSession = false;
    // Offline and paused last until the server answers, so that retries do not flicker.
    if (status.get().phase === 'idle') {
      status.report({ phase: 'syncing' });
    }
    const error = await withErasures(parts, () => exchange(parts)).then(
      () => undefined,
      errorCodeOf,
    );
    await status.counted();
    const phase = hasNewSession
      ? 'syncing'
      : phaseAfter(error, status.get().phase);
    isOnline ||= !error;
    failures = error ? failures + 1 : 0;
    nextRun.set(
      error && isOnline && phase !== 'paused'
        ? backoffDelay(failures - 1, device.random)
        : SYNC_INTERVAL,
      run,
    );
    status.report({ phase, error });
    runEnd.emit();
    // Awaited, because a phone suspends the app as soon as a background sync ends.
    await notices.show(error ? [] : unreported.splice(0, newsCount));
  });

  return {
    status,
    run,
    onRunEnd: runEnd.subscribe,

    sendSoon() {
      if (isOnline && status.get().phase !== 'paused') {
        void run();
      }
    },

    hear(news) {
      if (user.role === 'agent') {
        news.forEach(item => unreported.push(item));
      }
      void run();
    },

    setOnline(isOnlineNow) {
      isOnline = isOnlineNow;
      if (status.get().phase !== 'paused') {
        status.report({ phase: isOnline ? 'syncing' : 'offline' });
      }
      if (isOnline) {
        failures = 0;
        void run();
      }
    },

    resume() {
      hasNewSession = true;
      status.report({ phase: 'syncing', error: undefined });
      void run();
    },
  };
}
