import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { SqlConnection, SqlDriver, SqlValue } from '../sql.types';
import { DEVICE_PRAGMAS } from '../sqlPragmas';
import { toError } from './nativeError';

SQLite.enablePromise(true);

// On iOS the default location is the one that backups leave out.
function fileOf(name: string) {
  return { name: `${name}.db`, location: 'default' } as const;
}

function connect(database: SQLiteDatabase): SqlConnection {
  let lastCall: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  /** The library never answers a call that is made during or after a close. */
  function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(() =>
      isClosed ? Promise.reject(new Error('The database is closed.')) : call(),
    );
    lastCall = Promise.allSettled([result]);
    return result.catch(error => Promise.reject(toError(error)));
  }

  async function execute(sql: string, values: readonly SqlValue[] = []) {
    const [{ rows }] = await database.executeSql(sql, [...values]);
    return rows.raw();
  }

  return {
    all: (sql, values) => inTurn(() => execute(sql, values)),

    // Not `sqlBatch`, which runs on after a failure. A full disk makes SQLite end the
    // transaction by itself, and the rest of the batch would then be committed.
    batch: statements =>
      inTurn(async () => {
        try {
          await execute('BEGIN');
          for (const [sql, values] of statements) {
            await execute(sql, values);
          }
          await execute('COMMIT');
        } catch (error) {
          await Promise.allSettled([execute('ROLLBACK')]);
          throw error;
        }
      }),

    close: () =>
      inTurn(async () => {
        isClosed = true;
        await database.close();
      }),
  };
}

export const sqlDriver: SqlDriver = {
  async open(name) {
    const database = await SQLite.openDatabase(fileOf(name));
    // Android's connection outlives the JavaScript of a background sync, which can end mid-batch.
    await Promise.allSettled([database.executeSql('ROLLBACK')]);
    const connection = connect(database);
    for (const pragma of DEVICE_PRAGMAS) {
      await connection.all(`PRAGMA ${pragma}`);
    }
    return connection;
  },

  // The library cannot delete what is not there, and on iOS only a close removes the log file.
  async remove(name) {
    await connect(await SQLite.openDatabase(fileOf(name))).close();
    await SQLite.deleteDatabase(fileOf(name));
  },
};
