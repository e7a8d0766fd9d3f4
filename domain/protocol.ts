import * as z from 'zod';
import type { ErrorBody } from './errors';
import { idField, instantField, nameField } from './fields';
import { MEDIA_KINDS } from './media';
import type { Collection, Records } from './records';
import type { User } from './user';

const secretField = z.string().min(1).max(1024);

export const loginRequestSchema = z.object({
  organisation: nameField,
  login: nameField,
  password: secretField,
});
export type LoginRequest = z.output<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: secretField });

export interface SessionResponse {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export const operationSchema = z.object({
  id: idField,
  entity: nameField,
  action: nameField,
  payload: z.unknown(),
  updatedAt: instantField,
  /** With a save: the values that the editor was looking at, which can never beat the edit. */
  replaces: z.record(z.string(), z.unknown()).optional(),
  /** After a restore: the proof that came with the operation's first result. */
  proof: z.string().optional(),
});
export type Operation = z.output<typeof operationSchema>;

/** Only the ids are checked here, so that one malformed operation holds up no other. */
export const pushRequestSchema = z.object({
  sentAt: instantField,
  operations: z.array(z.looseObject({ id: nameField })),
  /** The newest `mark` that the device has seen. A server that never reached it was restored. */
  mark: nameField.optional(),
  wantsProofs: z.boolean().optional(),
  wantsRuns: z.boolean().optional(),
});

export interface OperationResult {
  id: string;
  /** With `wantsRuns`: it holds for each operation from `id` to this one. */
  through?: string;
  status: number;
  error?: ErrorBody;
  /** With a refusal: a record that it names was deleted, so no resent work will bring that. */
  namesDeleted?: boolean;
  /** Opaque: the server's word that it has accepted this operation. */
  proof?: string;
}

export interface PushResponse {
  results: OperationResult[];
  /** Opaque: the point in the server's history at which it answered. */
  mark: string;
}

export const pullRequestSchema = z.object({
  since: z.string().optional(),
  mark: z.string().optional(),
  /** Asks for `changes` in the form of `Packed`. */
  packed: z.literal('1').optional(),
  /** Asks for a page four times as long. */
  long: z.literal('1').optional(),
  /** Asks for an agent's changed visits in the form of `BriefVisit`. */
  brief: z.literal('1').optional(),
});
export type PullRequest = z.output<typeof pullRequestSchema>;

export interface PullResponse {
  changes: { [C in Collection]?: Records[C][] };
  removed: { [C in Collection]?: string[] };
  cursor: string;
  more: boolean;
  mark: string;
  serverTime: string;
}

export const uploadFieldsSchema = z.object({
  id: idField,
  visitId: idField,
  kind: z.enum(MEDIA_KINDS),
  mime: nameField,
  mark: nameField.optional(),
});

export interface UploadResponse {
  id: string;
  remoteKey: string;
  mark: string;
}

export const socketHelloSchema = z.object({ token: secretField });

/** The code with which the socket closes when its token is bad or its session has ended. */
export const SOCKET_UNAUTHENTICATED = 4401;

export interface TaskNews {
  type: 'task.assigned' | 'task.updated' | 'task.cancelled';
  taskId: string;
}

/** `changed` asks for a pull when no task is concerned; `pong` answers the app's `{type: 'ping'}`. */
export type SocketMessage = TaskNews | { type: 'changed' | 'pong' };
