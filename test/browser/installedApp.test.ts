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
const heading = (tab, name) => tab.getByRole('heading', { name });
const answer = tab => field(tab, 'Current provider');

const profile = makeTempDir();
const nextRelease = Router();
let stage, agent, page, secondTab;

beforeAll(async () => {
  stage = await startStage({
    web: Router().use(nextRelease, serveWebApp(WEB_ROOT)),
  });
  [agent] = stage.organisation.agents;
  await assignDoor(stage, agent);
  page = await stage.open(agent, { profile, permissions: ['notifications'] });
});

afterAll(async () => {
  await stage.stop();
  rmSync(profile, { recursive: true });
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

it("shows Sign-in within 700 kB, without SQLite, in the browser's language", async () => {
  const visitor = await stage.openSignedOut({ locale: 'de-AT' });
  await button(visitor, 'Anmelden').waitFor();
  const bytes = await visitor.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
  });
  expect(await visitor.locator('html').getAttribute('lang')).toBe('de-AT');
  expect(visitor.workers()).toEqual([]);
  expect(bytes).toBeLessThan(700_000);
});

it('opens a new task from its notification', async () => {
  await button(page, 'Start visit at Eschenstraße 4').waitFor();
  // Chromium drops a notification that is listed while it is still being shown.
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const show = registration.showNotification.bind(registration);
    registration.showNotification = (...notice) =>
      show(...notice).then(() => (window.hasNotified = true));
  });
  await assignDoor(stage, agent, { address: { number: '6' } });
  await page.waitForFunction(() => window.hasNotified);

  // Nothing can tap the system's notification, so the tap is sent to the service worker.
  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const tap = new NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(
        Object.assign(tap, { waitUntil: work => work.catch(() => {}) }),
      );
    });
  await heading(page, 'Eschenstraße 6').first().waitFor();
  expect(page.url()).toContain('/tasks/');
  await button(page, 'Back').click();
});

it('lets a second tab take over with the draft, and the first take it back', async () => {
  await startVisit(page);
  await answer(page).pressSequentially('Kabelw');
  secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await heading(secondTab, 'Lintel is open in another tab').waitFor();
  await expectAccessible(secondTab);

  await button(secondTab, 'Use Lintel here').click();
  await heading(page, 'Lintel has moved to another tab').waitFor();
  expect(await answer(secondTab).inputValue()).toBe('Kabelw');
  await answer(secondTab).fill('Kabelwerk');

  await button(page, 'Use Lintel here').click();
  expect(await answer(page).inputValue()).toBe('Kabelwerk');
});

it('offers a new release, and updates every tab without losing the draft', async () => {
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
  expect(await answer(page).inputValue()).toBe('Kabelwerk');

  await button(secondTab, 'Use Lintel here').click();
  await secondTab.locator('body[data-release=next]').waitFor();
  expect(await answer(secondTab).inputValue()).toBe('Kabelwerk');
});

it('can be installed, and opens with its draft and no server after the browser was quit', async () => {
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: [],
  });
  await page.context().close();
  await stage.server.stop();

  page = await stage.openSignedOut({ profile });
  await button(page, 'Continue visit at Eschenstraße 4').click();
  expect(await answer(page).inputValue()).toBe('Kabelwerk');
});
