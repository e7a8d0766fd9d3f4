import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { newAddress } from '../../support/samples';
import { setUpOffice } from './office';

const office = setUpOffice();

test('any body of a push gets results or a clear refusal', async () => {
  const sentAt = new Date().toISOString();
  const instants = fc
    .date({ noInvalidDate: true })
    .map(date => date.toISOString());
  const mostly = (value: unknown) =>
    fc.oneof(
      { arbitrary: fc.constant(value), weight: 8 },
      fc.jsonValue({ maxDepth: 2 }),
      instants,
    );
  const damaged = (fields: object) =>
    fc.record(
      Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [name, mostly(value)]),
      ),
    );
  const operation = damaged({
    ...newAddress(),
    id: randomUUID(),
    updatedAt: sentAt,
    proof: undefined,
  });
  const json = fc
    .array(operation, { maxLength: 3 })
    .chain(operations =>
      damaged({ sentAt, operations, mark: undefined, wantsProofs: true }),
    )
    .map(body => Buffer.from(JSON.stringify(body)));
  const requests = fc.record({
    bytes: fc.oneof({ arbitrary: json, weight: 8 }, fc.uint8Array()),
    encoding: fc.constantFrom('identity', 'gzip'),
    cutAt: fc.oneof(
      { arbitrary: fc.constant(Infinity), weight: 5 },
      fc.nat(200),
    ),
  });

  const outcomes = new Set();
  for (const { bytes, encoding, cutAt } of fc.sample(requests, {
    seed: 1,
    numRuns: 250,
  })) {
    const answer = await office.petra.send('/sync/push', {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': encoding,
      },
      body: (encoding === 'gzip' ? gzipSync(bytes) : bytes).subarray(0, cutAt),
    });
    const { results, error } = await answer.json();
    outcomes.add(
      results?.every(result => result.status === 200 || result.error.code)
        ? 'results'
        : error.code,
    );
  }
  expect(outcomes).toEqual(
    new Set(['results', 'invalid_input', 'invalid_cursor']),
  );
});
