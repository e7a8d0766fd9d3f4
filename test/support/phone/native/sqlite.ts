import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';

const ANDROID_WRITE = /^\s*(INSERT|UPDATE|DELETE)\s/i;

/** After SQLitePlugin.java and SQLite.m. */
export function createSqlite({ os, home }) {
  const folder = `${home}/databases`;
  const connections = new Map();
  mkdirSync(folder);

  function bind(sql, value) {
    if (os === 'ios') {
      return value;
    }
    if (!ANDROID_WRITE.test(sql)) {
      return String(value ?? '');
    }
    return Number.isInteger(value) ? BigInt(value) : value;
  }

  function execute(connection, { sql, params }) {
    try {
      const statement = connection.prepare(sql);
      const values = params.map(value => bind(sql, value));
      if (!statement.reader) {
        statement.run(values);
        return { type: 'success', result: {} };
      }
      return { type: 'success', result: { rows: statement.all(values) } };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    }
  }

  const SQLite = {
    open({ name }, succeed) {
      if (!connections.has(name)) {
        connections.set(name, new Database(`${folder}/${name}`));
      }
      setImmediate(succeed);
    },

    close({ path }, succeed) {
      connections.get(path).close();
      connections.delete(path);
      setImmediate(succeed);
    },

    delete({ path }, succeed, fail) {
      if (!existsSync(`${folder}/${path}`)) {
        setImmediate(fail, "couldn't delete database");
        return;
      }
      for (const ending of os === 'ios' ? [''] : ['', '-wal', '-shm']) {
        rmSync(`${folder}/${path}${ending}`, { force: true });
      }
      setImmediate(succeed);
    },

    // Both platforms run every statement, whatever became of the one before.
    backgroundExecuteSqlBatch({ dbargs, executes }, succeed) {
      const connection = connections.get(dbargs.dbname);
      const results = executes.map(statement => execute(connection, statement));
      setImmediate(succeed, JSON.parse(JSON.stringify(results)));
    },
  };

  return { modules: { SQLite }, folder, files: () => readdirSync(folder) };
}
