import type { SqlConnection, Statement } from '../../device/sql.types';
import { Failure } from '../../failure';
import { initial } from './001-initial';

const MIGRATIONS = [initial];

export async function migrate(connection: SqlConnection): Promise<void> {
  const [header] = await connection.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Failure('newer_database');
  }
  if (version < MIGRATIONS.length) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await connection.batch(steps.map((sql): Statement => [sql]));
  }
}
