import { MINUTE } from '../../domain/time';
import type { Parts } from '../parts';
import { updateLastSync } from '../queries/member.queries';

export type LastSyncs = ReturnType<typeof trackLastSyncs>;

/** When each user's app last called. Saved once a minute, since a write per pull would flush the disk. */
export function trackLastSyncs({ store, now, log }: Parts) {
  const unsaved = new Map<string, number>();
  let timer: NodeJS.Timeout | undefined;

  function note(userId: string) {
    unsaved.set(userId, now());
    timer ??= setTimeout(save, MINUTE).unref();
  }

  function save() {
    clearTimeout(timer);
    timer = undefined;
    try {
      store.transaction(() =>
        unsaved.forEach((at, userId) => updateLastSync(store, userId, at)),
      );
      unsaved.clear();
    } catch (err) {
      log.error({ err }, 'The times of the last syncs could not be saved');
    }
  }

  return { note, save, unsavedOf: (userId: string) => unsaved.get(userId) };
}
