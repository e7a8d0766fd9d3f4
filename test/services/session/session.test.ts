import { DAY, MINUTE } from '../../../domain/time';
import { toServerAddress } from '../../../src/services/api/serverAddress';
import { newAddress } from '../../support/samples';
import { dropped, eventually, startApp, startField } from '../field';
import { filesOn, startFieldInTime } from './phone';

test.each([
  [' Lintel.example.com/ ', 'https://lintel.example.com'],
  ['https://example.com:8443/sign-in?x=1', 'https://example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://[::1]:3000/', 'http://[::1]:3000'],
])('the server address %j is read as %s', (typed, address) => {
  expect(toServerAddress(typed)).toBe(address);
});

test.each([
  '',
  'http://example.com',
  'http://localhost.example.com',
  'http://localhost@example.com',
  'ftp://example.com',
])('the server address %j is refused', typed => {
  expect(() => toServerAddress(typed)).toThrow('insecure_server');
});

test('a sign-in that fails says why, and leaves nothing behind', async () => {
  const { server, agents } = await startField();
  const app = await startApp({ serverAddress: server.url });
  await expect(
    app.signIn({ ...agents[0], password: 'wrong' }),
  ).rejects.toMatchObject({ code: 'wrong_credentials' });
  app.setOnline(false);
  await expect(app.signIn(agents[0])).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(filesOn(app)).toEqual([]);
});

test('requests share one refresh, and a lost answer to it signs nobody out', async () => {
  const { agent, pass } = await startFieldInTime();
  pass(61 * MINUTE);
  agent.on('POST /auth/refresh', (_request, passOn) => passOn().then(dropped));
  await agent.sync();
  expect(agent.status.phase).toBe('offline');

  agent.intercept();
  agent.requests.length = 0;
  await Promise.all([agent.sync(), agent.account.api.get('/sync/pull')]);
  expect(agent.sent('POST /auth/refresh')).toHaveLength(1);
  expect(agent.status.phase).toBe('idle');
});

test('the app opens offline for 14 days from the last sync, then asks for a sign-in and keeps the work', async () => {
  const { office, agent, agents, door, pass } = await startFieldInTime();
  pass(10 * DAY);
  await agent.sync();
  agent.setOnline(false);
  pass(13.9 * DAY);
  const within = await agent.restart({ online: false });
  await within.submit(door);

  pass(0.2 * DAY);
  const after = await within.restart();
  await after.session.publicApi(after.device.serverAddress!).get('/health');
  expect(after.session.state.get()).toMatchObject({
    account: undefined,
    lockedBy: 'expiry',
    remembered: { login: agents[0].login },
  });

  await after.signIn(agents[0]);
  await office.sync();
  expect(await office.count('visits')).toBe(1);
});

test('a clock that jumps years ahead locks nobody out once the server can be asked', async () => {
  const { agent } = await startField();
  agent.setOnline(false);
  agent.clock.jump(3000 * DAY);
  const restarted = await agent.restart();
  await eventually(async () => expect(await restarted.count('tasks')).toBe(1));
});

test('a colleague on the same phone sees no unsent work, which goes up when its owner is back', async () => {
  const { office, agent, agents, planners, door, pass } =
    await startFieldInTime();
  pass(31 * DAY);
  await agent.submit(door);
  await agent.sync();
  expect(agent.status).toMatchObject({ phase: 'paused', pendingOperations: 1 });

  await agent.signIn(agents[1]);
  expect(await agent.count('tasks')).toBe(0);
  expect(await agent.session.flush()).toEqual({
    drafts: 0,
    pending: 0,
    failed: 0,
  });
  await agent.session.signOut();

  await agent.signIn(agents[0]);
  await office.signIn(planners[0]);
  expect(agent.status).toMatchObject({ pendingOperations: 0, pendingFiles: 0 });
  expect(await office.count('visits')).toBe(1);
});

test('signing in again ends a pause without closing the screens’ database', async () => {
  const { agent, agents, door, pass } = await startFieldInTime();
  const { account } = agent;
  pass(31 * DAY);
  await agent.sync();
  await agent.submit(door);
  agent.setOnline(false);
  await agent.sync();
  expect(agent.status.phase).toBe('paused');

  agent.setOnline(true);
  await agent.signIn(agents[0]);
  expect(agent.account).toBe(account);
  expect(agent.status).toMatchObject({ pendingOperations: 0, pendingFiles: 0 });
});

test('sign-out counts what it would lose, then leaves nothing but the remembered login', async () => {
  const { agent, door } = await startField();
  agent.setOnline(false);
  await agent.submit(door, { photos: 1 });
  await agent.saveDraft(door);
  expect(await agent.session.flush()).toEqual({
    drafts: 1,
    pending: 3,
    failed: 0,
  });
  agent.setOnline(true);
  expect(await agent.session.flush()).toEqual({
    drafts: 1,
    pending: 0,
    failed: 0,
  });
  expect(agent.device.controls.hasBackgroundSync).toBe(true);

  await agent.session.signOut();
  expect(agent.account).toBeUndefined();
  expect(agent.sent('POST /auth/logout')).toHaveLength(1);
  expect(agent.device.controls.hasBackgroundSync).toBe(false);
  expect(filesOn(agent)).toEqual(['settings/session']);
});

test('a sign-out that is cut short ends at the next start', async () => {
  const { agent } = await startField();
  agent.setOnline(false);
  jest.spyOn(agent.device.sql, 'remove').mockRejectedValue(new Error('killed'));
  await expect(agent.session.signOut()).rejects.toThrow('killed');

  const restarted = await agent.restart();
  expect(restarted.account).toBeUndefined();
  expect(filesOn(restarted)).toEqual(['settings/session']);
});

test('stopping waits for a save under way, but not for the network', async () => {
  const { office } = await startField();
  office.intercept(() => new Promise(() => {}));
  void office.account.sync.run();
  const saving = office.account.outbox.commit([newAddress()]);
  const restarted = await office.restart({ online: false });
  await saving;
  expect(restarted.status.pendingOperations).toBe(1);
});
