import fc from 'fast-check';
import { doorLine } from '../../domain/address';
import { buildingKey, inBuildings, inWalkOrder } from '../../domain/walkOrder';

const door = (number, fields = {}) => ({
  street: 'Eschenstraße',
  number,
  postcode: '12621',
  city: 'Berlin',
  ...fields,
});

const walk = (numbers, options?) =>
  inWalkOrder(
    numbers.map(number => door(number)),
    options,
  ).map(({ number }) => number);

test('house numbers come in the order in which people count', () => {
  expect(walk(['10', '2 b', '100', '2A', '3-5', '2', '9'])).toEqual([
    '2',
    '2A',
    '2 b',
    '3-5',
    '9',
    '10',
    '100',
  ]);
});

test('a walk by side goes up the odd numbers and back down the even ones', () => {
  expect(walk(['1', '2', '2a', '3', '10', '11'], { isBySide: true })).toEqual([
    '1',
    '3',
    '11',
    '10',
    '2a',
    '2',
  ]);
});

test('streets are alphabetical whatever their case or accents, and a town is finished first', () => {
  const doors = [
    door('1', { street: 'Amselweg', city: 'Potsdam' }),
    door('1', { street: 'Zeisigweg' }),
    door('1', { street: 'Am Seeufer' }),
    door('9', { street: 'am See' }),
    door('1', { street: 'Ährenweg' }),
  ];
  expect(inWalkOrder(doors).map(doorLine)).toEqual([
    'Ährenweg 1',
    'am See 9',
    'Am Seeufer 1',
    'Zeisigweg 1',
    'Amselweg 1',
  ]);
});

test('units count upwards, on the way back too', () => {
  const units = ['Flat 10', 'Flat 2', undefined].map(unit =>
    door('4', { unit }),
  );
  expect(
    inWalkOrder(units, { isBySide: true }).map(({ unit }) => unit),
  ).toEqual([undefined, 'Flat 2', 'Flat 10']);
});

test('a walk passes every door, and enters no building twice', () => {
  const anyDoor = fc.record({
    street: fc.constantFrom('Weg 1', 'Weg 10', 'Eschenstraße', 'ESCHENSTRASSE'),
    number: fc.constantFrom('1', '2', '2a', '2 A', '10', 'Hof'),
    unit: fc.constantFrom(undefined, '1', '2', 'left'),
    postcode: fc.constantFrom('01067', '12621'),
    city: fc.constantFrom('Berlin', 'Dresden'),
  });
  fc.assert(
    fc.property(
      fc.array(anyDoor, { size: 'medium' }),
      fc.boolean(),
      (doors, isBySide) => {
        const ordered = inWalkOrder(doors, { isBySide });
        const entered = ordered
          .map(buildingKey)
          .filter((key, index, keys) => key !== keys[index - 1]);
        expect(new Set(ordered).size).toBe(doors.length);
        expect(new Set(entered).size).toBe(entered.length);
        const buildings = inBuildings(doors);
        expect(buildings).toHaveLength(entered.length);
        expect(buildings.flat().map(buildingKey)).toEqual(
          inWalkOrder(doors).map(buildingKey),
        );
      },
    ),
    { seed: 1 },
  );
});
