import { bindAsAndroid } from '../../support/device/androidSql';

test.each([
  'INSERT INTO a VALUES (1) ON CONFLICT (id) DO NOTHING',
  'DELETE FROM a RETURNING id',
  'SELECT count(*) OVER () FROM a',
  'SELECT count(*) FILTER (WHERE n) FROM a',
  'SELECT * FROM a WHERE n IS TRUE',
  'SELECT * FROM a ORDER BY n NULLS LAST',
  'SELECT iif(n, 1, 2) FROM a',
  "SELECT json_extract(rest, '$.n') FROM a",
  "SELECT rest ->> 'n' FROM a",
  'UPDATE a SET n = b.n FROM b WHERE a.id = b.id',
  'CREATE TABLE a (n INTEGER, m AS (n + 1))',
  'CREATE TABLE a (n INTEGER) STRICT',
  'ALTER TABLE a DROP COLUMN n',
  'WITH b AS (SELECT 1) DELETE FROM a',
  'REPLACE INTO a VALUES (1)',
  'SAVEPOINT a',
  '-- why\nSELECT 1',
  'SELECT 1;',
])('refuses %j', sql => {
  expect(() => bindAsAndroid(sql, [])).toThrow('Android 8 cannot run');
});

test.each([
  "SELECT 'true; returning' AS overdue FROM a",
  'UPDATE a SET n = (SELECT max(n) FROM b) WHERE id IN (SELECT id FROM b)',
  'WITH b AS (SELECT 1) SELECT replace(n, 1, 2) FROM b',
  'INSERT OR REPLACE INTO a VALUES (1), (2)',
  'CREATE INDEX b ON a (n) WHERE n IS NOT NULL',
])('takes %j', sql => {
  expect(bindAsAndroid(sql, [])).toEqual([]);
});

test.each([
  ['a thousand values', Array(1000).fill(1)],
  ['a boolean', [true]],
  ['undefined', [undefined]],
  ['two megabytes', ['x'.repeat(2 ** 21)]],
])('refuses to bind %s', (_name, values) => {
  expect(() => bindAsAndroid('INSERT INTO a VALUES (?)', values)).toThrow();
});

test('binds everything as text, except in a write', () => {
  const values = [12.5, null, 'a'];
  expect(bindAsAndroid('SELECT ?, ?, ?', values)).toEqual(['12.5', '', 'a']);
  expect(bindAsAndroid('INSERT INTO a VALUES (?, ?, ?)', values)).toEqual(
    values,
  );
});
