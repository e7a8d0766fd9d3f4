import { expectAccessible, pickFile, startStage } from '../support/browser';
import {
  assignDoor,
  button,
  choose,
  field,
  nextTo,
  press,
  startVisit,
  untilStep,
} from '../support/browser/visit';
import { PDF } from '../support/samples';

// One visit, step by step: each test goes on from where the last one stopped.
let stage, door, agent;

beforeAll(async () => {
  stage = await startStage();
  const [anna] = stage.organisation.agents;
  door = await assignDoor(stage, anna);
  agent = await stage.open(anna, { permissions: [] });
  await startVisit(agent);
  await choose(agent, 'Yes');
  await field(agent, 'Current provider').fill('Kabel Nord');
  await nextTo(agent, 'Consent');
});

afterAll(() => stage.stop());

test('check 5: an unticked mandatory consent closes every way to the signature', async () => {
  await agent.getByText('Tick each required consent to go on.').waitFor();
  for (const name of ['Next', 'Step 7: Signature', 'Step 8: Review']) {
    expect(await button(agent, name).isDisabled()).toBe(true);
  }
  await expectAccessible(agent);

  await agent.getByRole('checkbox').check();
  await nextTo(agent, 'Attachments');
});

test('check 9: with the camera refused, Photo points to the settings and a PDF can still be attached', async () => {
  await press(agent, 'Photo');
  await agent.getByText(/Lintel needs the camera.*settings/).waitFor();

  const file = { name: 'plan.pdf', mimeType: 'application/pdf', buffer: PDF };
  await pickFile(agent, /^File$/, file);
  await button(agent, 'Open plan.pdf').waitFor();
  await agent.getByText('1 of 20').waitFor();
  await expectAccessible(agent);
});

test('check 6: "Interested" without a tier blocks Submit, with a message on the tier field', async () => {
  await nextTo(agent, 'Outcome');
  await choose(agent, 'Interested');
  const focusedMessage = agent
    .locator(':focus')
    .filter({ has: agent.getByRole('radiogroup', { name: 'Service tier' }) })
    .getByRole('alert');

  await press(agent, 'Next');
  expect(await focusedMessage.innerText()).toMatch('needs a service tier');
  await expectAccessible(agent);

  await press(agent, 'Step 8: Review');
  expect(await button(agent, 'Submit').isDisabled()).toBe(true);
  await expectAccessible(agent);

  await agent.getByRole('button', { name: /^Service tier/ }).click();
  await untilStep(agent, 'Outcome');
  await focusedMessage.waitFor();
});

test('check 8: a task cancelled while the agent is offline mid-draft leaves the draft read-only', async () => {
  await agent.context().setOffline(true);
  const planner = await stage.open(stage.organisation.planners[0]);
  await planner.goto(`/tasks/${door.taskId}`);
  await planner.getByText('Visit started').waitFor();
  await expectAccessible(planner);
  await press(planner, 'Cancel task');
  await press(planner.getByRole('dialog'), 'Cancel task');
  await field(agent, 'Notes').fill('Written offline');

  await agent.context().setOffline(false);

  await agent.getByText('Cancelled by office').waitFor();
  await agent.getByText('Kabel Nord').waitFor();
  await agent.getByText('Written offline').waitFor();
  const controls = agent
    .getByRole('textbox')
    .or(agent.getByRole('radio'))
    .or(agent.getByRole('button', { name: /Next|Submit|Step/ }));
  expect(await controls.count()).toBe(0);
  await expectAccessible(agent);
});
