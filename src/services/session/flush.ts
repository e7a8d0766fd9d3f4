import { listDraftClaims } from '../database/queries/file.queries';
import type { Account, UnsentWork } from '../services.types';

export async function flushAccount({
  database,
  sync,
  uploads,
}: Account): Promise<UnsentWork> {
  await sync.run();
  const { error, pendingFiles, failedFiles } = sync.status.get();
  if (!error && pendingFiles + failedFiles > 0) {
    // There may be no later try, so no file waits for its turn on the ladder.
    await uploads.retry();
    await uploads.run();
  }
  const status = sync.status.get();
  return {
    drafts: (await listDraftClaims(database)).length,
    pending: status.pendingOperations + status.pendingFiles,
    failed: status.failedOperations + status.failedFiles,
  };
}
