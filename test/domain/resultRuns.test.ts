import fc from 'fast-check';
import { fromRuns, toRuns } from '../../domain/resultRuns';

test('results that travel in runs say the same of every operation', () => {
  const outcome = fc.constantFrom(
    { status: 200 },
    { status: 200, proof: 'sealed' },
    { status: 404, error: { code: 'not_found' } },
  );
  fc.assert(
    fc.property(fc.array(outcome), outcomes => {
      const ids = outcomes.map((_outcome, place) => `operation ${place}`);
      const runs = toRuns(ids.map((id, place) => ({ id, ...outcomes[place] })));
      const results = fromRuns(runs, ids);
      expect(
        ids.map(id => ({
          ...results.get(id),
          id: undefined,
          through: undefined,
        })),
      ).toEqual(outcomes);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a', 'another'],
  ['another', 'c'],
  ['c', 'a'],
])('a run from %s through %s settles nothing', (id, through) => {
  expect(fromRuns([{ id, through, status: 200 }], ['a', 'b', 'c']).size).toBe(
    0,
  );
});
