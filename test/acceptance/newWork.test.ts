import { expectAccessible, startStage } from '../support/browser';
import { createCanvassCampaign } from '../support/browser/campaign';
import { field, press } from '../support/browser/visit';

let stage, planner;

beforeAll(async () => {
  stage = await startStage();
  planner = await stage.open(stage.organisation.planners[0]);
});

afterAll(() => stage.stop());

const openTab = name => planner.getByRole('tab', { name }).click();

test.each([
  ['Campaigns', 'No campaigns yet'],
  ['Tasks', 'No tasks yet'],
  ['Review', 'Nothing to review'],
])('a new organisation has an empty state in %s', async (tab, words) => {
  await openTab(tab);
  await planner.getByText(words).waitFor();
  await expectAccessible(planner);
});

test('a task that the planner creates appears under the agent’s Today', async () => {
  const agent = await stage.open(stage.organisation.agents[0]);
  await agent.getByText('No tasks assigned').waitFor();

  await createCanvassCampaign(planner);
  await openTab('Tasks');
  await press(planner, 'New task');
  await press(planner, 'New address');
  await press(planner, 'Add customer');
  for (const [name, text] of Object.entries({
    Street: 'Eschenstraße',
    Number: '4',
    Postcode: '12621',
    City: 'Berlin',
    'Customer name': 'Household Müller',
  })) {
    await field(planner, name).fill(text);
  }
  await expectAccessible(planner);
  await press(planner, 'Save address');
  await planner.getByRole('combobox', { name: 'Customer' }).waitFor();
  await planner
    .getByRole('combobox', { name: 'Agent' })
    .selectOption({ label: 'Anna Agent' });
  await expectAccessible(planner);
  await press(planner, 'Save task');

  const row = agent.getByRole('button', { name: /^Eschenstraße 4/ });
  expect(await row.innerText()).toMatch(
    /Household Müller.*Spring fibre.*Assigned/s,
  );
  const groups = agent.getByRole('heading', { level: 2 });
  expect(await groups.allInnerTexts()).toEqual([
    expect.stringMatching(/^Today/),
  ]);
});
