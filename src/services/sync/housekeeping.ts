import type { AccountParts } from '../accountParts';
import { listNamedFiles } from '../database/queries/file.queries';
import { canSweep, SWEEP_REMOVALS } from '../database/queries/removal.queries';

const HOLD_RECORDS = ['drafts', 'outbox'];
const NAME_FILES = ['drafts', 'uploads', 'visits', 'visitFiles'];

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

  const sweepFiles = lifetime.job(async () => {
    deletable = await deleteUnnamedFiles(parts, deletable);
  });

  const sweepRecords = lifetime.job(async () => {
    if (await canSweep(database)) {
      await exclusively(() => database.write(SWEEP_REMOVALS));
    }
  });

  database.onChange(tables => {
    if (HOLD_RECORDS.some(table => tables.has(table))) {
      void sweepRecords();
    }
    if (NAME_FILES.some(table => tables.has(table))) {
      void sweepFiles();
    }
  });
  void sweepRecords();
  void sweepFiles();
}
