import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Command } from 'commander';
import { DATABASE_FILE } from '../core';
import { backUp, restore } from './backup';
import { readCommandOptions } from './withCore';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description(
      'copy the data of every organisation; the server may be running',
    )
    .argument('<folder>', 'a new or empty folder')
    .action(async (folder: string) => {
      const files = await backUp(readCommandOptions().dataDir, folder);
      console.log(
        `Backed up the database and ${files} files to ${resolve(folder)}.`,
      );
    });

  program
    .command('restore')
    .description('replace all data with a backup; the server must be stopped')
    .argument('<folder>', 'a folder that "backup" wrote')
    .option('--yes', 'replace the data that is there')
    .action(async (folder: string, { yes }: { yes?: boolean }) => {
      const options = readCommandOptions();
      const dataDir = resolve(options.dataDir);
      if (!yes && existsSync(join(dataDir, DATABASE_FILE))) {
        throw new Error(`${dataDir} holds data. Add --yes to replace it.`);
      }
      const files = await restore(folder, options);
      console.log(`Restored the database and ${files} files to ${dataDir}.`);
    });
}
