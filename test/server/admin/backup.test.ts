import {
  appendFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { backUp, restore } from '../../../server/admin/backup';
import { newDoor, newVisit } from '../../support/samples';
import { makeTempDir, startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';
import { NEW_PASSWORD, openTeam, outcomeOf } from '../accounts/team';

let home, options, backup, team, server, anna, ben;

beforeEach(async () => {
  home = makeTempDir();
  backup = join(home, 'backup');
  options = {
    dataDir: join(home, 'data'),
    log: pino({ level: 'silent' }),
    now: Date.now,
  };
  team = await openTeam(options);
  server = team.server;
  [anna, ben] = team.agents;
});
afterEach(async () => {
  await server.stop();
  rmSync(home, { recursive: true });
});

const takeBackup = () => backUp(options.dataDir, backup);
const post = (path, body) =>
  server.request('POST', path, { body }).then(outcomeOf);
const tryRefresh = ({ refreshToken }) =>
  post('/auth/refresh', { refreshToken });

async function restoreBackup(afterStop = () => {}) {
  await server.stop();
  afterStop();
  await restore(backup, options);
  server = await startTestServer(options);
  team.planner.url = server.url;
}

async function submitVisit() {
  const phone = await signIn(server.url, anna);
  const door = newDoor(anna.user.id);
  const visit = newVisit(door);
  await team.planner.must(door.intents);
  await phone.must([visit]);
  return (await phone.upload(visit.payload.id, visit.payload.media[0])).body
    .remoteKey;
}

describe('a restore lets nobody back in', () => {
  test('who was deactivated since, but keeps a reactivation', async () => {
    const phone = await server.signIn(anna);
    await takeBackup();
    await team.change(anna, 'deactivate');
    await team.change(ben, 'deactivate');
    await team.change(ben, 'reactivate');
    await restoreBackup();
    expect(await tryRefresh(phone)).toBe('unauthenticated');
    expect(await post('/auth/login', anna)).toBe('wrong_credentials');
    expect(await post('/auth/login', ben)).toBe(200);
    await team.planner.pull();
    expect(team.planner.view.users.get(anna.user.id).active).toBe(false);
    expect(
      readFileSync(join(options.dataDir, 'revocations.jsonl'), 'utf8'),
    ).not.toMatch(/anna/i);
  });

  test('on a lost phone, even one that signed in after the backup, or after a sign-out', async () => {
    const [older, signedOut, kept] = [
      await server.signIn(anna),
      await server.signIn(ben),
      await server.signIn(ben),
    ];
    await takeBackup();
    const newer = await server.signIn(anna);
    await team.change(anna, 'report-lost');
    await team.post('/auth/logout', undefined, signedOut.accessToken);
    await restoreBackup();
    expect(
      await Promise.all([older, newer, signedOut, kept].map(tryRefresh)),
    ).toEqual(['device_lost', 'device_lost', 'unauthenticated', 200]);
  });

  test('with a password or a code that was replaced since', async () => {
    const newCode = async person =>
      (await team.change(person, 'code')).body.toPassOn.code;
    await team.redeem(ben.login, await newCode(ben));
    const replaced = await newCode(ben);
    await takeBackup();
    await newCode(ben);
    await team.redeem(anna.login, await newCode(anna));
    await restoreBackup();
    expect(await post('/auth/login', anna)).toBe('wrong_credentials');
    expect(await post('/auth/code/redeem', { ...ben, code: replaced })).toBe(
      'wrong_code',
    );
    expect(await post('/auth/login', { ...ben, password: NEW_PASSWORD })).toBe(
      200,
    );
  });

  test('when the database is ruined, and a crash once cut the log short', async () => {
    await takeBackup();
    appendFileSync(join(options.dataDir, 'revocations.jsonl'), '\n{"id":"7');
    await team.change(anna, 'deactivate');
    await restoreBackup(() =>
      writeFileSync(join(options.dataDir, 'lintel.db'), 'ruined'),
    );
    expect(await post('/auth/login', anna)).toBe('wrong_credentials');
    expect(await post('/auth/login', ben)).toBe(200);
  });
});

test('someone whom the backup lacks is invited again as the same user', async () => {
  const invite = () =>
    team.planner.expectOk('POST', '/team', {
      displayName: 'Dora',
      role: 'agent',
      login: 'dora@example.com',
    });
  await takeBackup();
  const { member } = await invite();
  await restoreBackup();
  expect((await invite()).member.id).toBe(member.id);
});

test('a restore leaves only the files that the backup lists', async () => {
  const listed = await submitVisit();
  await takeBackup();
  await submitVisit();
  await restoreBackup();
  expect(readdirSync(join(options.dataDir, 'media'))).toEqual([listed]);
});

test('a backup does not write over another', async () => {
  await takeBackup();
  await expect(takeBackup()).rejects.toThrow('is not empty');
});

test.each([
  [
    'lacks a file',
    /lacks 1 of its 1 files/,
    file => rmSync(join(backup, 'media', file)),
  ],
  [
    'was cut off',
    /There is no database/,
    () => rmSync(join(backup, 'lintel.db')),
  ],
  [
    'is no database',
    /not a database/,
    () => writeFileSync(join(backup, 'lintel.db'), 'ruined'),
  ],
])(
  'a backup that %s is refused, and the data is untouched',
  async (_name, message, spoil) => {
    const file = await submitVisit();
    await takeBackup();
    await server.stop();
    spoil(file);
    const read = () => readFileSync(join(options.dataDir, 'lintel.db'));
    const before = read();
    await expect(restore(backup, options)).rejects.toMatchObject({
      message: expect.stringMatching(message),
    });
    expect(read().equals(before)).toBe(true);
  },
);
