import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Router } from 'express';
import { Refusal } from '../../domain/errors';
import type { UploadResponse } from '../../domain/protocol';
import { callerOf } from '../http/caller';
import { recordArrival } from '../media/claims';
import { needReadableFile } from '../media/download';
import { openMediaFolder } from '../media/folder';
import { readMultipart } from '../media/multipart';
import { checkContent, needDeclared, remoteKeyOf } from '../media/upload';
import { findClaimants } from '../queries/media.queries';
import { currentMark } from '../sync/history';
import type { SyncParts } from '../sync/syncParts';

export function mediaRoutes(parts: SyncParts): Router {
  const { store, dataDir, gate, commit, announce } = parts;
  const folder = openMediaFolder(dataDir);
  const router = Router();

  router.post('/media', async (request, response) => {
    const { user, sessionId } = callerOf(request, gate);
    if (user.role !== 'agent') {
      throw new Refusal('forbidden');
    }
    const file = folder.expect();
    const { id, remoteKey } = await readMultipart(
      request,
      response,
      async (fields, content) => {
        const declared = needDeclared(store, user, fields);
        checkContent(declared, await file.write(content));
        return {
          id: declared.id,
          remoteKey: remoteKeyOf(user.orgId, declared),
        };
      },
    )
      .then(async received => {
        await file.keepAs(received.remoteKey);
        return received;
      })
      .finally(file.discard);

    announce(
      await commit(user.orgId, ledger => {
        // Its visit was erased while the file was on its way.
        if (findClaimants(ledger, id).length === 0) {
          rmSync(join(folder.path, remoteKey), { force: true });
          throw new Refusal('erased');
        }
        recordArrival(ledger, id, remoteKey);
      }),
      sessionId,
    );
    response.json({
      id,
      remoteKey,
      mark: currentMark(store),
    } satisfies UploadResponse);
  });

  router.get('/media/:id', (request, response) => {
    const { user } = callerOf(request, gate);
    const { remoteKey, mime } = needReadableFile(
      parts,
      user,
      request.params.id,
    );
    response.sendFile(remoteKey, {
      root: folder.path,
      headers: { 'Content-Type': mime },
    });
  });

  return router;
}
