import { Refusal } from '../../../domain/errors';
import type { AccountParts } from '../accountParts';
import {
  dropOperation,
  findFailed,
  requeueFailed,
} from '../database/queries/outbox.queries';
import { dropUploadsOf } from '../database/queries/upload.queries';
import type { Statement } from '../device/sql.types';
import type { Outbox } from '../services.types';
import { planCommit } from './commit';
import { refreshView } from './rebase';
import type { SyncEngine } from './sync.service';

/** The rest of a commit's time goes to its one write. */
const SHARE_OF_PLANNING = 0.7;

export function createOutbox(parts: AccountParts, sync: SyncEngine): Outbox {
  const { database, exclusively, status } = parts;

  async function change(plan: () => Promise<Statement[]>) {
    await exclusively(async () => database.write(await plan()));
    await status.counted();
  }

  return {
    async commit(intents, { alongside = [], onProgress } = {}) {
      await change(async () => [
        ...(await planCommit(parts, intents, fraction =>
          onProgress?.(fraction * SHARE_OF_PLANNING),
        )),
        ...alongside,
      ]);
      onProgress?.(1);
      sync.sendSoon();
    },

    async retry(id) {
      await change(async () => requeueFailed({ id }));
      await refreshView(parts);
      sync.sendSoon();
    },

    async discard(id, alongside = []) {
      await change(async () => {
        const operation = await findFailed(database, id);
        if (!operation) {
          throw new Refusal('not_found');
        }
        if (operation.action === 'submit' && alongside.length === 0) {
          throw new Refusal('forbidden');
        }
        return [
          ...dropOperation(operation.position),
          dropUploadsOf(id),
          ...alongside,
        ];
      });
    },
  };
}
