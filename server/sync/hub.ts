import type { Server } from 'node:http';
import { Router } from 'express';
import type { PushResponse } from '../../domain/protocol';
import type { User } from '../../domain/user';
import type { Caller, Gate, Parts } from '../parts';
import { createSockets } from '../realtime/sockets';
import { mediaRoutes } from '../routes/media.routes';
import { syncRoutes } from '../routes/sync.routes';
import { createGroupCommit } from './groupCommit';
import type { PullOptions } from './pull';
import { push } from './push';
import { publishUser } from './users';

export interface SyncHub {
  router: Router;
  attachSocket(server: Server): void;
  /** Stores an account as a synced record, inside the caller's transaction. */
  publishUser(user: User): void;
  /** `POST /sync/push` without the HTTP. */
  push(caller: Caller, body: unknown): Promise<PushResponse>;
  /** Drops the sockets, which would keep the HTTP server from closing. */
  close(): Promise<void>;
}

/** Push, pull, files and the socket. One process serves them for a data folder. */
export function createSyncHub(
  base: Parts,
  gate: Gate,
  { pageLength }: PullOptions,
): SyncHub {
  const { attach, announce, close } = createSockets(base, gate);
  const commit = createGroupCommit(base);
  const parts = { ...base, gate, announce, commit, pageLength };
  return {
    router: Router().use(syncRoutes(parts), mediaRoutes(parts)),
    attachSocket: attach,
    // Transactions are synchronous, so no pull that this prompts can run before the commit.
    publishUser: user => announce(publishUser(parts, user)),
    push: (caller, body) => push(parts, caller, body, parts.now()),
    close,
  };
}
