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

  const sweepRows = lifetime.job(async () => {
    if (await canSweep(database)) {
      await exclusively(() => database.write(SWEEP_REMOVALS));
    }
  });

  const sweepFiles = lifetime.job(async () => {
    deletable = await deleteUnnamedFiles(parts, deletable);
  });

  const sweep = () => sweepRows().then(sweepFiles);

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
    if (tables.has('outbox') || tables.has('visits')) {
      void sweepRows();
    }
    // Uploads come and go together with operations.
    if (
      tables.has('visits') ||
      tables.has('visitFiles') ||
      (tables.has('uploads') && tables.has('outbox'))
    ) {
      void sweepFiles();
    }
  });
  void sweep();
}
