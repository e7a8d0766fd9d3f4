import type { AccountParts } from '../accountParts';
import { uploadFile } from '../api/media.api';
import { noteMark, readSyncState } from '../database/queries/syncState.queries';
import {
  listSendableUploads,
  markUploaded,
  noteFailedTry,
  resetUploads,
  type Upload,
} from '../database/queries/upload.queries';
import { errorCodeOf, Failure, isRefusal } from '../failure';
import type { MediaStore, Uploads } from '../services.types';
import type { SyncEngine } from '../sync/sync.service';
import { afterFailure, timeUntilDue } from './ladder';

export function createUploads(
  { client, database, device, lifetime, status }: AccountParts,
  sync: SyncEngine,
  { pathOf }: MediaStore,
): Uploads {
  const { clock, files } = device;
  const nextRun = lifetime.timer();

  async function send({ mediaId, visitId, kind, mime }: Upload) {
    const path = pathOf(mediaId);
    if (!(await files.uriOf(path))) {
      throw new Failure('file_missing');
    }
    const { mark } = await readSyncState(database);
    const onProgress = (fraction: number) =>
      status.report({
        upload: { mediaId, fraction: Math.floor(fraction * 100) / 100 },
      });
    onProgress(0);
    const answer = await uploadFile(client, {
      fields: { id: mediaId, visitId, kind, mime, ...(mark && { mark }) },
      path,
      mime,
      onProgress,
    });
    await database.write([markUploaded(mediaId), noteMark(answer.mark)]);
  }

  async function noteFailure(upload: Upload, error: unknown) {
    const isFileBlameless =
      lifetime.hasEnded() ||
      isRefusal(error, 'unauthenticated', 'device_lost', 'server_restored');
    if (!isFileBlameless) {
      await database.write([
        noteFailedTry(afterFailure(upload, errorCodeOf(error), clock.now())),
      ]);
    }
  }

  /** A first try waits until a sync has worked. A ladder that has begun runs whatever the link does. */
  function mayTry({ failures }: Upload): boolean {
    const { phase, error } = status.get();
    return (
      phase !== 'paused' && (failures > 0 || (phase !== 'offline' && !error))
    );
  }

  const run = lifetime.job(async () => {
    while (!lifetime.hasEnded()) {
      const waiting = (await listSendableUploads(database)).filter(mayTry);
      const now = clock.now();
      const delays = waiting.map(upload => timeUntilDue(upload, now));
      const due = waiting[delays.indexOf(0)];
      if (!due) {
        if (delays.length > 0) {
          nextRun.set(Math.min(...delays), run);
        }
        break;
      }
      try {
        await send(due).finally(() => status.report({ upload: undefined }));
      } catch (error) {
        await noteFailure(due, error);
        // If the link or the session is at fault, this keeps the other files off the ladder.
        await sync.run();
      }
    }
    await status.counted();
  });

  sync.onRunEnd(run);

  return {
    run,
    async retry(mediaId) {
      await database.write([resetUploads(mediaId)]);
      await status.counted();
      void sync.run();
    },
  };
}
