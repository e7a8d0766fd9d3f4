import { expectAccessible, startStage } from '../support/browser';
import { press } from '../support/browser/visit';
import { newCampaign } from '../support/samples';
import { runCampaign, submitVisit } from '../support/submitted';
import { signIn } from '../support/wire';

let stage;
let page;

beforeAll(async () => {
  stage = await startStage();
  const { planners, agents } = stage.organisation;
  const [office, anna, ben] = await Promise.all(
    [planners[1], ...agents].map(person => signIn(stage.server.url, person)),
  );
  await runCampaign(office, anna, ben);
  const campaign = newCampaign({ name: 'Autumn' });
  await office.must([campaign]);
  // Auckland's clocks went back on 5 April 2020: just before that day, its start, and its 25th hour.
  for (const submittedAt of [
    '2020-04-04T10:59:59Z',
    '2020-04-04T11:00:00Z',
    '2020-04-05T11:59:00Z',
  ]) {
    await submitVisit(office, anna, { campaign, visit: { submittedAt } });
  }
  page = await stage.open(planners[0], { timezone: 'Pacific/Auckland' });
});
afterAll(() => stage.stop());

const openCampaign = name => page.getByRole('button', { name }).click();

async function countBehind(name) {
  await press(page, name);
  const line = await page
    .getByRole('status')
    .filter({ hasText: /^\d+ (task|visit)s?$/ })
    .innerText();
  await page.goBack();
  return line;
}

test('each number in progress opens a list of that length', async () => {
  await openCampaign('Spring fibre');
  await page.getByText('Ölweg, Berlin').waitFor();
  await expectAccessible(page);
  for (const [name, line] of [
    ['Doors: 6', '6 tasks'],
    ['Waiting for the office: 1', '1 task'],
    ['No answer: 1', '1 task'],
    ['Ben Agent, Overdue: 1', '1 task'],
    ['Ölweg, Berlin, Done: 2', '2 tasks'],
    ['Interested: 2', '2 visits'],
    ['Ben Agent, Visits: 1', '1 visit'],
  ]) {
    expect([name, await countBehind(name)]).toEqual([name, line]);
  }
  await press(page, 'Back');
});

test('visits count on the planner’s own days, also when the clocks change', async () => {
  await openCampaign('Autumn');
  expect(await countBehind(/^Sat,? 4 Apr: 1$/)).toBe('1 visit');
  expect(await countBehind(/^Sun,? 5 Apr: 2$/)).toBe('2 visits');
  await press(page, 'Back');
});

test('an unnamed campaign can be previewed, and its refused save takes the planner to the first error', async () => {
  await page.getByText('2 campaigns').waitFor();
  await expectAccessible(page);
  await press(page, 'New campaign');
  await press(page, /^Fibre canvass/);
  await press(page, 'Preview');
  await page
    .getByRole('dialog')
    .getByText('Does the household own the home?')
    .waitFor();
  await expectAccessible(page);
  await press(page, 'Close');
  await press(page, 'Add question');
  await press(page, 'Save');
  await page.locator('[aria-label=Name]:focus').waitFor();
  expect(await page.getByText('Fill this in.').count()).toBe(2);
  await expectAccessible(page);
});
