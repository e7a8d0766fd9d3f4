import type { BrowserContext } from 'playwright-core';

/** Chromium's own notes on refused requests and lost links, which the app is there to handle. */
const NETWORK_NOTE = /^(Failed to load resource|WebSocket connection to)/;

const faults: string[] = [];

export async function watchForFaults(context: BrowserContext) {
  context.on('weberror', failure => {
    const { stack, message } = failure.error();
    faults.push(stack || message);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) {
      faults.push(message.text());
    }
  });
  await context.addInitScript(`
    addEventListener('securitypolicyviolation', event =>
      console.error('Content policy:', event.violatedDirective, event.blockedURI, event.sourceFile),
    );`);
}

/** Page errors, console errors and breaches of the content policy since the last call. */
function takeFaults(): string[] {
  return faults.splice(0);
}

export function expectNoFaults() {
  const found = new Set(takeFaults());
  if (found.size > 0) {
    throw new Error(`The page reported:\n${[...found].join('\n\n')}`);
  }
}
