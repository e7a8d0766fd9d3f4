import type { ErrorCode } from '../../../../domain/errors';
import type { MediaKind } from '../../../../domain/media';
import type { Intent } from '../../../../domain/operations';
import type { FailureCode } from '../../failure';
import type { Reader } from '../database.service';

type NameOf<Deed> = Deed extends Intent
  ? `${Deed['entity']}.${Deed['action']}`
  : never;

export interface WaitingOperation {
  id: string;
  name: NameOf<Intent>;
  subject: string | null;
  errorCode: ErrorCode | null;
}

export interface WaitingFile {
  mediaId: string;
  kind: MediaKind;
  bytes: number;
  state: 'Pending' | 'Failed';
  subject: string | null;
  errorCode: ErrorCode | FailureCode | null;
  nextTryAt: number | null;
}

export const BACKLOG_PAGE = 30;

/** The oldest of what has not reached the office yet. */
export async function listBacklog(reader: Reader, limit: number) {
  const operationsIn = (state: 'pending' | 'failed') =>
    reader.all<WaitingOperation>(
      `SELECT id, entity || '.' || action AS name, subject, errorCode FROM outbox
      WHERE state = ? ORDER BY position LIMIT CAST(? AS INTEGER)`,
      [state, limit],
    );
  const [failed, pending, files] = await Promise.all([
    operationsIn('failed'),
    operationsIn('pending'),
    reader.all<WaitingFile>(
      `SELECT mediaId, kind, bytes, state, subject, errorCode, nextTryAt FROM uploads
      WHERE state <> 'Done' ORDER BY state, rowid LIMIT CAST(? AS INTEGER)`,
      [limit],
    ),
  ]);
  return { failed, pending, files };
}
