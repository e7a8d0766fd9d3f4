import type Sqlite from 'better-sqlite3';
import { accounts } from './001-accounts';
import { records } from './002-records';

const MIGRATIONS = [accounts, records];

export function migrate(connection: Sqlite.Database): void {
  const readVersion = () =>
    connection.pragma('user_version', { simple: true }) as number;
  if (readVersion() > MIGRATIONS.length) {
    throw new Error(
      `${connection.name} was written by a newer release of Lintel. Upgrade to open it.`,
    );
  }
  connection
    .transaction(() => {
      for (const migration of MIGRATIONS.slice(readVersion())) {
        connection.exec(migration);
        connection.pragma(`user_version = ${readVersion() + 1}`);
      }
    })
    .immediate();
}
