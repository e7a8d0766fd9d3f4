import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSqlDriver } from '../../support/device/sqlDriver';
import { SQL_CONTRACT } from '../../support/sqlContract';

const directory = mkdtempSync(join(tmpdir(), 'lintel-sql-'));
const driver = createSqlDriver(directory);

afterAll(() => rmSync(directory, { recursive: true }));

describe("the tests' SQL driver", () => {
  test.each(SQL_CONTRACT)('$name', async ({ run, expected }) => {
    expect(await run(driver)).toEqual(expected);
  });
});

describe('like Android 8, it', () => {
  let db;

  beforeAll(async () => {
    db = await driver.open('android');
    await db.batch([['CREATE TABLE doors (id TEXT PRIMARY KEY, n INTEGER)']]);
  });

  afterAll(() => db.close());

  test("binds a query's values as text, and its null as ''", async () => {
    expect(
      await db.all('SELECT ? AS whole, ? AS part, ? AS none', [5, 12.5, null]),
    ).toEqual([{ whole: '5', part: '12.5', none: '' }]);
  });

  test.each([
    "INSERT INTO doors (id) VALUES ('a') ON CONFLICT DO NOTHING",
    'DELETE FROM doors RETURNING id',
    'UPDATE doors SET n = other.n FROM doors AS other',
    'WITH gone AS (SELECT 1) DELETE FROM doors',
    'SELECT count(*) OVER () FROM doors',
    'SELECT count(*) FILTER (WHERE n > 0) FROM doors',
    'SELECT id FROM doors ORDER BY n NULLS LAST',
    "SELECT json_extract(id, '$') FROM doors",
    'SELECT iif(n, 1, 0) FROM doors',
    'SELECT TRUE',
    'ALTER TABLE doors DROP COLUMN n',
    'SAVEPOINT inner',
  ])('refuses %s', async sql => {
    await expect(db.all(sql)).rejects.toThrow('Android 8 cannot run');
  });
});
