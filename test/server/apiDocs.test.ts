import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ERRORS } from '../../domain/errors';
import { OPERATIONS } from '../../domain/operations';

const page = readFileSync(join(__dirname, '../../docs/api.md'), 'utf8');
const listed = pattern =>
  [...page.matchAll(pattern)].map(([, ...cells]) => cells.join(' ')).sort();

test('the API page lists every operation and every error, and no others', () => {
  expect(listed(/^\| `(\w+)\/(\w+)`/gm)).toEqual(
    Object.entries(OPERATIONS)
      .flatMap(([entity, actions]) =>
        Object.keys(actions).map(action => `${entity} ${action}`),
      )
      .sort(),
  );
  expect(listed(/^\| (\d{3}) +\| `(\w+)`/gm)).toEqual(
    Object.entries(ERRORS)
      .map(([code, [status]]) => `${status} ${code}`)
      .sort(),
  );
});
