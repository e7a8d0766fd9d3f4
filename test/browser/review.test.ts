import { expectAccessible, startStage } from '../support/browser';
import { field, press } from '../support/browser/visit';
import { submitVisit } from '../support/submitted';
import { signIn } from '../support/wire';

let stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

test('a planner works through the queue by keyboard, and never accepts a visit unseen', async () => {
  const { planners, agents } = stage.organisation;
  const office = await signIn(stage.server.url, planners[1]);
  const agent = await signIn(stage.server.url, agents[0]);
  const submit = (number, visit?) =>
    submitVisit(office, agent, { address: { number }, visit });
  for (const number of ['1', '2', '3', '4', '5']) {
    await submit(number);
  }
  const page = await stage.open(planners[0]);
  const untilOpen = number =>
    page.getByRole('heading', { name: `Eschenstraße ${number}` }).waitFor();
  async function keyTo(key, number) {
    await page.keyboard.press(key);
    await untilOpen(number);
  }

  await page.getByRole('tab', { name: 'Review' }).click();
  await untilOpen(1);
  await expectAccessible(page);
  await submit('9', { submittedAt: '2020-01-01T10:00:00Z' });
  await page.getByText('2 of 6', { exact: true }).waitFor();

  await keyTo('j', 2);
  await keyTo('j', 3);
  await keyTo('k', 2);
  await page.reload();
  await untilOpen(2);
  await keyTo('a', 3);
  await page.keyboard.press('r');
  await field(page, 'Comment').pressSequentially('a dark jar');
  expect(await field(page, 'Comment').inputValue()).toBe('a dark jar');
  await press(page, 'Return visit');
  await untilOpen(4);
  await page
    .getByRole('button', { name: 'Accept', exact: true })
    .dblclick({ delay: 80 });
  await untilOpen(5);

  await page.getByRole('radio', { name: 'Accepted' }).click();
  await page.getByText('2 visits').waitFor();
  const rows = await page
    .getByRole('button', { name: /^Eschenstraße/ })
    .allInnerTexts();
  expect(rows.map(text => /straße (\d)/.exec(text)[1])).toEqual(['4', '2']);
});
