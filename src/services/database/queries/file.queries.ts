import type { Media } from '../../../../domain/media';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { insertRows } from '../sql.utils';

/** Bounds the copies of files that the server also has. Older ones are fetched again when shown. */
const MOST_COPIES = 1000;

export function noteVisitFiles(media: Media[]): Statement[] {
  return [
    ...insertRows(
      'INSERT OR REPLACE INTO visitFiles',
      ['mediaId', 'visitId'],
      media.map(({ id, visitId }) => [id, visitId]),
    ),
    [
      `DELETE FROM visitFiles WHERE rowid <= (SELECT max(rowid) FROM visitFiles) - ${MOST_COPIES}`,
    ],
  ];
}

const VISIT_NAMES_FILE = `instr(visits.rest, '"id":"' || mediaId)`;

/** One statement, so that a file on its way from a draft to an upload is seen in one of them. */
export async function listNamedFiles(reader: Reader): Promise<Set<string>> {
  const rows = await reader.all<{ mediaId: string | null; mediaIds: string }>(
    `SELECT NULL AS mediaId, mediaIds FROM drafts
     UNION ALL SELECT mediaId, '' FROM uploads
     UNION ALL SELECT mediaId, '' FROM visitFiles JOIN visits ON visits.id = visitId
       WHERE ${VISIT_NAMES_FILE}`,
  );
  return new Set(rows.flatMap(row => row.mediaId ?? JSON.parse(row.mediaIds)));
}

/** Also those that their visit has ceased to name. */
export async function listVisitFiles(reader: Reader): Promise<string[]> {
  const rows = await reader.all<{ mediaId: string }>(
    'SELECT mediaId FROM visitFiles',
  );
  return rows.map(({ mediaId }) => mediaId);
}

/** What the drafts hold on to. Typing in one does not change it. */
export function listDraftClaims(
  reader: Reader,
): Promise<{ taskId: string; mediaIds: string }[]> {
  return reader.all('SELECT taskId, mediaIds FROM drafts ORDER BY taskId');
}
