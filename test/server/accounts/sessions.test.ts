import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { DAY, MINUTE } from '../../../domain/time';
import { createHasher } from '../../../server/accounts/hasher';
import { signIn } from '../../support/wire';
import { NEW_PASSWORD, openTeam, outcomeOf } from './team';

let team, server, anna;

beforeEach(async () => {
  team = await openTeam({ proxies: 1 });
  server = team.server;
  [anna] = team.agents;
});
afterEach(() => server.stop());

const refresh = async ({ refreshToken }) =>
  (await team.post('/auth/refresh', { refreshToken })).body;

describe('signing in', () => {
  test('gives tokens and the user, and nothing else', async () => {
    expect(await server.signIn(anna)).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: anna.user.id,
        orgId: anna.user.orgId,
        role: 'agent',
        displayName: 'Anna Agent',
        active: true,
      },
    });
  });

  test.each([
    ['dora@example.com', ' Dora@Example.COM '],
    ['+4915228817386', '0049 152 288-173 86'],
    ['+4915228817386', '\u202a+49 (0)152/28817386\u202c'],
  ])('takes %s typed as %j', async (login, typed) => {
    const dora = await server.addPerson('north', 'agent', 'Dora', login);
    expect(
      await team.trySignIn({ ...dora, organisation: ' North', login: typed }),
    ).toBe(200);
  });

  test('does not tell who has an account', async () => {
    const [, ben] = team.agents;
    await team.change(ben, 'deactivate');
    const answers = [];
    for (const wrong of [
      { password: 'wrong' },
      { login: 'nobody@example.com' },
      { organisation: 'south' },
      ben,
    ]) {
      const { status, body } = await team.post('/auth/login', {
        ...anna,
        ...wrong,
      });
      answers.push([status, body]);
    }
    expect(answers[0]).toMatchObject([
      401,
      { error: { code: 'wrong_credentials' } },
    ]);
    expect(answers).toEqual(Array(4).fill(answers[0]));
  });

  test('leaves no password or token readable on disk', async () => {
    const { accessToken, refreshToken } = await server.signIn(anna);
    const stored = readdirSync(server.dataDir, { withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(({ name }) => readFileSync(join(server.dataDir, name), 'latin1'))
      .join();
    expect(
      [anna.login, anna.password, accessToken, refreshToken].map(text =>
        stored.includes(text),
      ),
    ).toEqual([true, false, false, false]);
  });

  test('is refused after ten wrong passwords, but only for that account and source', async () => {
    const signInFrom = (source, person) =>
      fetch(`${server.url}/auth/login`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Forwarded-For': source,
        },
        body: JSON.stringify(person),
      });
    for (let tries = 0; tries < 10; tries++) {
      const guess = {
        ...anna,
        login: ' '.repeat(tries) + anna.login.toUpperCase(),
        password: 'guess',
      };
      // What stands before the proxy's own entry is the caller's word, and counts for nothing.
      expect(
        (await signInFrom(`198.51.100.${tries}, 192.0.2.1`, guess)).status,
      ).toBe(401);
    }
    const refused = await signInFrom('192.0.2.1', anna);
    expect([refused.status, (await refused.json()).error.code]).toEqual([
      429,
      'rate_limited',
    ]);
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await signInFrom('192.0.2.1', team.agents[1])).status).toBe(200);
    expect((await signInFrom('192.0.2.2', anna)).status).toBe(200);
  });

  test('works for fifty agents behind one router, each after a typo', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 50 }, async (_, index) => {
        const person = await server.addPerson(
          'north',
          'agent',
          `Agent ${index}`,
        );
        await team.trySignIn({ ...person, password: 'typo' });
        return team.trySignIn(person);
      }),
    );
    expect(outcomes).toEqual(Array(50).fill(200));
  });

  test('counts only the wrong ones among many tries at the same moment', async () => {
    const person = await server.addPerson('north', 'agent', 'Busy Agent');
    const tryThirtyTimes = password =>
      Promise.all(
        Array.from({ length: 30 }, () =>
          team.trySignIn({ ...person, password }),
        ),
      );
    expect(await tryThirtyTimes(person.password)).toEqual(Array(30).fill(200));
    const outcomes = await tryThirtyTimes('typo');
    expect(outcomes.filter(code => code === 'rate_limited')).toHaveLength(20);
  });

  test('hashes at full strength by default, and leaves threads for other work', async () => {
    const hasher = createHasher();
    const hashes = Array.from({ length: 4 }, () => hasher.hash('secret'));
    const other = promisify(gzip)('text').then(() => 'other work');
    expect(await Promise.race([...hashes, other])).toBe('other work');
    const results = await Promise.all(hashes);
    expect(new Set(results).size).toBe(4);
    expect(results[0]).toMatch(/^scrypt\$32768\$8\$3\$/);
  });
});

describe('a session', () => {
  test('needs a refresh after an hour, and a sign-in after 30 days without one', async () => {
    const first = await server.signIn(anna);
    team.skip(60 * MINUTE);
    expect(await team.tryToken(first.accessToken)).toBe('unauthenticated');
    team.skip(29 * DAY);
    const second = await refresh(first);
    expect(await team.tryToken(second.accessToken)).toBe(200);
    team.skip(30 * DAY);
    expect(await team.tryRefresh(second.refreshToken)).toBe('unauthenticated');
  });

  test.each([0, 1])(
    'survives two refreshes of which only answer %i arrives',
    async kept => {
      const first = await server.signIn(anna);
      const answers = [await refresh(first), await refresh(first)];
      expect(await team.tryToken(answers[kept].accessToken)).toBe(200);
      expect(await team.tryRefresh(first.refreshToken)).toBe('unauthenticated');
      expect(await team.tryRefresh(answers[1 - kept].refreshToken)).toBe(
        'unauthenticated',
      );
      expect(await team.tryRefresh(answers[kept].refreshToken)).toBe(200);
    },
  );

  test('takes neither token in place of the other', async () => {
    const { accessToken, refreshToken } = await server.signIn(anna);
    expect(await team.tryToken(refreshToken)).toBe('unauthenticated');
    expect(await team.tryRefresh(accessToken)).toBe('unauthenticated');
  });

  test('ends at sign-out, with its socket, and leaves the other devices alone', async () => {
    const [phone, tablet] = [
      await signIn(server.url, anna),
      await signIn(server.url, anna),
    ];
    const socket = await phone.listen();
    expect((await phone.request('POST', '/auth/logout')).status).toBe(204);
    await socket.closed;
    expect(await team.tryToken(phone.token)).toBe('unauthenticated');
    expect(await team.tryRefresh(phone.refreshToken)).toBe('unauthenticated');
    expect(await team.tryToken(tablet.token)).toBe(200);
  });
});

describe('changing the password', () => {
  const change = (
    { accessToken },
    currentPassword,
    newPassword = NEW_PASSWORD,
  ) =>
    team
      .post('/auth/password', { currentPassword, newPassword }, accessToken)
      .then(outcomeOf);

  test('ends the old one and every other session', async () => {
    const [here, there] = [
      await server.signIn(anna),
      await server.signIn(anna),
    ];
    expect(await change(here, anna.password, 'too short')).toBe(
      'invalid_input',
    );
    expect(await change(here, anna.password)).toBe(200);
    expect(await team.tryToken(here.accessToken)).toBe(200);
    expect(await team.tryRefresh(there.refreshToken)).toBe('unauthenticated');
    expect(await team.trySignIn(anna)).toBe('wrong_credentials');
    expect(await team.trySignIn({ ...anna, password: NEW_PASSWORD })).toBe(200);
  });

  test('is no way to guess the current one', async () => {
    const session = await server.signIn(anna);
    for (let tries = 0; tries < 10; tries++) {
      expect(await change(session, 'guess')).toBe('wrong_password');
    }
    expect(await change(session, anna.password)).toBe('rate_limited');
  });
});
