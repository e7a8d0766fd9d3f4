import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { copyRevocations } from '../accounts/revocationLog';
import { DATABASE_FILE, type CoreOptions } from '../core';
import { inspectSnapshot, isInUse, takeSnapshot } from '../database/snapshot';
import { flushToDisk } from '../flushToDisk';
import { MEDIA_FOLDER } from '../media/folder';
import { deleteAllCodes } from '../queries/code.queries';
import { requireDatabase, withCore } from './withCore';

/** The database takes its name last, so a folder that has one has all of its files. */
const UNFINISHED_FILE = `${DATABASE_FILE}.unfinished`;
const COPIES_AT_ONCE = 8;

async function copyPrivately(from: string, to: string) {
  await copyFile(from, to);
  await chmod(to, 0o600);
  await flushToDisk(to);
}

async function copyMedia(names: string[], fromDir: string, toDir: string) {
  const from = join(fromDir, MEDIA_FOLDER);
  const to = join(toDir, MEDIA_FOLDER);
  const missing = names.filter(name => !existsSync(join(from, name)));
  if (missing.length > 0) {
    throw new Error(
      `${from} lacks ${missing.length} of its ${names.length} files, such as ${missing[0]}.`,
    );
  }
  await mkdir(to, { recursive: true, mode: 0o700 });
  const inTurn = pLimit(COPIES_AT_ONCE);
  await Promise.all(
    names.map(name => inTurn(copyPrivately, join(from, name), join(to, name))),
  );
  await flushToDisk(to);
}

async function finishDatabase(folder: string) {
  await rename(join(folder, UNFINISHED_FILE), join(folder, DATABASE_FILE));
  await flushToDisk(folder);
}

/** Returns how many files were copied. A file is in place before the database lists it. */
export async function backUp(dataDir: string, folder: string): Promise<number> {
  const live = requireDatabase(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty.`);
  }
  const snapshot = join(folder, UNFINISHED_FILE);
  await takeSnapshot(live, snapshot);
  const names = await inspectSnapshot(snapshot);
  await copyMedia(names, dataDir, folder);
  copyRevocations(dataDir, folder);
  await finishDatabase(folder);
  return names.length;
}

/** Returns how many files were copied. A backup that is refused changes nothing. */
export async function restore(
  folder: string,
  options: CoreOptions,
): Promise<number> {
  const { dataDir } = options;
  const live = join(dataDir, DATABASE_FILE);
  const snapshot = requireDatabase(folder);
  if (await isInUse(live)) {
    throw new Error('The server is running. Stop it first.');
  }
  // Its journal would be left behind, and with it the latest changes.
  if (existsSync(`${snapshot}-wal`)) {
    throw new Error(
      `${folder} is a data folder, not a backup. Run "backup" on it first.`,
    );
  }
  const names = await inspectSnapshot(snapshot);
  await copyMedia(names, folder, dataDir);
  copyRevocations(folder, dataDir);
  await copyPrivately(snapshot, join(dataDir, UNFINISHED_FILE));
  for (const journal of ['-wal', '-shm']) {
    await rm(live + journal, { force: true });
  }
  await finishDatabase(dataDir);

  const listed = new Set(names);
  for (const name of await readdir(join(dataDir, MEDIA_FOLDER))) {
    if (!listed.has(name)) {
      await rm(join(dataDir, MEDIA_FOLDER, name));
    }
  }
  // Opening applies the logged revocations. Any code may have been replaced since.
  await withCore(options, ({ parts }) => deleteAllCodes(parts.store));
  return names.length;
}
