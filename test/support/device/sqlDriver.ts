import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type {
  SqlDriver,
  SqlValue,
  Statement,
} from '../../../src/services/device/sql.types';
import { DEVICE_PRAGMAS } from '../../../src/services/device/sqlPragmas';
import { Failure } from '../../../src/services/failure';
import { bindAsAndroid } from './androidSql';

const CACHED_STATEMENTS = 100;

interface SqlDriverOptions {
  bind?(sql: string, values: readonly SqlValue[]): readonly unknown[];
  /** Runs before each transaction, and may throw in its place. */
  beforeWrite?(): void;
}

/** The native module's errors are no `Error`s inside Jest's sandbox. */
function translating<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error: any) {
    throw error.code === 'SQLITE_FULL'
      ? new Failure('disk_full')
      : new Error(error.message);
  }
}

/** better-sqlite3 as it is, with the pragmas of a real device. */
export function createPlainSqlDriver(
  directory: string,
  { bind = (_sql, values) => values, beforeWrite }: SqlDriverOptions = {},
): SqlDriver {
  const pathOf = (name: string) => join(directory, `${name}.db`);

  return {
    async open(name) {
      mkdirSync(directory, { recursive: true });
      const db = new Sqlite(pathOf(name));
      DEVICE_PRAGMAS.forEach(pragma => db.pragma(pragma));
      const cache = new Map<string, Sqlite.Statement>();

      function execute(sql: string, values: readonly SqlValue[] = []): any[] {
        const bound = bind(sql, values);
        const statement = cache.get(sql) ?? db.prepare(sql);
        if (cache.size >= CACHED_STATEMENTS) {
          cache.clear();
        }
        cache.set(sql, statement);
        if (statement.reader) {
          return statement.all(bound);
        }
        statement.run(bound);
        return [];
      }

      const runAll = db.transaction((statements: readonly Statement[]) =>
        statements.forEach(([sql, values]) => execute(sql, values)),
      );

      return {
        all: async (sql, values) => translating(() => execute(sql, values)),
        async batch(statements) {
          beforeWrite?.();
          translating(() => runAll(statements));
        },
        async close() {
          db.close();
        },
      };
    },

    async remove(name) {
      for (const suffix of ['', '-wal', '-shm']) {
        rmSync(pathOf(name) + suffix, { force: true });
      }
    },
  };
}

/** Binds values as Android does, and refuses the SQL that it would. */
export function createSqlDriver(
  directory: string,
  options?: Omit<SqlDriverOptions, 'bind'>,
): SqlDriver {
  return createPlainSqlDriver(directory, { ...options, bind: bindAsAndroid });
}
