import type Sqlite from 'better-sqlite3';
import { accounts } from './001-accounts';
import { records } from './002-records';
import { platform } from './003-platform';

const MIGRATIONS = [accounts, records, platform];

function versionOf(connection: Sqlite.Database): number {
  return connection.pragma('user_version', { simple: true }) as number;
}

export function refuseNewerDatabase(connection: Sqlite.Database): void {
  if (versionOf(connection) > MIGRATIONS.length) {
    throw new Error(
      `${connection.name} was written by a newer release of Lintel. Upgrade to open it.`,
    );
  }
}

export function migrate(connection: Sqlite.Database): void {
  connection
    .transaction(() => {
      for (const migration of MIGRATIONS.slice(versionOf(connection))) {
        connection.exec(migration);
        connection.pragma(`user_version = ${versionOf(connection) + 1}`);
      }
    })
    .immediate();
}
