import { gzipSync } from 'node:zlib';
import { LIMITS } from '../../../domain/limits';
import { newAddress } from '../../support/samples';
import { now, refusalOf, setUpOffice, stamped } from './office';

const office = setUpOffice();

describe('the body', () => {
  const sendGzipped = body =>
    office.petra.send('/sync/push', {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: gzipSync(JSON.stringify({ sentAt: now(), ...body })),
    });
  const saves = length => Array.from({ length }, () => stamped(newAddress()));

  test('may be compressed, and as long as the limit', async () => {
    const operations = saves(LIMITS.operationsPerPush);
    const { results } = await (await sendGzipped({ operations })).json();
    expect(results).toEqual(operations.map(({ id }) => ({ id, status: 200 })));
  });

  test('is refused whole past a limit', async () => {
    const answers = [
      await sendGzipped({ operations: saves(LIMITS.operationsPerPush + 1) }),
      await sendGzipped({
        operations: saves(1),
        padding: 'x'.repeat(LIMITS.pushBytes),
      }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([413, 413]);
    expect((await office.petra.pull()).changes.addresses).toBeUndefined();
  });

  test.each([
    [undefined],
    [[]],
    [{ operations: [] }],
    [{ sentAt: now(), operations: [7] }],
  ])('is refused when it is %j', async body => {
    expect(
      refusalOf(await office.petra.request('POST', '/sync/push', body)),
    ).toEqual([400, 'invalid_input']);
  });
});
