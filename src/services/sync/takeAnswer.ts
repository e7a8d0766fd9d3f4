import type { AccountParts } from '../accountParts';
import { isInDoubt } from '../database/queries/syncState.queries';
import { Failure } from '../failure';

/** Stores the answer to a push or a pull. One that could hide a restore counts as lost. */
export function takeAnswer(
  { database, exclusively }: AccountParts,
  { sentMark, mark }: { sentMark: string | null; mark: string },
  store: () => Promise<void>,
): Promise<void> {
  return exclusively(async () => {
    if (await isInDoubt(database, sentMark, mark)) {
      throw new Failure('unreachable');
    }
    await store();
  });
}
