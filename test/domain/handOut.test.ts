import fc from 'fast-check';
import { v5 } from 'uuid';
import { planHandOut, tasksOfPlan } from '../../domain/handOut';
import { inBuildings } from '../../domain/walkOrder';

/** Streets as lists of buildings, each given by its number of doors. */
const district = streets =>
  streets.flatMap((buildings, street) =>
    buildings.flatMap((units, house) =>
      Array.from({ length: units }, (_, unit) => ({
        id: v5(`${street}/${house}/${unit}`, v5.URL),
        street: `Street ${street}`,
        number: String(house + 1),
        postcode: '1',
        city: 'C',
        customerId: null,
        round: 0,
      })),
    ),
  );

const houses = count => Array(count).fill(1);
const terms = (agents, doorsPerDay = 60) => ({
  agentIds: Array.from({ length: agents }, (_, index) => `agent ${index}`),
  firstDay: '2027-03-26',
  weekdays: [1, 2, 3, 4, 5],
  doorsPerDay,
});
const plan = (doors, chosenTerms) =>
  planHandOut(inBuildings(doors), chosenTerms);
const sizes = plans =>
  plans.map(({ days }) => days.flatMap(({ doors }) => doors).length);

test('every door goes out once, in even shares, and no building is split', () => {
  const streets = fc.array(
    fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 30 }),
    { maxLength: 10 },
  );
  fc.assert(
    fc.property(
      streets,
      fc.integer({ min: 1, max: 8 }),
      fc.integer({ min: 1, max: 20 }),
      (layout, agents, perDay) => {
        const doors = district(layout);
        const plans = plan(doors, terms(agents, perDay));
        const days = plans.flatMap(own => own.days.map(day => day.doors));
        const buildingsIn = day =>
          new Set(day.map(door => `${door.street} ${door.number}`)).size;

        expect(
          days
            .flat()
            .map(({ id }) => id)
            .sort(),
        ).toEqual(doors.map(({ id }) => id).sort());
        expect(days.reduce((sum, day) => sum + buildingsIn(day), 0)).toBe(
          layout.flat().length,
        );
        expect(
          days.filter(day => day.length > perDay && buildingsIn(day) > 1),
        ).toEqual([]);
        const even = doors.length / agents;
        expect(
          sizes(plans).filter(size => Math.abs(size - even) > even * 0.05 + 6),
        ).toEqual([]);
      },
    ),
    { seed: 4 },
  );
});

test('a street stays whole when that is nearly even, and is shared when it is not', () => {
  expect(sizes(plan(district([houses(102), houses(98)]), terms(2)))).toEqual([
    102, 98,
  ]);
  expect(sizes(plan(district([houses(150), houses(50)]), terms(2)))).toEqual([
    100, 100,
  ]);
});

test('another spelling does not begin another street', () => {
  const doors = district([houses(102), houses(98)]);
  doors[100].street = doors[100].street.toUpperCase();
  expect(sizes(plan(doors, terms(2)))).toEqual([102, 98]);
});

test('work falls on working days only, also over the night the clocks change', () => {
  const [{ days }] = plan(district([houses(130)]), terms(1));
  expect(days.map(({ date, doors }) => [date, doors.length])).toEqual([
    ['2027-03-26', 60],
    ['2027-03-29', 60],
    ['2027-03-30', 10],
  ]);
});

test('two planners who hand out the same doors name the same tasks', () => {
  const ids = agents =>
    tasksOfPlan(plan(district([houses(5)]), terms(agents)), 'campaign').map(
      ({ payload }) => payload.id,
    );
  expect(ids(2)).toEqual(ids(1));
  expect(new Set(ids(1)).size).toBe(5);
});
