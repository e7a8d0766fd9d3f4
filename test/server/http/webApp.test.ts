import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { makeTempDir, startTestServer } from '../../support/server';

const webRoot = makeTempDir();
let server;

beforeAll(async () => {
  mkdirSync(join(webRoot, 'assets'));
  writeFileSync(join(webRoot, 'index.html'), 'the page');
  writeFileSync(join(webRoot, 'service-worker.js'), 'the worker');
  writeFileSync(join(webRoot, 'assets/app.1a2b.js'), 'the script');
  writeFileSync(
    join(webRoot, 'assets/app.1a2b.js.gz'),
    gzipSync('its compressed twin'),
  );
  server = await startTestServer({ webRoot, now: () => 0 });
});
afterAll(async () => {
  await server.stop();
  rmSync(webRoot, { recursive: true });
});

test.each([
  ['/', 'the page', 'no-cache'],
  ['/tasks/7', 'the page', 'no-cache'],
  ['/sync-status', 'the page', 'no-cache'],
  ['/service-worker.js', 'the worker', 'no-cache'],
  [
    '/assets/app.1a2b.js',
    'its compressed twin',
    'public, max-age=31536000, immutable',
  ],
  ['/health', '{"serverTime":"1970-01-01T00:00:00.000Z"}', 'no-store'],
])('%s gives %s, cached as %s', async (path, text, caching) => {
  const response = await fetch(server.url + path);
  expect([
    await response.text(),
    response.headers.get('Cache-Control'),
  ]).toEqual([text, caching]);
});

test.each([
  ['GET', '/auth/login'],
  ['GET', '/sync/nothing'],
  ['GET', '/API'],
  ['GET', '/assets/app.old.js'],
  ['POST', '/tasks'],
])('%s %s is a JSON 404, never the page', async (method, path) => {
  const { status, body } = await server.request(method, path);
  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test('the page may run only its own scripts, reach only its own server, and not be framed', async () => {
  const { headers } = await fetch(server.url);
  expect(headers.get('Content-Security-Policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers.get('Strict-Transport-Security')).toMatch(/^max-age=31536000/);
  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  expect(headers.has('X-Powered-By')).toBe(false);
});
