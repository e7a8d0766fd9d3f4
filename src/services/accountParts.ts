import type { User } from '../../domain/user';
import type { Client } from './api/client';
import type { Database } from './database/database.service';
import type { Device } from './device/device.types';
import type { Lifetime } from './lifetime';
import type { Lock } from './lock';
import type { Notices } from './notices/notices.service';
import type { StatusBoard } from './sync/status';

/** What the services of one signed-in user are built from. */
export interface AccountParts {
  device: Device;
  user: User;
  database: Database;
  /** Holds this user's files, each under its media id. */
  folder: string;
  client: Client;
  status: StatusBoard;
  notices: Notices;
  lifetime: Lifetime;
  /** Held by all that reads records and then writes them: commits, pull pages and rebases. */
  exclusively: Lock;
}
