import { v5 } from 'uuid';
import type { User } from '../../../domain/user';
import { openDatabase, type Database } from '../database/database.service';
import { DELETE_SENT_WORK } from '../database/queries/outbox.queries';
import { deleteOfficeData } from '../database/queries/removal.queries';
import { DELETE_SHADOWS } from '../database/queries/shadow.queries';
import {
  emptyJournal,
  readSyncState,
  updateSyncState,
} from '../database/queries/syncState.queries';
import type { Device } from '../device/device.types';
import { removeCursor, startOver } from '../sync/cursor';
import { deleteUnnamedFiles } from '../sync/housekeeping';

export interface Identity {
  serverAddress: string;
  user: User;
}

/** Each user of each server has their own, so the next person to sign in sees nothing of the last. */
export function placesOf({ serverAddress, user }: Identity) {
  const key = v5(`${serverAddress}/${user.id}`, v5.URL);
  return {
    databaseName: `lintel-${key}`,
    folder: `media/${key}`,
    secretKey: `tokens.${key}`,
  };
}

async function withDatabase(
  device: Device,
  name: string,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await openDatabase(device.sql, name);
  await work(database).finally(database.close);
}

async function removeTraces(device: Device, secretKey: string): Promise<void> {
  await device.secrets.removeItem(secretKey);
  await device.files.clearCaches();
  await device.notifications.clear();
}

/** For a sign-out. The account must be closed. */
export async function eraseAccount(
  device: Device,
  identity: Identity,
): Promise<void> {
  const { databaseName, folder, secretKey } = placesOf(identity);
  await device.files.remove(folder);
  await withDatabase(device, databaseName, async database =>
    removeCursor(device, (await readSyncState(database)).databaseId),
  );
  await device.sql.remove(databaseName);
  await removeTraces(device, secretKey);
}

/** For a lost phone: all goes but drafts and unsent work. The account must be closed. */
export async function eraseOfficeData(
  device: Device,
  identity: Identity,
): Promise<void> {
  const { databaseName, folder, secretKey } = placesOf(identity);
  await withDatabase(device, databaseName, async database => {
    const parts = { database, device, folder };
    await startOver(parts, [
      ...deleteOfficeData(),
      DELETE_SHADOWS,
      ...DELETE_SENT_WORK,
      updateSyncState({ lastSyncAt: null, isMidPull: 1 }),
    ]);
    await emptyJournal(database);
    await deleteUnnamedFiles(parts, await device.files.list(folder));
  });
  await removeTraces(device, secretKey);
}
