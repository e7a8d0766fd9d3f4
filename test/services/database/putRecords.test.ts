import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { openDatabase } from '../../../src/services/database/database.service';
import {
  findRecords,
  putRecords,
} from '../../../src/services/database/queries/record.queries';
import { createTestDevice } from '../../support/device';

test.each([1, 3, 1200])(
  '%i records, with shared, mixed and missing fields, read back as they were stored',
  async count => {
    const { sql, controls } = createTestDevice();
    const database = await openDatabase(sql, 'records');
    const fields = fc.record(
      {
        street: fc.constantFrom('Eschenstraße', 'Mühlenweg'),
        city: fc.constant('Berlin'),
        unit: fc.constant('Rear'),
        doNotContact: fc.boolean(),
        contactAllowed: fc.record({ reason: fc.string() }),
      },
      { requiredKeys: ['street', 'city'] },
    );
    const addresses = fc
      .sample(fields, { seed: 1, numRuns: count })
      .map(address => ({ ...address, id: randomUUID() }));

    await database.write(putRecords('addresses', addresses, 'planner'));
    const find = (text: string) =>
      findRecords(database, 'addresses', [
        'instr(search, ?) ORDER BY rowid',
        [text],
      ]);
    expect(await find('berlin')).toEqual(addresses);
    expect(await find('muhlenweg')).toEqual(
      addresses.filter(({ street }) => street === 'Mühlenweg'),
    );
    await database.close();
    controls.destroy();
  },
);
