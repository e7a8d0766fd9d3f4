import type { Gate, Parts } from '../parts';
import type { Sockets } from '../realtime/sockets';
import type { Commit } from './groupCommit';
import type { PullOptions } from './pull';

/** What the routes for sync and files are built on. */
export interface SyncParts extends Parts, PullOptions {
  gate: Gate;
  commit: Commit;
  announce: Sockets['announce'];
}
