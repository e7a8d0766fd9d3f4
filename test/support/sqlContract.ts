import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
  Statement,
} from '../../src/services/device/sql.types';

/** Needs no test runner, so a page can run it and hand back what it saw. */
export interface SqlCase {
  name: string;
  run(driver: SqlDriver): Promise<unknown>;
  expected: unknown;
}

const DATABASE = 'contract';
const AWKWARD_TEXT = `Straße 'a' "b"; DROP TABLE doors -- ? 🚪\n`;
const VALUES = [AWKWARD_TEXT, '', '007', 0, -3, 12.5, 1_800_000_000_123, null];
const MEGABYTE = 2 ** 20;

const insert = (id: string, value: SqlValue = null): Statement => [
  'INSERT INTO doors (id, value) VALUES (?, ?)',
  [id, value],
];

const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'resolved',
    error => (error instanceof Error ? 'rejected' : 'rejected with no Error'),
  );

async function column(db: SqlConnection, sql: string, values?: SqlValue[]) {
  return (await db.all<object>(sql, values)).map(row => Object.values(row)[0]);
}

const idsIn = (db: SqlConnection) =>
  column(db, 'SELECT id FROM doors ORDER BY id');

async function whileOpen<Result>(
  driver: SqlDriver,
  work: (db: SqlConnection) => Promise<Result>,
  name = DATABASE,
) {
  const db = await driver.open(name);
  try {
    await db.batch([
      [
        'CREATE TABLE IF NOT EXISTS doors (id TEXT PRIMARY KEY, value, n INTEGER)',
      ],
    ]);
    return await work(db);
  } finally {
    await db.close();
  }
}

function driverCase(
  name: string,
  expected: unknown,
  work: SqlCase['run'],
): SqlCase {
  return {
    name,
    expected,
    run: driver => work(driver).finally(() => driver.remove(DATABASE)),
  };
}

const connectionCase = (
  name: string,
  expected: unknown,
  work: (db: SqlConnection) => Promise<unknown>,
) => driverCase(name, expected, driver => whileOpen(driver, work));

export const SQL_CONTRACT: SqlCase[] = [
  connectionCase(
    'returns text, numbers and null as they went in',
    VALUES,
    async db => {
      await db.batch(VALUES.map((value, index) => insert(`${index}`, value)));
      return column(db, 'SELECT value FROM doors ORDER BY id');
    },
  ),

  connectionCase(
    'returns rows by column name, and none as an empty list',
    [[{ id: 'a', note: 'x' }], []],
    async db => {
      await db.batch([insert('a', 'x')]);
      const sql = 'SELECT id, value AS note FROM doors WHERE id = ?';
      return [await db.all(sql, ['a']), await db.all(sql, ['b'])];
    },
  ),

  connectionCase(
    'compares a number with a numeric column, and takes one as a limit',
    [10, 1_800_000_000_123],
    async db => {
      await db.batch(
        [9, 10, 1_800_000_000_123, 1_800_000_000_124].map(n => [
          'INSERT INTO doors (id, n) VALUES (?, ?)',
          [`${n}`, n],
        ]),
      );
      return column(
        db,
        'SELECT n FROM doors WHERE n > ? AND n <= ? ORDER BY n LIMIT ?',
        [9, 1_800_000_000_123, 3],
      );
    },
  ),

  connectionCase(
    'takes 999 values in a statement, and a megabyte in a row',
    [1000, true],
    async db => {
      const ids = Array.from({ length: 999 }, (_, index) => `${index}`);
      const long = 'x'.repeat(MEGABYTE);
      await db.batch([
        [`INSERT INTO doors (id) VALUES ${ids.map(() => '(?)').join()}`, ids],
        insert('long', long),
      ]);
      const [stored] = await column(
        db,
        "SELECT value FROM doors WHERE id = 'long'",
      );
      return [(await idsIn(db)).length, stored === long];
    },
  ),

  connectionCase(
    'keeps nothing of a batch that fails, and goes on working',
    ['rejected', ['c']],
    async db => {
      const outcome = await outcomeOf(
        db.batch([insert('a'), insert('a'), insert('b')]),
      );
      await db.batch([insert('c')]);
      return [outcome, await idsIn(db)];
    },
  ),

  connectionCase(
    'undoes a migration that fails, version and all',
    [[1], []],
    async db => {
      await db.batch([['PRAGMA user_version = 1']]);
      await outcomeOf(
        db.batch([
          ['CREATE TABLE bells (id TEXT)'],
          ['PRAGMA user_version = 2'],
          ['DROP TABLE missing'],
        ]),
      );
      return [
        await column(db, 'PRAGMA user_version'),
        await column(db, "SELECT name FROM sqlite_master WHERE name = 'bells'"),
      ];
    },
  ),

  connectionCase(
    'rejects a faulty query, and goes on working',
    ['rejected', []],
    async db => [
      await outcomeOf(db.all('SELECT missing FROM doors')),
      await idsIn(db),
    ],
  ),

  connectionCase(
    'runs calls in the order made, and shows no read half a batch',
    [[], 'resolved', ['a', 'b'], 'rejected', ['a', 'b']],
    db =>
      Promise.all([
        idsIn(db),
        outcomeOf(db.batch([insert('a'), insert('b')])),
        idsIn(db),
        outcomeOf(db.batch([insert('c'), insert('a')])),
        idsIn(db),
      ]),
  ),

  // SQLite ends the transaction by itself here, so a statement run after the failure would stick.
  connectionCase(
    'says that the disk is full, and runs none of the rest of the batch',
    ['disk_full', ['draft']],
    async db => {
      await db.batch([insert('draft')]);
      await db.all('PRAGMA max_page_count = 20');
      const code = await db
        .batch([
          insert('visit', 'x'.repeat(MEGABYTE)),
          ["DELETE FROM doors WHERE id = 'draft'"],
        ])
        .catch(error => error.code);
      return [code, await idsIn(db)];
    },
  ),

  driverCase(
    'flushes each commit and overwrites what it deletes, at every open',
    ['wal', 2, 1],
    async driver => {
      await whileOpen(driver, idsIn);
      return whileOpen(driver, async db => [
        ...(await column(db, 'PRAGMA journal_mode')),
        ...(await column(db, 'PRAGMA synchronous')),
        ...(await column(db, 'PRAGMA secure_delete')),
      ]);
    },
  ),

  driverCase(
    'finishes the calls made before a close, and rejects those after it',
    ['resolved', 'resolved', 'rejected', ['a']],
    async driver => {
      await whileOpen(driver, idsIn);
      const db = await driver.open(DATABASE);
      const outcomes = await Promise.all(
        [db.batch([insert('a')]), db.close(), db.batch([insert('b')])].map(
          outcomeOf,
        ),
      );
      return [...outcomes, await whileOpen(driver, idsIn)];
    },
  ),

  driverCase(
    'removes one database, twice if asked, and leaves the others',
    [[], ['theirs']],
    async driver => {
      const other = `${DATABASE}-other`;
      await whileOpen(driver, db => db.batch([insert('mine')]));
      await whileOpen(driver, db => db.batch([insert('theirs')]), other);
      await driver.remove(DATABASE);
      await driver.remove(DATABASE);
      const ids = [
        await whileOpen(driver, idsIn),
        await whileOpen(driver, idsIn, other),
      ];
      await driver.remove(other);
      return ids;
    },
  ),
];
