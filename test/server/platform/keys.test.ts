import { join } from 'node:path';
import { installServer, lastLineOf } from '../../support/builtServer';
import { startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';

let installed, server;
afterAll(async () => {
  await server.stop();
  await installed.remove();
});

test('a key works from its creation until its revocation, which no restore undoes', async () => {
  installed = installServer();
  const { admin, dataDir, home } = installed;
  server = await startTestServer({ dataDir });
  const { planners } = await server.addOrganisation('nord');
  const flags = ['--org', 'nord', '--name', 'Billing'];

  const token = lastLineOf((await admin(['create-api-key', ...flags])).stdout);
  const statusOfFeed = async () =>
    (await server.request('GET', '/api/v1/visits', { token })).status;
  expect(await statusOfFeed()).toBe(200);
  const [twin, list] = await Promise.all([
    admin(['create-api-key', ...flags]),
    admin(['list-api-keys', '--org', 'nord']),
    admin(['backup', join(home, 'backup')]),
  ]);
  expect(twin).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('already in use'),
  });
  expect(list.stdout).toMatch(/^\S+Z {2}Billing\n$/);

  await admin(['revoke-api-key', ...flags]);
  expect(await statusOfFeed()).toBe(401);
  const planner = await signIn(server.url, planners[0]);
  const { entries } = await planner.expectOk('GET', '/audit');
  expect(entries.slice(0, 2)).toMatchObject([
    { action: 'key_revoked', keyName: 'Billing' },
    { action: 'key_created', keyName: 'Billing' },
  ]);

  await server.stop();
  expect(await admin(['restore', join(home, 'backup'), '--yes'])).toMatchObject(
    { status: 0 },
  );
  server = await startTestServer({ dataDir });
  expect(await statusOfFeed()).toBe(401);
});
