import type { Unsubscribe } from '../device/device.types';
import type { SqlConnection, SqlDriver, Statement } from '../device/sql.types';
import { createEmitter } from '../observable';
import { migrate } from './migrations';

export type Reader = Pick<SqlConnection, 'all'>;

export interface Database extends Reader {
  /** One transaction. Once it has committed, the listeners learn which tables it wrote. */
  write(statements: readonly Statement[]): Promise<void>;
  onChange(listener: (tables: ReadonlySet<string>) => void): Unsubscribe;
  close(): Promise<void>;
}

const WRITTEN_TABLE = /^(?:INSERT (?:OR \w+ )?INTO|UPDATE|DELETE FROM)\s+(\w+)/;
const READ_TABLES = /\b(?:FROM|JOIN)\s+(\w+)/g;

export async function openDatabase(
  driver: SqlDriver,
  name: string,
): Promise<Database> {
  const connection = await driver.open(name);
  try {
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const changes = createEmitter<ReadonlySet<string>>();

  return {
    all: (sql, values) => connection.all(sql, values),
    async write(statements) {
      if (statements.length > 0) {
        await connection.batch(statements);
        changes.emit(
          new Set(
            statements.flatMap(([sql]) => WRITTEN_TABLE.exec(sql)?.[1] ?? []),
          ),
        );
      }
    },
    onChange: changes.subscribe,
    close: () => connection.close(),
  };
}

/** A reader that notes each table it reads, so that no query has to declare what it watches. */
export function noteTablesRead(reader: Reader, tables: Set<string>): Reader {
  return {
    all(sql, values) {
      for (const [, table = ''] of sql.matchAll(READ_TABLES)) {
        tables.add(table);
      }
      return reader.all(sql, values);
    },
  };
}
