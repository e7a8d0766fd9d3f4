import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather its results.
    .setLegacyMode()
    // Describing every element that passes would double the time.
    .options({ resultTypes: ['violations'] })
    .analyze();
  if (violations.length > 0) {
    const lines = violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
    throw new Error(`Not accessible:\n${lines.join('\n\n')}`);
  }
}

/** One wavy stroke across the pad. */
export async function drawSignature(page: Page) {
  const pad = page.locator('canvas:visible');
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  const moveTo = (across: number, down: number) =>
    page.mouse.move(x + width * across, y + height * down);
  await moveTo(0.1, 0.5);
  await page.mouse.down();
  for (let step = 1; step <= 12; step++) {
    await moveTo(0.1 + step / 15, 0.5 + Math.sin(step * 2) / 4);
  }
  await page.mouse.up();
}

/** Answers the file picker that pressing the named button opens. */
export async function pickFile(
  page: Page,
  button: string | RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles(file);
}
