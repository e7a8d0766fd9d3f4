/** Counts the taps and clicks from now on. A drop-down takes two, and so does a file picker. */
export async function countTaps(page) {
  await page.evaluate(`
    if (window.taps === undefined) {
      addEventListener('pointerdown', () => (window.taps += 1), true);
      addEventListener('change', ({ target }) => (window.taps += 2 * target.matches('select')), true);
    }
    window.taps = 0;`);
  let filesChosen = 0;
  page.on('filechooser', () => (filesChosen += 1));
  return async () => (await page.evaluate('window.taps')) + 2 * filesChosen;
}
