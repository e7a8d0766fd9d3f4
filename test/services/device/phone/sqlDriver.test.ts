import { rewriteFile } from '../../../../src/services/database/queries/erasure.queries';
import { filesWithTraces, NOTE } from '../../../support/household';
import { bootPhone, PLATFORMS } from '../../../support/phone';
import { SQL_CONTRACT } from '../../../support/sqlContract';

describe.each(PLATFORMS)('the SQL driver on %s', os => {
  let phone;
  const driver = () => phone.load('sqlDriver').sqlDriver;

  beforeAll(() => {
    phone = bootPhone(os);
  });

  test.each(SQL_CONTRACT)('$name', async ({ run, expected }) => {
    expect(await run(driver())).toEqual(expected);
    expect(phone.sqlite.files()).toEqual([]);
  });

  test('leaves no byte of a deleted row in a rewritten file or its journal', async () => {
    const database = await driver().open('erasure');
    await database.batch([
      ['CREATE TABLE notes (text TEXT)'],
      ['INSERT INTO notes VALUES (?)', [NOTE]],
    ]);
    await database.batch([['DELETE FROM notes']]);
    expect(filesWithTraces(phone.sqlite.folder)).not.toEqual([]);

    await rewriteFile(database);

    expect(filesWithTraces(phone.sqlite.folder)).toEqual([]);
    await database.close();
  });

  test('drops half a batch that an ended background sync left open', async () => {
    const before = await driver().open('user');
    await before.batch([['CREATE TABLE doors (id TEXT)']]);
    await before.all('BEGIN');
    await before.all("INSERT INTO doors VALUES ('half')");

    phone.restart();
    const after = await driver().open('user');
    await after.batch([["INSERT INTO doors VALUES ('whole')"]]);

    expect(await after.all('SELECT id FROM doors')).toEqual([{ id: 'whole' }]);
    await after.close();
  });
});
