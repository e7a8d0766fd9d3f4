/** `npm run screenshots` retakes the pictures in docs/screenshots, on the sample organisation. */
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import type { Page } from 'playwright-core';
import { ACCOUNTS } from '../dev/sample/accounts';
import { seedSamples } from '../dev/sample/seedSamples';
import { runProgram } from '../server/runProgram';
import { drawSignature, signInOn, startBrowser } from '../test/support/browser';
import buildWebApp from '../test/support/browser/buildWebApp';
import {
  districtFile,
  planHandOut,
  previewFile,
  saveImport,
} from '../test/support/browser/district';
import { choose, nextTo, press } from '../test/support/browser/visit';
import { makeTempDir, startTestServer } from '../test/support/server';

const ROOT = join(__dirname, '..');
const SETTLING_MS = 1200;

async function shoot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_MS);
  await page.screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
}

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();
const pressFirst = (page: Page, name: RegExp) =>
  page.getByRole('button', { name }).first().click();

async function shootAgent(page: Page) {
  await openTab(page, 'Follow-ups');
  await shoot(page, 'follow-ups');
  await openTab(page, 'My Tasks');
  await shoot(page, 'my-tasks');
  await page.context().setOffline(true);

  await pressFirst(page, /Fibre for Mahlsdorf/);
  await shoot(page, 'task-detail');
  await press(page, 'No visit…');
  await shoot(page, 'door-attempt');
  await page.keyboard.press('Escape');

  await press(page, 'Start visit');
  await press(page, 'Confirm address');
  await page.getByRole('combobox').selectOption('Cable');
  await choose(page, 'Yes');
  await shoot(page, 'wizard-questions');
  await nextTo(page, 'Consent');
  await page.getByRole('checkbox').first().check();
  await shoot(page, 'wizard-consent');
  await nextTo(page, 'Attachments', 'Outcome');
  await choose(page, 'Interested');
  await choose(page, 'Fibre 300');
  await nextTo(page, 'Follow-up', 'Signature');
  await drawSignature(page);
  await shoot(page, 'wizard-signature');
  await nextTo(page, 'Review');
  await press(page, 'Submit');
  await pressFirst(page, /^Sync status/);
  await page.getByText('Visit submitted').waitFor({ state: 'hidden' });
  await shoot(page, 'sync-status');
}

async function shootPlanner(page: Page) {
  await pressFirst(page, /^Fibre for Mahlsdorf/);
  await shoot(page, 'progress');
  await pressFirst(page, /^Edit/);
  await shoot(page, 'campaign-editor');
  await page.goto('/review');
  await shoot(page, 'review');
  await openTab(page, 'Agents');
  await shoot(page, 'agents');
  await openTab(page, 'Tasks');
  await shoot(page, 'work-list');

  await previewFile(
    page,
    Buffer.concat([
      districtFile(900),
      Buffer.from('\nAm Rosenhag,,,12623,Berlin'),
    ]),
  );
  await shoot(page, 'import');
  await saveImport(page);
  await planHandOut(page);
  await page
    .getByRole('combobox', { name: 'Campaign' })
    .selectOption({ label: 'Fibre for Mahlsdorf' });
  await page
    .getByRole('heading', { name: 'Plan' })
    .evaluate(heading => heading.scrollIntoView());
  await shoot(page, 'hand-out');
}

runProgram(async () => {
  buildWebApp(undefined, { rootDir: ROOT });
  const dataDir = makeTempDir();
  await seedSamples({ dataDir, log: pino({ level: 'error' }) });
  const server = await startTestServer({
    dataDir,
    webRoot: process.env.WEB_ROOT,
  });
  const browser = await startBrowser();
  try {
    const [planner, agent] = ACCOUNTS;
    const desk = await browser.visit(server.url, { size: 'desk' });
    const phone = await browser.visit(server.url, { deviceScaleFactor: 2 });
    await signInOn(phone, agent);
    await shootAgent(phone);
    await signInOn(desk, planner);
    await shootPlanner(desk);
  } finally {
    await browser.stop().finally(server.stop);
    rmSync(dataDir, { recursive: true });
  }
});
