import { startStage } from '../support/browser';
import {
  assignDoor,
  button,
  choose,
  DOOR,
  press,
} from '../support/browser/visit';

let stage, page;
beforeAll(async () => {
  stage = await startStage();
  await assignDoor(stage, stage.organisation.agents[0]);
});
beforeEach(async () => {
  page = await stage.open(stage.organisation.agents[0]);
});
afterAll(() => stage.stop());

test('a new language reaches the screens that were covered when it was chosen', async () => {
  await page.getByRole('tab', { name: 'Follow-ups' }).click();
  await press(page, 'Account');
  await choose(page, 'Deutsch');
  await page.getByRole('radio', { name: 'Deutsch', checked: true }).waitFor();
  await press(page, 'Zurück');
  await page.getByRole('tab', { name: 'Meine Aufträge' }).click();

  await page.getByRole('heading', { name: 'Heute' }).waitFor();
  expect(await page.locator('html').getAttribute('lang')).toBe('de');
});

test('a press leaves no selection in the screen that it covers, and plain text can still be selected', async () => {
  await page.getByRole('heading', { name: 'Today' }).dblclick();
  await page.getByText(DOOR, { exact: true }).click();
  const title = page.getByRole('heading', { name: DOOR });
  await title.waitFor();
  expect(await page.evaluate('getSelection().type')).toBe('None');

  await title.dblclick({ position: { x: 10, y: 10 } });
  expect(await page.evaluate('String(getSelection())')).toBe('Eschenstraße');
});

test('the briefest tap on "Start visit" shows until the wizard covers it, and no longer', async () => {
  const start = button(page, `Start visit at ${DOOR}`);
  const groundOf = element => getComputedStyle(element).backgroundColor;
  const atRest = await start.evaluate(groundOf);
  const justTapped = await start.evaluate(element => {
    element.click();
    return Promise.resolve().then(
      () => getComputedStyle(element).backgroundColor,
    );
  });
  expect(justTapped).not.toBe(atRest);

  await button(page, 'Confirm address').waitFor();
  await page.goBack();
  const resume = page.getByRole('button', { name: /^Continue/ });
  expect(await resume.evaluate(groundOf)).toBe(atRest);
});
