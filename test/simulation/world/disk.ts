import { hash } from 'node:crypto';
import Sqlite from 'better-sqlite3';

type Gate = <Result>(isWrite: boolean, work: () => Result) => Promise<Result>;

export const toDataUri = (content: Buffer) =>
  `data:;base64,${content.toString('base64')}`;

/** What outlasts an app on one user's phone: real SQLite, files and settings, all in memory. */
export function createDisk() {
  const database = new Sqlite(':memory:');
  const statements = new Map<string, Sqlite.Statement>();
  const files = new Map<string, Buffer>();
  const items = new Map<string, string>();

  function query(sql: string, values: readonly unknown[] = []): any[] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    if (statement.reader) {
      return statement.all(values);
    }
    statement.run(values);
    return [];
  }

  const batch = database.transaction(list =>
    list.forEach(([sql, values]) => query(sql, values)),
  );
  const read = (uri: string) =>
    files.get(uri) ?? Buffer.from(uri.split(',')[1], 'base64');
  const pathsUnder = (folder: string) =>
    [...files.keys()].filter(path => path.startsWith(folder));

  /** The Device's storage, with each call passing through the gate. */
  function behind(gate: Gate) {
    const passing =
      (isWrite: boolean) =>
      work =>
      (...args) =>
        gate(isWrite, () => work(...args));
    const [reading, writing] = [passing(false), passing(true)];
    const store = {
      getItem: reading(key => items.get(key) ?? null),
      setItem: writing((key, value) => items.set(key, value)),
      removeItem: writing(key => items.delete(key)),
    };
    return {
      settings: store,
      secrets: store,
      sql: {
        open: reading(() => ({
          all: reading(query),
          batch: writing(batch),
          close: async () => {},
        })),
      },
      files: {
        read: reading((uri, length) => read(uri).subarray(0, length)),
        keep: writing((uri, path) => {
          const content = read(uri);
          files.set(path, content);
          return { bytes: content.length, sha256: hash('sha256', content) };
        }),
        uriOf: reading(path => (files.has(path) ? path : undefined)),
        list: reading(folder =>
          pathsUnder(folder).map(path => path.slice(folder.length + 1)),
        ),
        remove: writing(path =>
          pathsUnder(path).forEach(each => files.delete(each)),
        ),
        discard: async () => {},
        clearCaches: async () => {},
      },
    };
  }

  return {
    query,
    behind,
    fileNamed: (name: string) =>
      [...files].find(([path]) => path.endsWith(name))?.[1],
    remove: () => database.close(),
  };
}
