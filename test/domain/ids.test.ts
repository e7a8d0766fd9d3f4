import { randomUUID } from 'node:crypto';
import { validate } from 'uuid';
import { risingIds, taskIdsIn } from '../../domain/ids';

const importOf = length =>
  Array.from({ length }, risingIds(1e12, randomUUID()));

test('imported ids rise, and two imports of the same moment share none', () => {
  const ids = importOf(500);
  expect(ids).toEqual([...ids].sort());
  expect(new Set([...ids, ...importOf(500)]).size).toBe(1000);
});

test('every address, campaign and round has a task id of its own, however alike the addresses are', () => {
  const counted = Array.from(
    { length: 200 },
    (_item, index) =>
      `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  );
  const addressIds = [...importOf(200), ...counted, randomUUID().toUpperCase()];
  const ids = [randomUUID(), randomUUID()].flatMap(campaignId =>
    [0, 1].flatMap(round =>
      addressIds.map(id => taskIdsIn(campaignId)(id, round)),
    ),
  );
  expect(new Set([...ids, ...addressIds]).size).toBe(5 * addressIds.length);
  expect(ids.every(validate)).toBe(true);
});

test("an import's tasks sort as its addresses do", () => {
  const campaignId = randomUUID();
  const ids = importOf(500).map(id => taskIdsIn(campaignId)(id, 0));
  expect(ids).toEqual([...ids].sort());
});
