import { chromium, type BrowserContext, type Page } from 'playwright-core';
import type { LoginRequest } from '../../../domain/protocol';
import {
  startTestServer,
  type Person,
  type TestServerOptions,
} from '../server';
import { contextOptions, launchOptions, type PageOptions } from './chromium';
import { expectNoFaults, watchForFaults } from './faults';

interface DeviceOptions extends PageOptions {
  /** A folder that keeps the browser's storage, so that it can be quit and started again. */
  profile?: string;
}

/** Each page that it opens is another device, with storage of its own. */
export async function startBrowser(trustedCertificate?: string) {
  const launch = launchOptions(trustedCertificate);
  const browser = await chromium.launch(launch);
  const contexts: BrowserContext[] = [];

  async function visit(url: string, { profile, ...page }: DeviceOptions = {}) {
    const options = contextOptions({ baseURL: url, ...page });
    const context = await (profile
      ? chromium.launchPersistentContext(profile, { ...launch, ...options })
      : browser.newContext(options));
    contexts.push(context);
    await watchForFaults(context);
    const tab = await context.newPage();
    await tab.goto(url);
    return tab;
  }

  async function stop() {
    await Promise.all(contexts.map(context => context.close()));
    await browser.close();
    expectNoFaults();
  }

  return { visit, stop };
}

/** In any language. It resolves once the app is installed, so that the page can go offline. */
export async function signInOn(page: Page, person: LoginRequest) {
  const fields = page.locator('input:visible');
  const password = page.locator('input[type=password]:visible');
  await password.fill(person.password);
  await fields.nth(0).fill(person.organisation);
  await fields.nth(1).fill(person.login);
  await password.press('Enter');
  await password.waitFor({ state: 'detached' });
  await untilInstalled(page);
}

export async function untilInstalled(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** The real server with the built app and one organisation, and Chromium. */
export async function startStage(options: TestServerOptions = {}) {
  const browser = await startBrowser();
  const server = await startTestServer({
    webRoot: process.env.WEB_ROOT ?? 'dist/web',
    ...options,
  });
  const organisation = await server.addOrganisation();

  const openSignedOut = (device?: DeviceOptions) =>
    browser.visit(server.url, device);

  /** By default an agent holds a phone, and a planner sits at a desk. */
  async function open(person: Person, device?: DeviceOptions) {
    const size = person.user.role === 'agent' ? 'phone' : 'desk';
    const page = await openSignedOut({ size, ...device });
    await signInOn(page, person);
    return page;
  }

  const stop = () => browser.stop().finally(server.stop);

  return { server, organisation, open, openSignedOut, stop };
}
