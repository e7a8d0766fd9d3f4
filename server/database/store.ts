import Sqlite from 'better-sqlite3';
import { migrate, refuseNewerDatabase } from './migrations';

export type SqlValue = string | number | null;

/** The database, as plain SQL with bound values. Each text is compiled once. */
export interface Store {
  get<Row>(sql: string, ...values: SqlValue[]): Row | undefined;
  all<Row>(sql: string, ...values: SqlValue[]): Row[];
  column<Value>(sql: string, ...values: SqlValue[]): Value[];
  /** Parses the one JSON text that a query gives, if any. Many small rows come twice as fast this way. */
  json<Value>(sql: string, ...values: SqlValue[]): Value;
  run(sql: string, ...values: SqlValue[]): Sqlite.RunResult;
  /**
   * Takes the write lock at once, since the operator's commands share the file. Inside another
   * transaction it only joins that, so an error that is caught there undoes nothing.
   */
  transaction<Result>(work: () => Result): Result;
  /** All that `work` reads is of one moment, whatever another process writes meanwhile. */
  snapshot<Result>(work: () => Result): Result;
  connection: Sqlite.Database;
}

/** One organisation's part of the database. */
export interface Tenant {
  store: Store;
  orgId: string;
}

/** The file may be a restored backup, so what is written from here on gets a name of its own. */
const OPEN_EPOCH = `
  INSERT INTO epochs (id, last_seq)
  SELECT lower(hex(randomblob(8))), coalesce(max(last_seq), 0) FROM epochs`;

export const SERVER_PRAGMAS = [
  // With the usual 4 kB, each visit would fill half a page of its own.
  'page_size = 8192',
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
  'cache_size = 8000',
  // Every request waits while the log is copied into the file, so it stays at 16 MB.
  'wal_autocheckpoint = 2000',
];

export function openStore(file: string): Store {
  const connection = new Sqlite(file);
  try {
    refuseNewerDatabase(connection);
    SERVER_PRAGMAS.forEach(pragma => connection.pragma(pragma));
    migrate(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
  connection.exec(OPEN_EPOCH);

  const statements = new Map<string, Sqlite.Statement>();
  function prepare<Row>(sql: string, isOneColumn = false) {
    let statement = statements.get(sql);
    if (!statement) {
      statement = connection.prepare(sql);
      statements.set(sql, isOneColumn ? statement.pluck() : statement);
    }
    return statement as Sqlite.Statement<SqlValue[], Row>;
  }
  const atomically = connection.transaction((work: () => unknown) => work());

  return {
    get: <Row>(sql: string, ...values: SqlValue[]) =>
      prepare<Row>(sql).get(...values),
    all: <Row>(sql: string, ...values: SqlValue[]) =>
      prepare<Row>(sql).all(...values),
    column: <Value>(sql: string, ...values: SqlValue[]) =>
      prepare<Value>(sql, true).all(...values),
    json(sql, ...values) {
      const text = prepare<string | null>(sql, true).get(...values);
      return text ? JSON.parse(text) : undefined;
    },
    run: (sql, ...values) => prepare(sql).run(...values),
    transaction: <Result>(work: () => Result) =>
      connection.inTransaction
        ? work()
        : (atomically.immediate(work) as Result),
    snapshot: <Result>(work: () => Result) => atomically(work) as Result,
    connection,
  };
}
