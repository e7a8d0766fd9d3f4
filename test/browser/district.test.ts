import { text } from 'node:stream/consumers';
import { expectAccessible, pickFile, startStage } from '../support/browser';
import {
  districtFile,
  planHandOut,
  previewFile,
  saveHandOut,
  saveImport,
} from '../support/browser/district';
import { countTaps } from '../support/browser/taps';
import { press } from '../support/browser/visit';
import { intent, newCampaign, today } from '../support/samples';
import { signIn } from '../support/wire';

const DOORS = 600;

let stage, page, office, agents;

beforeAll(async () => {
  stage = await startStage();
  const [planner] = stage.organisation.planners;
  agents = [...stage.organisation.agents];
  while (agents.length < 20) {
    const name = `Agent ${agents.length + 1}`;
    agents.push(
      await stage.server.addPerson(planner.organisation, 'agent', name),
    );
  }
  office = await signIn(stage.server.url, planner);
  await office.must([newCampaign()]);
  page = await stage.open(planner);
});

afterAll(() => stage.stop());

async function tasksOf(person) {
  const client = await signIn(stage.server.url, person);
  return (await client.pull()).changes.tasks ?? [];
}

test('a district goes from its file to twenty agents in nine clicks', async () => {
  const clicks = await countTaps(page);
  await previewFile(page, districtFile(DOORS));
  await expectAccessible(page);
  await saveImport(page);
  await planHandOut(page);
  await expectAccessible(page);
  await saveHandOut(page);

  expect(await clicks()).toBe(9);
  for (const agent of agents) {
    expect(await tasksOf(agent)).toHaveLength(DOORS / 20);
  }
  await press(page, 'Done');
});

test('a sick agent’s day goes to a colleague in six clicks', async () => {
  const [anna, ben] = agents;
  const [earlier, ...due] = await tasksOf(anna);
  await office.must([
    intent('task/save', {
      id: earlier.id,
      dueDate: '2020-01-01',
      priority: 'Low',
    }),
    ...due.map(({ id }) => intent('task/save', { id, dueDate: today() })),
  ]);
  await page.getByRole('tab', { name: 'Campaigns' }).click();

  const clicks = await countTaps(page);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page
    .getByRole('combobox', { name: 'Agent' })
    .selectOption({ label: 'Anna Agent' });
  await page.getByText('1 Jan 2020').waitFor();
  await press(page, 'Hand over today’s tasks');
  await page.getByRole('radio', { name: 'Ben Agent' }).click();
  await expectAccessible(page);
  await press(page, 'Reassign 29 tasks');

  expect(await clicks()).toBe(6);
  await page.getByText('29 tasks changed').waitFor();
  await page.getByRole('button', { name: /: 0 pending/ }).waitFor();
  expect(await tasksOf(anna)).toMatchObject([{ id: earlier.id }]);
  expect(await tasksOf(ben)).toHaveLength(59);
});

test('a bulk change asks before a reload while it is saved, and survives one on its way', async () => {
  await page
    .getByRole('combobox', { name: 'Agent' })
    .selectOption({ label: 'All' });
  await press(page, `Select all ${DOORS}`);
  await expectAccessible(page);
  await press(page, 'Set priority');
  await page.getByRole('radio', { name: 'High' }).click();
  const isUnderWay = new Promise(resolve =>
    page.context().route('**/sync/push', resolve, { times: 1 }),
  );
  await page.evaluate(`new MutationObserver(() => {
    if (document.querySelector('[role=dialog] [role=progressbar]')) {
      window.wouldAsk ||= !dispatchEvent(new Event('beforeunload', { cancelable: true }));
    }
  }).observe(document, { subtree: true, childList: true, attributes: true })`);
  await press(page, `Change ${DOORS} tasks`);
  await isUnderWay;
  await page.getByText(`${DOORS} tasks changed`).waitFor();
  expect(await page.evaluate('window.wouldAsk')).toBe(true);

  await page.reload();
  await page.getByRole('button', { name: /: 0 pending/ }).waitFor();
  const tasks = await tasksOf(stage.organisation.planners[0]);
  expect(tasks.filter(({ priority }) => priority === 'High')).toHaveLength(
    DOORS,
  );
});

test('a second import adds nothing, and its bad rows come back as a file to mend', async () => {
  const badRow = '\n=1+1,,,12623,Berlin,,';
  await previewFile(
    page,
    Buffer.concat([districtFile(DOORS), Buffer.from(badRow)]),
  );

  expect(await page.getByRole('main').innerText()).toMatch(
    /0\sNew addresses\s0\sNew customers\s600\sAddresses already there\s200\sCustomers already there.*Line 602: Number is missing/s,
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Save as CSV'),
  ]);
  expect(await text(await download.createReadStream())).toContain(
    `Number is missing.,"'=1+1",,,12623,Berlin`,
  );
});

test('a planner picks the columns whose headings Lintel does not know', async () => {
  await pickFile(page, 'Other file', {
    name: 'gebiet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Straße;number;PLZ;city\nÖlweg;3;01067;Dresden'),
  });
  for (const [name, label] of [
    ['Street', 'Straße · Ölweg'],
    ['Postcode', 'PLZ · 01067'],
  ]) {
    await page.getByRole('combobox', { name }).selectOption({ label });
  }
  await saveImport(page);

  await office.pull();
  expect([...office.view.addresses.values()]).toContainEqual(
    expect.objectContaining({ street: 'Ölweg', postcode: '01067' }),
  );
});
