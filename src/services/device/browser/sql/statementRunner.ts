import type {
  Database,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../sql.types';

const CACHED_STATEMENTS = 200;
const MAX_UTF8_BYTES_PER_UNIT = 3;

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

function roomFor(value: SqlValue): number {
  return typeof value === 'string' ? value.length * MAX_UTF8_BYTES_PER_UNIT : 0;
}

/**
 * Runs SQL through cached statements. Values go through SQLite's C functions, since the
 * library's wrappers cost several times what SQLite itself does with a value.
 */
export function createStatementRunner(
  { capi, wasm }: Sqlite3Static,
  database: Database,
) {
  const native = wasm.exports;
  /** The least recently used comes first. */
  const cache = new Map<string, PreparedStatement>();

  function prepare(sql: string): PreparedStatement {
    const statement = cache.get(sql) ?? database.prepare(sql);
    cache.delete(sql);
    cache.set(sql, statement);
    const [oldest] = cache;
    if (oldest && cache.size > CACHED_STATEMENTS) {
      cache.delete(oldest[0]);
      oldest[1].finalize();
    }
    return statement;
  }

  /** Texts are written one after another from `address`, and must stay there until the reset. */
  function bind(
    { pointer }: PreparedStatement,
    values: readonly SqlValue[],
    address: number,
  ) {
    const heap = wasm.heap8u();
    values.forEach((value, index) => {
      let result: number;
      if (typeof value === 'string') {
        const { written } = encoder.encodeInto(value, heap.subarray(address));
        result = native.sqlite3_bind_text(
          pointer,
          index + 1,
          address,
          written,
          capi.SQLITE_STATIC,
        );
        address += written;
      } else if (value === null) {
        result = native.sqlite3_bind_null(pointer, index + 1);
      } else if (Number.isSafeInteger(value)) {
        result = native.sqlite3_bind_int64(pointer, index + 1, BigInt(value));
      } else {
        result = native.sqlite3_bind_double(pointer, index + 1, value);
      }
      if (result !== capi.SQLITE_OK) {
        database.checkRc(result);
      }
    });
  }

  function readValue(pointer: number | undefined, column: number): SqlValue {
    switch (native.sqlite3_column_type(pointer, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT: {
        const start = native.sqlite3_column_text(pointer, column);
        const end = start + native.sqlite3_column_bytes(pointer, column);
        return decoder.decode(wasm.heap8u().subarray(start, end));
      }
      default:
        return native.sqlite3_column_double(pointer, column);
    }
  }

  function readRows(statement: PreparedStatement) {
    const { pointer } = statement;
    const rows: Record<string, SqlValue>[] = [];
    let names: string[] | undefined;
    let result: number;
    while ((result = native.sqlite3_step(pointer)) === capi.SQLITE_ROW) {
      const row: Record<string, SqlValue> = {};
      names ??= statement.getColumnNames();
      names.forEach((name, column) => {
        row[name] = readValue(pointer, column);
      });
      rows.push(row);
    }
    if (result !== capi.SQLITE_DONE) {
      database.checkRc(result);
    }
    return rows;
  }

  function run(sql: string, values: readonly SqlValue[] = []) {
    const statement = prepare(sql);
    const texts = wasm.alloc(
      values.reduce<number>((sum, value) => sum + roomFor(value), 1),
    );
    try {
      bind(statement, values, texts);
      return readRows(statement);
    } finally {
      native.sqlite3_reset(statement.pointer);
      native.sqlite3_clear_bindings(statement.pointer);
      wasm.dealloc(texts);
    }
  }

  /** A database that still has statements stays open, whatever `close` says. */
  const finalize = () => cache.forEach(statement => statement.finalize());

  return { run, finalize };
}
