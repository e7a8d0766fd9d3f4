import { randomUUID } from 'node:crypto';
import {
  expectAccessible,
  startBrowser,
  untilInstalled,
} from '../support/browser';
import {
  button,
  completeVisit,
  field,
  pictureSize,
  press,
} from '../support/browser/visit';
import { installServer, lastLineOf } from '../support/builtServer';
import { newDoor } from '../support/samples';

const PLANNER = {
  organisation: 'glasnetz',
  login: 'petra@example.com',
  password: 'a long password',
};

let installed, server, browser, planner, agent;

beforeAll(async () => {
  installed = installServer(process.env.WEB_ROOT);
  server = await installed.start();
  browser = await startBrowser(installed.cert);
});

afterAll(() => browser.stop().finally(installed.remove));

async function choosePassword(page, code) {
  await field(page, 'Code').fill(code);
  await page.getByLabel('New password').fill(PLANNER.password);
  await press(page, 'Save and sign in');
}

/** From the planner's page, since only the browser trusts the certificate. */
function callApi(path, { token, body }) {
  const init = {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
    },
    body: JSON.stringify(body),
  };
  return planner.evaluate(
    request => fetch(...request).then(response => response.json()),
    [path, init],
  );
}

test('the operator’s code lets the first planner into an empty server, over HTTPS', async () => {
  const { stdout } = await installed.admin([
    'create-org',
    `--org=${PLANNER.organisation}`,
    '--name=Petra Planner',
    `--login=${PLANNER.login}`,
  ]);
  planner = await browser.visit(server.url, { size: 'desk' });
  await field(planner, 'Organisation').fill(PLANNER.organisation);
  await field(planner, 'Login').fill(PLANNER.login);
  await expectAccessible(planner);
  await press(planner, 'New here, or forgot your password?');
  await choosePassword(planner, lastLineOf(stdout));

  await planner.getByRole('tab', { name: 'Agents' }).click();
  await planner.getByText('No agents yet').waitFor();
  expect(planner.url()).toBe(`https://127.0.0.1:${server.port}/agents`);
});

test('an invitation’s link and code let an agent in', async () => {
  await press(planner, 'Invite');
  await field(planner, 'Name').fill('Anna Agent');
  await field(planner, 'E-mail or mobile number').fill('+49 171 3920001');
  await press(planner, 'Send invitation');
  const code = await planner.getByText(/^\d{4} \d{4}$/).innerText();
  await expectAccessible(planner);

  agent = await browser.visit(
    await planner.getByText(/^https:.*login=/).innerText(),
  );
  expect(await field(agent, 'Login').inputValue()).toBe('+491713920001');
  await expectAccessible(agent);
  await choosePassword(agent, code);
  await agent.getByText('No tasks assigned').waitFor();
  await untilInstalled(agent);
  await press(planner, 'Done');
});

test('the agent’s first task arrives by itself, and its visit is accepted', async () => {
  const { accessToken: token } = await callApi('/auth/login', {
    body: PLANNER,
  });
  const { members } = await callApi('/team', { token });
  const door = newDoor(members.find(({ role }) => role === 'agent').id);
  const sentAt = new Date().toISOString();
  const operations = door.intents.map(intent => ({
    ...intent,
    id: randomUUID(),
    updatedAt: sentAt,
  }));
  await callApi('/sync/push', { token, body: { sentAt, operations } });

  await completeVisit(agent);

  await expectAccessible(planner);
  await planner.getByRole('tab', { name: 'Review' }).click();
  expect((await pictureSize(planner, 'Signature'))[0]).toBeGreaterThan(200);
  await press(planner, 'Accept');
  await button(agent, /^Eschenstraße 4/)
    .getByText('Accepted')
    .waitFor();
});

test('a phone that is reported lost locks at once', async () => {
  await planner.getByRole('tab', { name: 'Agents' }).click();
  await press(planner, /^Anna Agent/);
  await button(planner, 'Sign out a lost phone').waitFor();
  await expectAccessible(planner);
  await press(planner, 'Sign out a lost phone');
  await press(planner, 'Sign out devices');

  await agent.getByText(/^This device was reported lost/).waitFor();
});

test('signing out leaves no file, database or token in the browser', async () => {
  await press(planner, 'Back');
  await press(planner, 'Account');
  await button(planner, 'Sign out').waitFor();
  await expectAccessible(planner);
  await press(planner, 'Sign out');
  await button(planner, 'Sign in').waitFor();

  const left = await planner.evaluate(async () => {
    const files = [];
    const entries = [await navigator.storage.getDirectory()];
    while (entries.length > 0) {
      const entry = entries.pop();
      if (entry.kind === 'file') {
        files.push(entry.name);
      } else {
        entries.push(...(await Array.fromAsync(entry.values())));
      }
    }
    return { files, settings: Object.keys(localStorage) };
  });
  expect(left).toEqual({ files: [], settings: ['session'] });
});
