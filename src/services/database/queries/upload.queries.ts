import type { Media } from '../../../../domain/media';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { forIds, insertRows } from '../sql.utils';

export interface Upload extends Pick<Media, 'visitId' | 'kind' | 'mime'> {
  mediaId: string;
  state: 'Pending' | 'Failed' | 'Done';
  failures: number;
  nextTryAt: number | null;
  errorCode: string | null;
}

const NO_FAILURES = 'failures = 0, nextTryAt = NULL, errorCode = NULL';

/** A file that a returned visit has queued already keeps its place. */
export function queueUploads(
  media: Media[],
  { id: operationId, subject }: { id: string; subject: string | null },
): Statement[] {
  return insertRows(
    'INSERT OR IGNORE INTO uploads',
    ['mediaId', 'visitId', 'kind', 'mime', 'bytes', 'operationId', 'subject'],
    media.map(({ id, visitId, kind, mime, bytes }) => [
      id,
      visitId,
      kind,
      mime,
      bytes,
      operationId,
      subject,
    ]),
  );
}

/** The files with a try left whose visit the server has taken, signatures first. */
export function listSendableUploads(reader: Reader): Promise<Upload[]> {
  return reader.all(
    `SELECT * FROM uploads
     WHERE (state = 'Pending' OR nextTryAt IS NOT NULL)
       AND operationId NOT IN (SELECT id FROM outbox WHERE state IN ('pending', 'failed'))
     ORDER BY kind <> 'signature', rowid`,
  );
}

export function markUploaded(mediaId: string): Statement {
  return [
    `UPDATE uploads SET state = 'Done', ${NO_FAILURES} WHERE mediaId = ?`,
    [mediaId],
  ];
}

export function noteFailedTry(upload: Upload): Statement {
  const { state, failures, nextTryAt, errorCode, mediaId } = upload;
  return [
    'UPDATE uploads SET state = ?, failures = ?, nextTryAt = ?, errorCode = ? WHERE mediaId = ?',
    [state, failures, nextTryAt, errorCode, mediaId],
  ];
}

export function resetUploads(mediaId?: string): Statement {
  return [
    `UPDATE uploads SET state = 'Pending', ${NO_FAILURES}
     WHERE failures > 0 AND mediaId = coalesce(?, mediaId)`,
    [mediaId ?? null],
  ];
}

export function dropUploadsOfVisits(visitIds: string[]): Statement[] {
  return forIds('DELETE FROM uploads WHERE visitId', visitIds);
}

export function dropUploadsOf(operationId: string): Statement {
  return ['DELETE FROM uploads WHERE operationId = ?', [operationId]];
}
