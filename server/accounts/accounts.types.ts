import type { User } from '../../domain/user';
import type { Messengers } from '../messaging/messenger';
import type { Parts } from '../parts';
import type { Hasher } from './hasher';
import type { LastSyncs } from './lastSync';
import type { RevocationLog } from './revocationLog';
import type { AccountRevocations } from './revocations';
import type { Sessions } from './sessions';

export interface AccountParts extends Parts {
  hasher: Hasher;
  sessions: Sessions;
  lastSyncs: LastSyncs;
  revocations: RevocationLog<AccountRevocations>;
  messengers: Messengers;
  publicUrl?: string;
  /** Syncs a new or changed user to the devices, inside the caller's transaction. */
  publishUser(user: User): void;
}
