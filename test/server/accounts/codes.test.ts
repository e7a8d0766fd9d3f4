import { DAY, MINUTE } from '../../../domain/time';
import { createMailbox } from '../../support/mailbox';
import { NEW_PASSWORD, openTeam } from './team';

const DORA = { displayName: 'Dora', login: '+4915228817386', role: 'agent' };

let team, mailbox;

beforeEach(async () => {
  mailbox = createMailbox();
  team = await openTeam({
    messengers: { mail: mailbox },
    publicUrl: 'https://lintel.example.com',
  });
});
afterEach(() => team.server.stop());

const invite = person => team.planner.expectOk('POST', '/team', person);
const inviteDora = async () => (await invite(DORA)).toPassOn.code;
const ask = login =>
  team.post('/auth/code/request', { organisation: 'north', login });

describe('an invitation', () => {
  test('goes by mail with its links, and the planner never sees the code', async () => {
    const login = 'dora+field@example.com';
    expect(await invite({ ...DORA, login })).not.toHaveProperty('toPassOn');
    const query =
      'welcome?server=https%3A%2F%2Flintel.example.com&organisation=north&login=dora%2Bfield%40example.com';
    expect(mailbox.unread[0].to).toBe(login);
    expect(mailbox.unread[0].text).toContain(
      `https://lintel.example.com/${query}`,
    );
    expect(mailbox.unread[0].text).toContain(`lintel://${query}`);
    expect(await team.redeem(login, await mailbox.nextCode())).toBe(200);
    expect(
      await team.trySignIn({
        organisation: 'north',
        login,
        password: NEW_PASSWORD,
      }),
    ).toBe(200);
  });

  test('is shown to the planner where no channel reaches, and no stranger can replace it', async () => {
    const code = await inviteDora();
    expect(
      JSON.stringify(
        team.server.parts.store.all('SELECT * FROM sign_in_codes'),
      ),
    ).not.toContain(code);
    await ask(DORA.login);
    expect(
      await team.redeem(DORA.login, `${code.slice(0, 4)} ${code.slice(4)}`),
    ).toBe(200);
  });
});

describe('a code', () => {
  test('works once, even when it is sent twice at the same moment', async () => {
    const code = await inviteDora();
    const outcomes = await Promise.all([
      team.redeem(DORA.login, code),
      team.redeem(DORA.login, code),
    ]);
    expect(outcomes.sort()).toEqual([200, 'wrong_code']);
  });

  test('is not used up by a password that is too short', async () => {
    const code = await inviteDora();
    expect(await team.redeem(DORA.login, code, 'short')).toBe('invalid_input');
    expect(await team.redeem(DORA.login, code)).toBe(200);
  });

  test('opens no other account', async () => {
    expect(await team.redeem(team.planners[0].login, await inviteDora())).toBe(
      'wrong_code',
    );
  });

  test.each([
    [4, 200],
    [5, 'wrong_code'],
    [10, 'rate_limited'],
  ])('after %i wrong guesses gets %s', async (guesses, outcome) => {
    const code = await inviteDora();
    for (let guess = 0; guess < guesses; guess++) {
      await team.redeem(DORA.login, '1234');
    }
    expect(await team.redeem(DORA.login, code)).toBe(outcome);
  });

  test('from a planner expires after 7 days', async () => {
    const code = await inviteDora();
    team.skip(7 * DAY);
    expect(await team.redeem(DORA.login, code)).toBe('wrong_code');
  });

  test.each([[['code']], [['deactivate', 'reactivate']], [['report-lost']]])(
    'ends with %j',
    async changes => {
      const { member, toPassOn } = await invite(DORA);
      for (const change of changes) {
        await team.change({ user: member }, change);
      }
      expect(await team.redeem(DORA.login, toPassOn.code)).toBe('wrong_code');
    },
  );
});

describe('a forgotten password', () => {
  test('works until its replacement is chosen, which signs every device out', async () => {
    const [anna] = team.agents;
    await ask(anna.login);
    const code = await mailbox.nextCode();
    const { refreshToken } = await team.server.signIn(anna);
    expect(await team.redeem(anna.login, code)).toBe(200);
    expect(await team.trySignIn(anna)).toBe('wrong_credentials');
    expect(await team.tryRefresh(refreshToken)).toBe('unauthenticated');
  });

  test('brings no code to a phone that was reported lost: the planner passes one on', async () => {
    const [anna, ben] = team.agents;
    await team.server.signIn(anna);
    await team.change(anna, 'report-lost');
    await ask(anna.login);
    const { toPassOn } = (await team.change(anna, 'code')).body;
    await team.change(ben, 'code');
    expect(mailbox.unread.map(({ to }) => to)).toEqual([ben.login]);
    expect(await team.redeem(anna.login, toPassOn.code)).toBe(200);
  });

  test('must be replaced within 30 minutes', async () => {
    const [{ login }] = team.agents;
    await ask(login);
    const code = await mailbox.nextCode();
    team.skip(30 * MINUTE);
    expect(await team.redeem(login, code)).toBe('wrong_code');
  });

  test('gets the same answers as an unknown login, and three messages an hour', async () => {
    for (const login of [team.agents[0].login, 'nobody@example.com']) {
      const statuses = [];
      for (let tries = 0; tries < 4; tries++) {
        statuses.push((await ask(login)).status);
      }
      expect(statuses).toEqual([202, 202, 202, 429]);
    }
    for (let read = 0; read < 3; read++) {
      await mailbox.nextCode();
    }
    expect(mailbox.unread).toEqual([]);
  });
});
