import { dequal } from 'dequal';
import type { Database } from '../database/database.service';
import { countUnsent } from '../database/queries/outbox.queries';
import { readSyncState } from '../database/queries/syncState.queries';
import type { Lifetime } from '../lifetime';
import { createObservable, type Observable } from '../observable';
import type { SyncStatus } from '../services.types';

export interface StatusBoard extends Observable<SyncStatus> {
  report(news: Partial<SyncStatus>): void;
  /** Resolves once the counts include every write made so far. */
  counted(): Promise<void>;
}

export async function createStatusBoard(
  database: Database,
  lifetime: Lifetime,
): Promise<StatusBoard> {
  const { lastSyncAt, clockOffsetMs } = await readSyncState(database);
  const { get, set, subscribe } = createObservable<SyncStatus>({
    phase: 'syncing',
    pendingOperations: 0,
    pendingFiles: 0,
    failedOperations: 0,
    failedFiles: 0,
    lastSyncAt: lastSyncAt ?? undefined,
    clockOffsetMs,
    ...(await countUnsent(database)),
  });

  function report(news: Partial<SyncStatus>) {
    const current = get();
    const fields = Object.keys(news) as (keyof SyncStatus)[];
    const isNews = fields.some(field => !dequal(news[field], current[field]));
    if (isNews && !lifetime.hasEnded()) {
      set({ ...current, ...news });
    }
  }

  const recount = lifetime.job(async () => report(await countUnsent(database)));
  let counting = Promise.resolve();
  database.onChange(tables => {
    if (tables.has('outbox') || tables.has('uploads')) {
      counting = recount();
    }
  });

  return { get, subscribe, report, counted: () => counting };
}
