import { expectAccessible, startStage } from '../support/browser';
import {
  assignDoor,
  completeVisit,
  DOOR,
  field,
  press,
  untilStep,
} from '../support/browser/visit';

let stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

test('check 7: a returned visit reaches the agent with its comment, and Start visit reopens the form', async () => {
  const { agents, planners } = stage.organisation;
  await assignDoor(stage, agents[0]);
  const [phone, desk] = await Promise.all([
    stage.open(agents[0]),
    stage.open(planners[0]),
  ]);
  await completeVisit(phone);

  await desk.getByRole('tab', { name: 'Review' }).click();
  await press(desk, 'Return');
  await field(desk, 'Comment').fill('Please measure the distance.');
  await expectAccessible(desk);
  await press(desk, 'Return visit');
  await desk.getByText('Nothing to review').waitFor();

  await phone
    .getByRole('button', { name: new RegExp(`^${DOOR}.*Returned`) })
    .click();
  await phone
    .getByText('Please measure the distance.')
    .filter({ visible: true })
    .first()
    .waitFor();
  await press(phone, 'Start visit');
  await press(phone, 'Confirm address');
  await untilStep(phone, 'Questions');
  expect(await phone.getByRole('radio', { name: 'Yes' }).isChecked()).toBe(
    true,
  );
});
