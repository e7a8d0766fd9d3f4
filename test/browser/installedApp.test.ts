import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Router } from 'express';
import accounts from '../../dev/accounts.json';
import { serveWebApp } from '../../server/http/webApp';
import { expectAccessible, startStage } from '../support/browser';
import {
  assignDoor,
  button,
  field,
  startVisit,
} from '../support/browser/visit';
import { makeTempDir } from '../support/server';

const { WEB_ROOT } = process.env;
const built = file => readFileSync(join(WEB_ROOT, file), 'utf8');
const heading = (page, name) => page.getByRole('heading', { name });

let stage, agent, nextRelease;

beforeEach(async () => {
  nextRelease = Router();
  stage = await startStage({
    web: Router().use(nextRelease, serveWebApp(WEB_ROOT)),
  });
  [agent] = stage.organisation.agents;
  await assignDoor(stage, agent);
});

afterEach(() => stage.stop());

const answer = page => field(page, 'Current provider');

async function typeHalfAnAnswer(page) {
  await startVisit(page);
  await answer(page).pressSequentially('Kabelw');
}

it('opens with its draft after the browser was quit, with no server', async () => {
  const profile = makeTempDir();
  const before = await stage.open(agent, { profile });
  await typeHalfAnAnswer(before);
  const devTools = await before.context().newCDPSession(before);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: [],
  });
  await before.context().close();
  await stage.server.stop();

  const after = await stage.openSignedOut({ profile });
  await button(after, 'Continue visit at Eschenstraße 4').click();
  expect(await answer(after).inputValue()).toBe('Kabelw');
  await after.context().close();
  rmSync(profile, { recursive: true });
});

it('lets a second tab take over with the draft, and the first take it back', async () => {
  const first = await stage.open(agent);
  await typeHalfAnAnswer(first);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await heading(second, 'Lintel is open in another tab').waitFor();
  await expectAccessible(second);

  await button(second, 'Use Lintel here').click();
  await heading(first, 'Lintel has moved to another tab').waitFor();
  expect(await answer(second).inputValue()).toBe('Kabelw');
  await answer(second).fill('Kabelwerk');

  await button(first, 'Use Lintel here').click();
  expect(await answer(first).inputValue()).toBe('Kabelwerk');
});

it('offers a new release, and updates without losing the draft', async () => {
  const page = await stage.open(agent);
  await typeHalfAnAnswer(page);
  nextRelease
    .get('/index.html', (_request, response) =>
      response.send(
        built('index.html').replace('<body', '<body data-release="next"'),
      ),
    )
    .get('/service-worker.js', (_request, response) =>
      response
        .type('js')
        .send(
          built('service-worker.js').replace(/revision['"]?: ?['"]/g, '$&next'),
        ),
    );
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await button(page, 'Update').click();
  await page.locator('body[data-release=next]').waitFor();
  expect(await answer(page).inputValue()).toBe('Kabelw');
});

it('opens a new task from its notification', async () => {
  const profile = makeTempDir();
  const page = await stage.open(agent, {
    profile,
    permissions: ['notifications'],
  });
  await button(page, 'Start visit at Eschenstraße 4').waitFor();
  await assignDoor(stage, agent, { address: { number: '6' } });

  // Nothing can tap the system's notification, so the tap is sent to the service worker.
  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      let notification;
      while (!notification) {
        [notification] = await self.registration.getNotifications();
      }
      const tap = new NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(
        Object.assign(tap, { waitUntil: work => work.catch(() => {}) }),
      );
    });
  await heading(page, 'Eschenstraße 6').first().waitFor();
  expect(page.url()).toContain('/task/');
  await page.context().close();
  rmSync(profile, { recursive: true });
});

it("shows Sign-in within 700 kB, without SQLite, in the browser's language", async () => {
  const page = await stage.openSignedOut({ locale: 'de-AT' });
  await button(page, 'Anmelden').waitFor();
  const bytes = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
  });
  expect(await page.locator('html').getAttribute('lang')).toBe('de-AT');
  expect(page.workers()).toEqual([]);
  expect(bytes).toBeLessThan(700_000);
});

it('is built with nothing of the development tools', () => {
  const code = readdirSync(WEB_ROOT, { recursive: true })
    .filter(file => /\.(html|js)$/.test(file))
    .map(built)
    .join();
  const marks = [
    'Use Lintel here',
    ...accounts.flatMap(({ login, password }) => [login, password]),
    ...[
      'Dev tools',
      'airplaneMode',
      'sampleCamera',
      'failingUploads',
      'timedEvents',
    ],
  ];
  expect(marks.filter(mark => code.includes(mark))).toEqual([
    'Use Lintel here',
  ]);
});
