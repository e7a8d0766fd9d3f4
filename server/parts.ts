import type { Logger } from 'pino';
import type { User } from '../domain/user';
import type { Store } from './database/store';

/** What the server is built on. An entry point makes these and hands them in. */
export interface Parts {
  store: Store;
  dataDir: string;
  log: Logger;
  now(): number;
}

/** Who is asking, known from the token alone. */
export interface Caller {
  user: User;
  /** One sign-in on one device. It outlives each of its tokens. */
  sessionId: string;
}

export interface Gate {
  /** Throws a 401 `Refusal` unless the token is good. */
  identify(accessToken: string): Caller;
  /** Reports sessions that have just ended, so that their sockets can be closed. */
  onSessionsEnded(listener: (sessionIds: string[]) => void): void;
}
