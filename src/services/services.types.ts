import type { ErrorCode } from '../../domain/errors';
import type { DeclaredMedia, Media } from '../../domain/media';
import type { Intent } from '../../domain/operations';
import type { LoginRequest } from '../../domain/protocol';
import type { User } from '../../domain/user';
import type { Database } from './database/database.service';
import type { Device } from './device/device.types';
import type { FileLabel } from './device/files.types';
import type { Statement } from './device/sql.types';
import type { FailureCode } from './failure';
import type { Observable } from './observable';

/** Calls reject with the server's `Refusal`, or with `Failure('unreachable')`. */
export interface Api {
  get<Answer>(path: string): Promise<Answer>;
  post<Answer>(path: string, body?: object): Promise<Answer>;
}

export interface CommitOptions {
  /** Further writes for the same transaction, such as deleting the draft of a submitted visit. */
  alongside?: Statement[];
  onProgress?(fraction: number): void;
}

export interface Outbox {
  /**
   * Applies the intents to the local database and queues them, all or nothing. Rejects with the
   * `Refusal` that the server would give.
   */
  commit(intents: Intent[], options?: CommitOptions): Promise<void>;
  /** Queues one refused operation again, or all of them. */
  retry(operationId?: string): Promise<void>;
  /** Drops a refused operation. A visit goes only `alongside` the writes that make it a draft. */
  discard(operationId: string, alongside?: Statement[]): Promise<void>;
}

export interface SyncStatus {
  /** `paused`: the server wants a new sign-in. */
  phase: 'idle' | 'syncing' | 'offline' | 'paused';
  pendingOperations: number;
  pendingFiles: number;
  failedOperations: number;
  failedFiles: number;
  /** When a sync last ran to its end. Absent until the first one has. */
  lastSyncAt?: number;
  /** Why the last sync stopped short. */
  error?: ErrorCode | FailureCode;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  upload?: { mediaId: string; fraction: number };
}

export interface Sync {
  status: Observable<SyncStatus>;
  /** Pushes, pulls, and notifies an agent of the news. It never rejects: the status says how it went. */
  run(): Promise<void>;
}

export interface Uploads {
  /** Sends the files that are due, and resolves when none is left. It never rejects. */
  run(): Promise<void>;
  /** Gives one failed file, or all of them, a fresh ladder of tries. */
  retry(mediaId?: string): Promise<void>;
}

export interface MediaStore {
  /** Where this user's copy of a file is kept, or would be. */
  pathOf(mediaId: string): string;
  /** A URI to show, fetching the file first if it is not on the device. */
  load(media: DeclaredMedia | Media): Promise<string>;
  /** Shows the file in the system's own viewer. */
  open(media: DeclaredMedia | Media): Promise<void>;
  /** Fetches a document that the server makes, and shows it in the same way. */
  openDocument(apiPath: string, label: FileLabel): Promise<void>;
}

/** The services of the one user who is signed in, on that user's own database. */
export interface Account {
  user: User;
  api: Api;
  database: Database;
  outbox: Outbox;
  sync: Sync;
  uploads: Uploads;
  media: MediaStore;
}

export interface Credentials extends LoginRequest {
  serverAddress: string;
}

export interface SessionState {
  account?: Account;
  /** What was last used to sign in, without the password. */
  remembered: Partial<Omit<Credentials, 'password'>>;
  /** Why the app asks for a sign-in although nobody signed out. */
  lockedBy?: 'expiry' | 'lostPhone';
}

export interface UnsentWork {
  drafts: number;
  pending: number;
  failed: number;
}

export interface Session {
  state: Observable<SessionState>;
  /** Also ends a pause. Another user's unsent work stays, unseen, until they sign in again. */
  signIn(credentials: Credentials): Promise<void>;
  /** Sends all that can be sent, and counts what a sign-out would then lose. */
  flush(): Promise<UnsentWork>;
  /** Wipes this user's database, files, caches and tokens. */
  signOut(): Promise<void>;
  /** For the routes that need no sign-in. */
  publicApi(serverAddress: string): Api;
}

export interface Services {
  device: Device;
  session: Session;
  /** Ends timers and sockets and closes the database. Nothing is erased. */
  stop(): Promise<void>;
}
