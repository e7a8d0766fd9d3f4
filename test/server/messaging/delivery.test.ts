import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { readCoreOptions } from '../../../server/settings';
import { codeIn } from '../../support/mailbox';
import { openTeam } from '../accounts/team';

const UNDELIVERABLE = { mail: 'gone@example.com', sms: '+4915228895456' };

const mails = [];
const texts = [];
const logged = [];
let team;

const mailServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    done(null, { user: `${username} ${password}` }),
  onRcptTo: ({ address }, _session, done) =>
    done(
      address === UNDELIVERABLE.mail
        ? new Error(`${address} is unknown`)
        : null,
    ),
  async onData(stream, { user, envelope }, done) {
    mails.push({
      user,
      to: envelope.rcptTo.map(({ address }) => address),
      source: await text(stream),
    });
    done();
  },
});

const gateway = createServer(async (request, response) => {
  const message = await json(request);
  texts.push({ ...message, authorization: request.headers.authorization });
  response.writeHead(message.to === UNDELIVERABLE.sms ? 503 : 202).end();
});

beforeAll(async () => {
  const [smtp, sms] = await Promise.all(
    [mailServer, gateway].map(async server => {
      const listener = server.listen(0, '127.0.0.1');
      await once(listener, 'listening');
      return listener.address().port;
    }),
  );
  const { messengers, publicUrl, log } = readCoreOptions(
    {
      PUBLIC_URL: 'https://lintel.example.com',
      SMTP_URL: `smtp://lintel:p%40ss@127.0.0.1:${smtp}`,
      MAIL_FROM: 'Lintel <lintel@example.com>',
      SMS_GATEWAY_URL: `http://127.0.0.1:${sms}/send`,
      SMS_GATEWAY_TOKEN: 'gateway-token',
    },
    { write: line => logged.push(line) },
  );
  team = await openTeam({ messengers, publicUrl, log });
});
afterAll(async () => {
  await team.server.stop();
  await Promise.all(
    [mailServer, gateway].map(
      server => new Promise(done => server.close(done)),
    ),
  );
});

const invite = login =>
  team.planner.expectOk('POST', '/team', {
    displayName: 'Dora',
    role: 'agent',
    login,
  });

test('a code for an e-mail address goes through the SMTP server', async () => {
  await invite('dora@example.com');
  expect(mails).toMatchObject([
    { user: 'lintel p@ss', to: ['dora@example.com'] },
  ]);
  const [head, body] = mails[0].source.split('\r\n\r\n');
  expect(head).toContain('From: Lintel <lintel@example.com>');
  expect(await team.redeem('dora@example.com', codeIn(body))).toBe(200);
});

test('a code for a mobile number goes to the gateway', async () => {
  await invite('+49 152 28817386');
  expect(texts).toMatchObject([
    { to: '+4915228817386', authorization: 'Bearer gateway-token' },
  ]);
  expect(await team.redeem('+4915228817386', codeIn(texts[0].text))).toBe(200);
});

test.each(Object.entries(UNDELIVERABLE))(
  'when %s fails the planner is shown the code, and the log names no recipient',
  async (channel, login) => {
    const { toPassOn } = await invite(login);
    expect(await team.redeem(login, toPassOn.code)).toBe(200);
    expect(logged.join()).toContain(`"channel":"${channel}"`);
    expect(logged.join()).not.toContain(login);
  },
);
