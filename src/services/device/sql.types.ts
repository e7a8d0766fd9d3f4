export type SqlValue = string | number | null;

export type Statement = readonly [sql: string, values?: readonly SqlValue[]];

/**
 * Write for SQLite 3.18 as Android drives it: one statement a call, at most 999 values, and
 * values bound as text unless the first word is INSERT, UPDATE or DELETE.
 */
export interface SqlConnection {
  all<Row>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs the statements as one transaction, and resolves once it is on disk. */
  batch(statements: readonly Statement[]): Promise<void>;
  close(): Promise<void>;
}

/** A full disk rejects with `Failure('disk_full')`. */
export interface SqlDriver {
  /** Opens or creates the database, with its durability pragmas set. */
  open(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  remove(name: string): Promise<void>;
}
