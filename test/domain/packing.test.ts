import fc from 'fast-check';
import { mapValues, toRecords } from '../../domain/columns';
import { pack, unpack } from '../../domain/packing';

const overTheWire = value => JSON.parse(JSON.stringify(value));

test('packed records come out as they went in', () => {
  const value = fc.oneof(
    fc.constantFrom(0, 1, '0', '1', '', true, false, null),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const record = fc.record(
    { id: fc.uuid(), unit: value, lat: value, history: value },
    { requiredKeys: ['id'] },
  );
  const lists = fc
    .dictionary(fc.constantFrom('tasks', 'visits'), fc.array(record))
    .map(overTheWire);
  fc.assert(
    fc.property(lists, sent => {
      const arrived = unpack(overTheWire(pack(sent)));
      expect(mapValues(arrived, toRecords)).toStrictEqual(sent);
    }),
    { seed: 1 },
  );
});

test('a value is written once, however many records and lists hold it', () => {
  const packed = pack({
    addresses: [{ id: 'a' }, { id: 'b', unit: 'Rear' }],
    tasks: [
      { id: 't', addressId: 'a' },
      { id: 'u', addressId: 'a' },
    ],
  });
  expect(overTheWire(packed)).toEqual({
    values: [null, 'a', 'b', 'Rear', 't', 'u'],
    lists: {
      addresses: { id: [1, 1], unit: [0, 3] },
      tasks: { id: [4, 1], addressId: [1, 0] },
    },
  });
});
