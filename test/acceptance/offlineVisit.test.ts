import { expectAccessible, startStage } from '../support/browser';
import {
  assignDoor,
  completeVisit,
  pictureSize,
  press,
} from '../support/browser/visit';

let stage, agent;

beforeAll(async () => {
  stage = await startStage();
  const [anna] = stage.organisation.agents;
  await assignDoor(stage, anna);
  agent = await stage.open(anna);
});

afterAll(() => stage.stop());

test('check 3: a visit made offline shows as submitted, with its work pending', async () => {
  const row = agent.getByRole('button', { name: /^Eschenstraße 4/ });
  await row.waitFor();
  await agent.context().setOffline(true);

  await completeVisit(agent, { photos: 2, followUp: ['Revisit', 'Tomorrow'] });

  await row.getByText('Submitted').waitFor();
  // The start, the visit, two photos and the signature.
  await agent.getByText('5 pending').waitFor();
});

test('check 4: on reconnect it reaches Review, with photos and signature', async () => {
  await agent.context().setOffline(false);
  await agent.getByText('0 pending').waitFor();

  const planner = await stage.open(stage.organisation.planners[0]);
  await planner.getByRole('tab', { name: 'Review' }).click();
  await planner.getByRole('button', { name: /^Eschenstraße 4/ }).click();
  for (const name of ['Photo 1', 'Photo 2']) {
    expect(Math.max(...(await pictureSize(planner, name)))).toBe(1600);
  }
  expect((await pictureSize(planner, 'Signature'))[0]).toBeGreaterThan(200);

  await press(planner, 'Open Photo 1');
  expect(await pictureSize(planner.getByRole('dialog'), 'Photo 1')).toContain(
    1600,
  );
  await expectAccessible(planner);
});

test('check 11: its follow-up, due tomorrow, converts to an Assigned task', async () => {
  await agent.context().setOffline(true);
  await agent.getByRole('tab', { name: 'Follow-ups' }).click();
  await agent.getByText('Due: Tomorrow').waitFor();
  await expectAccessible(agent);
  await press(agent, 'Convert to task: Eschenstraße 4');
  await press(agent.getByRole('dialog'), 'Convert to task');
  await agent.getByText('No open follow-ups').waitFor();

  await agent.getByRole('tab', { name: 'My Tasks' }).click();
  const row = agent.getByRole('button', { name: /Due: Tomorrow$/ });
  expect(await row.innerText()).toMatch(/Eschenstraße 4.*Assigned/s);
});
