import type { AccountParts } from '../accountParts';
import { DOUBT_ALL_RECORDS } from '../database/queries/removal.queries';
import {
  FORGET_SERVER,
  readSyncState,
  updateSyncState,
} from '../database/queries/syncState.queries';
import type { Device } from '../device/device.types';
import type { Statement } from '../device/sql.types';
import { errorCodeOf } from '../failure';

type Stores = Pick<AccountParts, 'database' | 'device'>;

/** Under the database's own id, a cursor can never outlive the rows that it stands for. */
const keyOf = (databaseId: string) => `cursor.${databaseId}`;

/** A pull from the start names no removals, so each row that is here must come again or go. */
export async function openCursor(
  { database, device: { settings, random } }: Stores,
  knownId: string | null,
) {
  const databaseId = knownId ?? random.uuid();
  const since = (await settings.getItem(keyOf(databaseId))) ?? '';
  if (!since) {
    await database.write([
      updateSyncState({ databaseId }),
      ...DOUBT_ALL_RECORDS,
    ]);
  }
  return {
    since,
    /** Nothing waits for this: should it be lost, a page comes twice. */
    moveTo(cursor: string) {
      settings.setItem(keyOf(databaseId), cursor).catch(errorCodeOf);
    },
  };
}

/** Makes the next pull begin at the start, in one transaction with the writes that need it to. */
export async function startOver(
  { database, device }: Stores,
  alongside: Statement[],
): Promise<void> {
  const { databaseId } = await readSyncState(database);
  await database.write([...alongside, FORGET_SERVER]);
  await removeCursor(device, databaseId);
}

export async function removeCursor(
  { settings }: Device,
  databaseId: string | null,
): Promise<void> {
  if (databaseId) {
    await settings.removeItem(keyOf(databaseId));
  }
}
