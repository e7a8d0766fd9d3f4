import { rmSync } from 'node:fs';
import { signInOn, startStage } from '../support/browser';
import {
  answerAndConsent,
  assignDoor,
  button,
  DOOR,
  field,
  pictureSize,
  press,
  signAndSubmit,
  startVisit,
  takePhotos,
  untilStep,
} from '../support/browser/visit';
import { makeTempDir } from '../support/server';

/** One story: each test goes on with the browser profile that the one before it left. */
let stage, profile, agent, office, page;

beforeAll(async () => {
  stage = await startStage({ pageLength: 1 });
  profile = makeTempDir();
  [agent] = stage.organisation.agents;
  ({ office } = await assignDoor(stage, agent));
  page = await stage.openSignedOut({ profile });
});

afterAll(async () => {
  await stage.stop();
  rmSync(profile, { recursive: true });
});

/** Resolves when the page makes such a request, which then gets no answer. */
const stall = (isWanted: (url: URL) => boolean) =>
  new Promise<any>(resolve => page.context().route(isWanted, resolve));

async function killAndReopen() {
  const devTools = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const closed = new Promise(resolve => page.context().once('close', resolve));
  // Playwright starts each browser as a process group of its own.
  process.kill(
    -processInfo.find(({ type }) => type === 'browser').id,
    'SIGKILL',
  );
  await closed;

  page = await stage.openSignedOut({ profile });
  // Chromium writes its local storage seconds late, so a kill can take a new sign-in with it.
  const password = page.locator('input[type=password]');
  await password.or(page.getByText(DOOR)).first().waitFor();
  if (await password.isVisible()) {
    await signInOn(page, agent);
  }
}

test('a browser killed during its first sync ends up with the whole list', async () => {
  const cursors = new Set();
  const laterPage = stall(
    ({ pathname, searchParams }) =>
      pathname === '/sync/pull' &&
      cursors.add(searchParams.get('since')).size > 3,
  );
  await signInOn(page, agent);
  await laterPage;
  expect(await page.getByText(DOOR).count()).toBe(0);

  await killAndReopen();
  await button(page, `Start visit at ${DOOR}`).waitFor();
});

test('a browser killed during a draft reopens it on its step, with its photo', async () => {
  await startVisit(page);
  await field(page, 'Current provider').fill('Kabelwerk');
  await answerAndConsent(page);
  await takePhotos(page, 1);
  await pictureSize(page, 'Photo 1');

  await killAndReopen();
  await press(page, `Continue visit at ${DOOR}`);
  await untilStep(page, 'Attachments');
  expect(await button(page, 'Open Photo 1').count()).toBe(1);
});

test('a browser killed while it sends a visit delivers it once, with its files', async () => {
  const push = stall(({ pathname }) => pathname === '/sync/push');
  await signAndSubmit(page);
  await (await push).fetch();

  await killAndReopen();
  const files = () =>
    [...office.view.visits.values()].flatMap(({ media }) => media);
  while (files().filter(({ remoteKey }) => remoteKey).length < 2) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await office.pull();
  }
  expect([...office.view.visits.values()]).toMatchObject([
    { answers: { provider: 'Kabelwerk' } },
  ]);
  expect(await button(page, `Continue visit at ${DOOR}`).count()).toBe(0);
});
