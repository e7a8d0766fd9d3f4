import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import { request } from 'node:https';
import { createConnection } from 'node:net';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { installServer, lastLineOf } from '../../support/builtServer';
import { newDoor, newVisit, PNG } from '../../support/samples';
import { startTestServer } from '../../support/server';
import { connect, openSocket, signIn } from '../../support/wire';

const PLAIN_HTTP = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };
const PLANNER = {
  organisation: 'north',
  login: 'petra@example.com',
  password: 'a password of my own',
};
const WHO = ['--org', 'North', '--login', 'Petra@example.com'];
const CREATE = ['create-org', ...WHO, '--name', 'Petra Planner'];

let lintel;

beforeAll(() => {
  lintel = installServer();
});
afterAll(() => lintel.remove());

const readableByOthers = folder =>
  ['.', ...readdirSync(folder, { recursive: true })].filter(
    name => statSync(join(folder, name)).mode % 0o100 !== 0,
  );

test('the commands let a first planner into a running server, whose log and files give nothing away', async () => {
  const server = await lintel.start(PLAIN_HTTP);
  const url = `http://127.0.0.1:${server.port}`;
  expect(lastLineOf((await lintel.admin(CREATE)).stdout)).toMatch(/^\d{8}$/);
  const [again, issued] = await Promise.all([
    lintel.admin(CREATE),
    lintel.admin(['issue-code', ...WHO]),
  ]);
  expect(again).toMatchObject({
    status: 1,
    stderr: 'The organisation "north" already exists.\n',
  });

  const code = lastLineOf(issued.stdout);
  await connect(url, {}).expectOk('POST', '/auth/code/redeem', {
    ...PLANNER,
    code,
  });
  const planner = await signIn(url, PLANNER);
  await planner.push(newDoor(planner.user.id).intents);
  await planner.send(`/welcome?login=${PLANNER.login}`);
  await planner.send('/team', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{Müller',
  });
  expect(readableByOthers(lintel.dataDir)).toEqual([]);

  await server.stop();
  const log = server.log.join();
  expect(log).toContain('"route":"/sync/push","status":200');
  expect(
    [
      `"${code}"`,
      PLANNER.login,
      PLANNER.password,
      planner.token,
      'Müller',
    ].filter(text => log.includes(text)),
  ).toEqual([]);
});

test('on SIGTERM the server finishes what it has begun, closes its sockets and exits cleanly', async () => {
  const server = await lintel.start();
  const socket = await openSocket(server.url, { ca: lintel.cert });
  const slow = request(`${server.url}/auth/refresh`, {
    method: 'POST',
    ca: lintel.cert,
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(slow, 'continue');

  const stopping = server.untilLogged('Stopping');
  const exited = server.stop();
  await Promise.all([stopping, socket.closed]);
  const [response] = await once(
    slow.end('{"refreshToken": "old"}'),
    'response',
  );
  expect(response.resume().statusCode).toBe(401);
  expect(await exited).toBe(0);
  expect(readdirSync(lintel.dataDir)).not.toContain('lintel.db-wal');
});

test('a phone that went silent before its TLS handshake does not hold up a stop', async () => {
  const { cert, key } = lintel;
  const server = await startTestServer({ tls: { cert, key } });
  const silent = createConnection(server.port, '127.0.0.1');
  const closed = once(silent, 'close');
  await once(silent, 'connect');
  // Connections are taken in order, so the server now holds the silent one.
  await openSocket(`https://127.0.0.1:${server.port}`, { ca: cert });
  await server.stop();
  expect(await closed).toEqual([false]);
}, 60_000);

test('a database from a newer release is refused, untouched', async () => {
  const DATA_DIR = join(lintel.home, 'newer');
  const file = join(DATA_DIR, 'lintel.db');
  mkdirSync(DATA_DIR);
  new Sqlite(file)
    .exec('PRAGMA journal_mode = WAL; PRAGMA user_version = 999')
    .close();
  const before = readFileSync(file);
  expect(await lintel.tryToStart({ DATA_DIR })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^DATA_DIR: .*newer release/),
  });
  expect(readdirSync(DATA_DIR)).toEqual(['lintel.db']);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test.each([
  [['issue-code', ...WHO], /There is no database/],
  [[...CREATE, '--login', 'petra'], /--login.*e-mail address/],
])('%j says what is wrong, and makes no folder', async (args, message) => {
  expect(await lintel.admin(args, { DATA_DIR: 'typo' })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
  expect(existsSync(join(lintel.home, 'typo'))).toBe(false);
});

test('a backup taken during writes restores to a working server with every file that it lists', async () => {
  const live = await startTestServer();
  const { planners, agents } = await live.addOrganisation();
  const [planner, agent] = [
    await signIn(live.url, planners[0]),
    await signIn(live.url, agents[0]),
  ];
  const settings = { DATA_DIR: live.dataDir };

  async function visitDoor() {
    const door = newDoor(agent.user.id);
    const visit = newVisit(door);
    await planner.must(door.intents);
    await agent.must([visit]);
    await agent.upload(visit.payload.id, visit.payload.media[0]);
  }
  await visitDoor();
  let backup;
  void lintel
    .admin(['backup', 'nightly'], settings)
    .then(result => (backup = result));
  while (!backup) {
    await visitDoor();
  }
  const refusals = await Promise.all([
    lintel.admin(['restore', 'nightly'], settings),
    lintel.admin(['restore', 'nightly', '--yes'], settings),
  ]);
  await live.stop();
  expect(backup).toMatchObject({ status: 0, stderr: '' });
  expect(refusals.map(({ stderr }) => stderr)).toEqual([
    expect.stringContaining('Add --yes'),
    expect.stringContaining('Stop it first'),
  ]);
  expect(readableByOthers(join(lintel.home, 'nightly'))).toEqual([]);

  expect(
    await lintel.admin(['restore', 'nightly'], { DATA_DIR: 'restored' }),
  ).toMatchObject({ status: 0 });
  const restored = await lintel.start({ ...PLAIN_HTTP, DATA_DIR: 'restored' });
  planner.url = `http://127.0.0.1:${restored.port}`;
  const { visits } = (await planner.pull()).changes;
  const files = visits
    .flatMap(visit => visit.media)
    .filter(file => file.remoteKey);
  expect(files.length).toBeGreaterThanOrEqual(Math.max(1, visits.length - 1));
  for (const { id } of files) {
    expect(
      Buffer.from(await (await planner.download(id)).arrayBuffer()),
    ).toEqual(PNG);
  }
  await planner.must(newDoor(agent.user.id).intents);
});
