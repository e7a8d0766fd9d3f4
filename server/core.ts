import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAccounts } from './accounts/accounts';
import type { AccountParts } from './accounts/accounts.types';
import { createAuth } from './accounts/auth';
import { createHasher, type HashCost } from './accounts/hasher';
import { trackLastSyncs } from './accounts/lastSync';
import { createRevocationLog } from './accounts/revocationLog';
import {
  accountEffects,
  type AccountRevocations,
} from './accounts/revocations';
import { createSessions } from './accounts/sessions';
import { openStore } from './database/store';
import type { Messengers } from './messaging/messenger';
import type { Parts } from './parts';
import { keyEffects, type KeyRevocations } from './platform/apiKeys';
import { erasureEffects, type ErasureRevocations } from './privacy/erase';

export const DATABASE_FILE = 'lintel.db';

export interface CoreOptions extends Omit<Parts, 'store'> {
  messengers?: Messengers;
  /** Where users reach this server, for the links in messages. */
  publicUrl?: string;
  hashCost?: HashCost;
}

export type Core = ReturnType<typeof openCore>;

function openPrivateStore(dataDir: string) {
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite gives its journals the mode of the database file.
    writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  }
  return openStore(file);
}

/** The database and the accounts of one data folder. The server and the operator's commands share them. */
export function openCore(
  options: CoreOptions,
  publishUser: AccountParts['publishUser'],
) {
  const { dataDir, log, now, messengers = {}, publicUrl, hashCost } = options;
  const store = openPrivateStore(dataDir);
  const parts: Parts = { store, dataDir, log, now };
  const lastSyncs = trackLastSyncs(parts);
  const sessions = createSessions(parts, lastSyncs);
  const revocations = createRevocationLog<
    AccountRevocations & ErasureRevocations & KeyRevocations
  >(parts, {
    ...accountEffects(store, sessions, publishUser),
    ...erasureEffects(parts),
    ...keyEffects(store),
  });
  const accountParts: AccountParts = {
    ...parts,
    hasher: createHasher(hashCost),
    sessions,
    lastSyncs,
    revocations,
    messengers,
    publicUrl,
    publishUser,
  };

  return {
    parts,
    sessions,
    revocations,
    auth: createAuth(accountParts),
    accounts: createAccounts(accountParts),
    close() {
      lastSyncs.save();
      store.connection.close();
    },
  };
}
