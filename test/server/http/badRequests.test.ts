import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '../../../domain/limits';
import { startTestServer } from '../../support/server';

let server, headers, planner;

beforeAll(async () => {
  server = await startTestServer();
  [planner] = (await server.addOrganisation()).planners;
  headers = {
    Authorization: `Bearer ${(await server.signIn(planner)).accessToken}`,
    'Content-Type': 'application/json',
  };
});
afterAll(() => server.stop());

const GZIP = { 'Content-Encoding': 'gzip' };
const nested = depth => '['.repeat(depth) + ']'.repeat(depth);
const oversized = ' '.repeat(LIMITS.pushBytes + 1);

describe.each(['/auth/login', '/auth/refresh', '/team', '/sync/push'])(
  '%s',
  path => {
    test.each([
      ['broken JSON', '{"login": "a', {}, 400, /not JSON/],
      ['an empty body', '', {}, 400, /not valid/],
      ['a list', '[]', {}, 400, /expected object/],
      [
        'a form',
        'a=b',
        { 'Content-Type': 'application/x-www-form-urlencoded' },
        400,
        /expected object/,
      ],
      ['deep nesting', nested(8000), {}, 400, /nested more than 16 levels/],
      [
        'deep nesting after an escaped quote',
        `["\\"", ${nested(20)}]`,
        {},
        400,
        /nested/,
      ],
      [
        'UTF-16',
        Buffer.from('{}', 'utf16le'),
        { 'Content-Type': 'application/json; charset=utf-16le' },
        400,
        /UTF-8/,
      ],
      [
        'gzip that is cut off',
        gzipSync('{"login": "a"}').subarray(0, 15),
        GZIP,
        400,
        /not valid/,
      ],
      ['an oversized body', oversized, {}, 413, /too large/],
      [
        'a small body that inflates past the limit',
        gzipSync(oversized),
        GZIP,
        413,
        /too large/,
      ],
    ])('refuses %s', async (_name, body, extra, status, message) => {
      const response = await fetch(server.url + path, {
        method: 'POST',
        headers: { ...headers, ...extra },
        body,
      });
      expect([response.status, (await response.json()).error.message]).toEqual([
        status,
        expect.stringMatching(message),
      ]);
    });

    test('refuses an oversized body without waiting for it', async () => {
      const sending = request(server.url + path, {
        method: 'POST',
        headers: { ...headers, 'Content-Length': 2 ** 32 },
      });
      sending.write('{');
      const [response] = await once(sending, 'response');
      sending.destroy();
      expect(response.statusCode).toBe(413);
    });
  },
);

test('brackets in a text are not nesting', async () => {
  const body = { ...planner, password: `\\"${'['.repeat(99)}` };
  expect((await server.request('POST', '/auth/login', { body })).status).toBe(
    401,
  );
});

test('a path that cannot be decoded is the caller’s fault', async () => {
  expect(
    (await fetch(`${server.url}/media/%E0%A4%A`, { headers })).status,
  ).toBe(400);
});
