import { dequal } from 'dequal';
import type { AccountParts } from '../accountParts';
import {
  listDraftClaims,
  listNamedFiles,
} from '../database/queries/file.queries';
import { canSweep, SWEEP_REMOVALS } from '../database/queries/removal.queries';

/** Deletes those of the candidates that no draft, upload or visit names. Gives the named files. */
export async function deleteUnnamedFiles(
  {
    database,
    device,
    folder,
  }: Pick<AccountParts, 'database' | 'device' | 'folder'>,
  candidates: Iterable<string>,
): Promise<Set<string>> {
  const named = await listNamedFiles(database);
  for (const name of candidates) {
    if (!named.has(name)) {
      await device.files.remove(`${folder}/${name}`);
    }
  }
  return named;
}

/** Deletes the removed rows and the files that nothing needs any more, whenever that may be so. */
export async function startHousekeeping(parts: AccountParts): Promise<void> {
  const { database, device, exclusively, folder, lifetime } = parts;

  // A file that was kept a moment ago is not in its draft yet. So a file is only ever deleted if
  // it is from before this start, or has been named since.
  let deletable: Iterable<string> = await device.files.list(folder);

  let draftClaims = await listDraftClaims(database);

  const sweep = lifetime.job(async () => {
    if (await canSweep(database)) {
      await exclusively(() => database.write(SWEEP_REMOVALS));
    }
    deletable = await deleteUnnamedFiles(parts, deletable);
  });

  // A draft is saved at each keystroke, which must stay cheap.
  const checkDrafts = lifetime.job(async () => {
    const earlier = draftClaims;
    draftClaims = await listDraftClaims(database);
    if (!dequal(earlier, draftClaims)) {
      void sweep();
    }
  });

  database.onChange(tables => {
    if (tables.has('drafts')) {
      void checkDrafts();
    }
    if (['outbox', 'visits', 'visitFiles'].some(table => tables.has(table))) {
      void sweep();
    }
  });
  void sweep();
}
