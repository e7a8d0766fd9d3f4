import { act, screen } from '@testing-library/react-native';
import { newDoor } from '../../support/samples';
import { choose, press, setUpScreens, type } from '../../support/screens';

const stage = setUpScreens();

const rowOf = name => screen.findByRole('button', { name: new RegExp(name) });

async function openAgents() {
  const app = await stage.open(stage.planners[0]);
  await press('Agents', 'tab');
  return app;
}

test('an invitation refuses a bad or taken login, and shows a code that no channel can send', async () => {
  await openAgents();
  await press('Invite');
  await type('Name', 'Dora Agent');
  for (const [login, answer] of [
    ['0171 3920001', /^Enter an e-mail address, or a mobile number/],
    [stage.agents[0].login, /already has this login/],
    ['+49 171 3920001', /^\d{4} \d{4}$/],
  ]) {
    await type('E-mail or mobile number', login);
    await press('Send invitation');
    expect(await screen.findByText(answer)).toBeVisible();
  }
  await press('Done');
  await screen.findByText('Invited');
  expect(await rowOf('Dora Agent')).toHaveTextContent(/Never.*Invited/);
});

test('a deactivated agent’s open tasks go to a colleague, and the agent can come back', async () => {
  const [anna, ben] = stage.agents;
  await stage.office.must([
    ...newDoor(anna.user.id).intents,
    ...newDoor(anna.user.id, { task: { dueDate: '2020-01-01' } }).intents,
  ]);
  const { sync } = await openAgents();
  expect(await rowOf('Anna Agent')).toHaveTextContent(
    /2 open tasks.*1 overdue/,
  );

  await press(/Anna Agent/);
  await press('Deactivate');
  await choose('Hand 2 open tasks to', 'Ben Agent');
  await press('Deactivate now');
  await screen.findByText('Anna Agent is deactivated');
  await sync();
  expect((await stage.office.pull()).changes.tasks).toMatchObject([
    { assigneeId: ben.user.id },
    { assigneeId: ben.user.id },
  ]);
  await expect(stage.server.signIn(anna)).rejects.toThrow('wrong_credentials');

  await press('Reactivate');
  await screen.findByText('Anna Agent can sign in again');
  await stage.server.signIn(anna);
});

test('the last active planner cannot be deactivated, and is told why', async () => {
  const [petra, paul] = stage.planners;
  stage.server.accounts.deactivate(petra.user, paul.user.id);
  await openAgents();
  await press('Planners', 'radio');
  await press(/Petra Planner/);
  expect(await screen.findByText(/^The last active planner/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
});

test('a report of a lost phone that cannot reach the server says so', async () => {
  const { device } = await openAgents();
  await act(async () => device.controls.setOnline(false));
  await press(/Anna Agent/);
  await press('Sign out a lost phone');
  await press('Sign out devices');
  expect(
    await screen.findByText(/^The server cannot be reached/),
  ).toBeVisible();
});
