import type { AccountParts } from '../accountParts';
import { createClient, type Tokens } from '../api/client';
import { toApi } from '../api/http';
import { openDatabase } from '../database/database.service';
import { indexAfterFirstSync } from '../database/plannerIndexes';
import { updateSyncState } from '../database/queries/syncState.queries';
import type { Device } from '../device/device.types';
import { createLifetime } from '../lifetime';
import { createMediaStore } from '../media/media.service';
import { createNotices } from '../notices/notices.service';
import { createRealtime } from '../realtime/realtime.service';
import type { Account } from '../services.types';
import { startHousekeeping } from '../sync/housekeeping';
import { createOutbox } from '../sync/outbox.service';
import { createStatusBoard } from '../sync/status';
import { createSync } from '../sync/sync.service';
import { createUploads } from '../uploads/uploads.service';
import { placesOf, type Identity } from './accountData';

export interface OpenAccount {
  identity: Identity;
  account: Account;
  /** Takes the tokens of a new sign-in. */
  authorise(tokens: Tokens): Promise<void>;
  /** Begins to sync, or ends a pause. Until then the server hears nothing of the account. */
  start(): void;
  close(): Promise<void>;
}

export async function openAccount(
  device: Device,
  identity: Identity,
  onDeviceLost: () => void,
): Promise<OpenAccount> {
  const { serverAddress, user } = identity;
  const { databaseName, folder, secretKey } = placesOf(identity);
  const lifetime = createLifetime(device.clock);
  const database = await openDatabase(device.sql, databaseName);
  const link = { device, serverAddress, lifetime };
  const client = createClient(link, secretKey, onDeviceLost);
  const parts: AccountParts = {
    device,
    user,
    database,
    folder,
    client,
    lifetime,
    status: await createStatusBoard(database, lifetime),
    notices: createNotices(device, database),
    exclusively: lifetime.lock(),
  };
  await startHousekeeping(parts);
  if (user.role === 'planner') {
    indexAfterFirstSync(parts);
  }

  const sync = createSync(parts);
  const media = createMediaStore(parts);
  const realtime = createRealtime(parts, sync);
  let isListening = false;

  function listen() {
    isListening = true;
    lifetime.onEnd(
      device.lifecycle.onForeground(() => {
        realtime.wake();
        void sync.run();
      }),
    );
    lifetime.onEnd(
      device.network.watchConnectivity(serverAddress, isOnline => {
        sync.setOnline(isOnline);
        realtime.setOnline(isOnline);
      }),
    );
  }

  return {
    identity,
    account: {
      user,
      api: toApi(client.call),
      database,
      outbox: createOutbox(parts, sync),
      sync,
      uploads: createUploads(parts, sync, media),
      media,
    },
    async authorise(tokens) {
      await client.replaceTokens(tokens);
      await database.write([
        updateSyncState({ acceptedAt: device.clock.now() }),
      ]);
    },
    start() {
      sync.resume();
      if (!isListening) {
        listen();
      }
    },
    async close() {
      await lifetime.end();
      await database.close();
    },
  };
}
