import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { DATABASE_FILE, openCore, type Core, type CoreOptions } from '../core';
import { loadEnvironment, readCoreOptions } from '../settings';
import { publishUser } from '../sync/users';

/** The log goes to standard error, so that a script can read a command's output. */
export function readCommandOptions(): CoreOptions {
  return readCoreOptions(loadEnvironment(), process.stderr);
}

/** Returns the database's path. A mistyped folder is refused, and not made. */
export function requireDatabase(folder: string): string {
  const file = resolve(folder, DATABASE_FILE);
  if (!existsSync(file)) {
    throw new Error(`There is no database at ${file}.`);
  }
  return file;
}

/** Opens the data folder for one command. The server may be running on it. */
export async function withCore<Result>(
  options: CoreOptions,
  work: (core: Core) => Result | Promise<Result>,
): Promise<Result> {
  const core: Core = openCore(options, user => publishUser(core.parts, user));
  try {
    core.revocations.replay();
    return await work(core);
  } finally {
    core.close();
  }
}
