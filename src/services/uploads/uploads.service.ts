import type { AccountParts } from '../accountParts';
import { uploadFile } from '../api/media.api';
import {
  isInDoubt,
  noteMark,
  readSyncState,
} from '../database/queries/syncState.queries';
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
  {
    client,
    database,
    device,
    exclusively,
    lifetime,
    status,
    user,
  }: AccountParts,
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
    await exclusively(async () => {
      // A slow answer may come from a server that has since been restored. Then the file goes again.
      if (!(await isInDoubt(database, mark, answer.mark))) {
        await database.write([markUploaded(mediaId), noteMark(answer.mark)]);
      }
    });
  }

  /** Resolves to false when the fault lies with the session or the server's history, not the file. */
  async function attempt(upload: Upload): Promise<boolean> {
    try {
      await send(upload).finally(() => status.report({ upload: undefined }));
      return true;
    } catch (error) {
      const counts =
        !lifetime.hasEnded() &&
        !isRefusal(error, 'unauthenticated', 'device_lost', 'server_restored');
      if (counts) {
        const failed = afterFailure(upload, errorCodeOf(error), clock.now());
        await database.write([noteFailedTry(failed)]);
      }
      // A sync shows whether the link is down, which keeps the other files off the ladder.
      if (!status.get().error) {
        await sync.run();
      }
      return counts;
    }
  }

  /** A first try waits until a sync has worked. A ladder that has begun runs whatever the link does. */
  function mayTry({ failures }: Upload): boolean {
    const { phase, error } = status.get();
    return (
      phase !== 'paused' && (failures > 0 || (phase !== 'offline' && !error))
    );
  }

  const delayOf = (upload: Upload) => timeUntilDue(upload, clock.now());

  async function sendDueFiles(): Promise<void> {
    const waiting = (await listSendableUploads(database)).filter(mayTry);
    const due = waiting.filter(upload => delayOf(upload) === 0);
    for (const upload of due) {
      if (mayTry(upload) && !(await attempt(upload))) {
        return;
      }
    }
    if (due.length > 0) {
      await sendDueFiles();
    } else if (waiting.length > 0) {
      nextRun.set(Math.min(...waiting.map(delayOf)), run);
    }
  }

  const run = lifetime.job(() => sendDueFiles().finally(status.counted));

  if (user.role === 'agent') {
    sync.onRunEnd(run);
  }

  return {
    run,
    async retry(mediaId) {
      await database.write([resetUploads(mediaId)]);
      await status.counted();
      void sync.run();
    },
  };
}
