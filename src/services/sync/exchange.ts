import type { AccountParts } from '../accountParts';
import { REQUEUE_SENT_WORK } from '../database/queries/outbox.queries';
import { readSyncState } from '../database/queries/syncState.queries';
import { isRefusal } from '../failure';
import { startOver } from './cursor';
import { pull } from './pull';
import { push } from './push';
import { refreshView } from './rebase';

async function pushThenPull(parts: AccountParts): Promise<void> {
  const state = await readSyncState(parts.database);
  if (!state.hasPending && !state.isViewStale) {
    return pull(parts, state);
  }
  try {
    await push(parts).finally(() => refreshView(parts));
  } catch (error) {
    // A server that cannot take this device's work may still have news for it.
    if (isRefusal(error, 'internal', 'too_large', 'invalid_input')) {
      await pull(parts);
    }
    throw error;
  }
  await pull(parts);
}

/** One sync. A server that has lost its place with this device is sent the last days' work again. */
export async function exchange(parts: AccountParts): Promise<void> {
  try {
    await pushThenPull(parts);
  } catch (error) {
    if (!isRefusal(error, 'server_restored', 'invalid_cursor')) {
      throw error;
    }
    await parts.exclusively(() => startOver(parts, REQUEUE_SENT_WORK));
    await pushThenPull(parts);
  }
}
