import { randomUUID } from 'node:crypto';
import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findTaskDetail } from '../../../src/services/database/queries/taskDetail.queries';
import { intent, newDoor, newTask, newVisit } from '../../support/samples';
import {
  choose,
  confirm,
  press,
  setUpScreens,
  type,
} from '../../support/screens';
import { openWithDoors } from '../../support/screens/doors';
import { signIn } from '../../support/wire';

const stage = setUpScreens();

/** Holds every read back until the function that it gives is called. */
function keepBusy(database) {
  const { all } = database;
  let endWork;
  const work = new Promise(resolve => (endWork = resolve));
  jest
    .spyOn(database, 'all')
    .mockImplementation((...query) => work.then(() => all(...query)));
  return endWork;
}

test('a door opens while the database is busy, and fills in afterwards', async () => {
  const { account, device } = await openWithDoors(stage);
  await screen.findByText('Eschenstraße 4');
  const endWork = keepBusy(account.database);

  await press('Eschenstraße 4');
  await act(async () => device.clock.advance(50));
  await screen.findByRole('button', { name: 'Back' });
  expect(screen.queryByText('Directions')).toBeNull();

  endWork();
  await screen.findByText('Directions');
});

test('a door never opens on what a double tap read before it changed', async () => {
  const { account, device, taskId, officeDoes } = await openWithDoors(stage);
  const door = await screen.findByRole('button', { name: 'Eschenstraße 4' });
  await fireEventAsync.press(door);
  await screen.findByText('History');
  await fireEventAsync.press(door);
  await act(() => findTaskDetail(account.database, taskId));
  await press('Back');
  await officeDoes(intent('task/cancel', { id: taskId }));
  await screen.findByText('Cancelled');
  const endWork = keepBusy(account.database);

  await press('Eschenstraße 4');
  await act(async () => device.clock.advance(50));
  await screen.findByRole('button', { name: 'Back' });
  const { length: staleChips } = screen.queryAllByText('Assigned');
  endWork();

  await screen.findByText('Directions');
  expect(staleChips).toBe(0);
});

test('an agent sees the door’s context, and can call or get directions', async () => {
  const { device, campaignId, addressId, templateId, sync } =
    await openWithDoors(stage, [
      {
        address: { unit: 'Rear', accessNotes: 'Mind the dog' },
        customer: {
          connectionStatus: 'Planned',
          phone: '+49 (0) 30 2312-5000',
        },
      },
    ]);
  const ben = await signIn(stage.server.url, stage.agents[1]);
  const earlier = newTask({ campaignId, addressId, assigneeId: ben.user.id });
  await stage.office.must([earlier]);
  await ben.must([newVisit({ taskId: earlier.payload.id, templateId })]);
  await sync();

  await press('Eschenstraße 4, Rear');
  for (const text of [
    'Mind the dog',
    'Connection planned',
    'Free installation',
    'Assigned to Anna Agent',
    'Interested',
    /^Ben Agent · /,
  ]) {
    await screen.findByText(text);
  }
  // A colleague's visit is only summed up.
  expect(screen.queryByText('View')).toBeNull();

  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await press('Call');
  await press('Directions');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+493023125000');
  expect(device.controls.directions).toEqual(['Eschenstraße 4, 12621 Berlin']);
});

async function openAsPlanner(...results) {
  const door = newDoor(stage.agents[0].user.id);
  await stage.office.must(door.intents);
  const anna = await signIn(stage.server.url, stage.agents[0]);
  for (const result of results) {
    const at = new Date().toISOString();
    await anna.must([
      intent('attempt/record', {
        id: randomUUID(),
        taskId: door.taskId,
        result,
        at,
      }),
    ]);
  }
  const app = await stage.open(stage.planners[0]);
  await press('Tasks', 'tab');
  await press('Eschenstraße 4');
  return async function taskOnServer() {
    await app.sync();
    await stage.office.pull();
    return stage.office.view.tasks.get(door.taskId);
  };
}

test('a planner reassigns a task and cancels it, and its history says so', async () => {
  const taskOnServer = await openAsPlanner();

  await press('Reassign');
  const dialog = within(screen.getByLabelText('Reassign this task'));
  await fireEventAsync.press(dialog.getByText('Reassign'));
  await screen.findByText('Choose an agent.');
  await choose('New agent', 'Ben Agent');
  await fireEventAsync.press(dialog.getByText('Reassign'));
  await screen.findByText('Reassigned to Ben Agent');

  await press('Cancel task');
  await confirm('Cancel this task?', 'Cancel task');
  await screen.findByText('Task cancelled');

  expect(screen.getAllByText(/^Petra Planner · /)).toHaveLength(2);
  expect(screen.queryByText('Reassign')).toBeNull();
  expect(await taskOnServer()).toMatchObject({
    status: 'Cancelled',
    assigneeId: stage.agents[1].user.id,
  });
});

test('a planner lifts "Do not contact" with a reason, and sends a declined door out again', async () => {
  const taskOnServer = await openAsPlanner('Declined', 'DoNotContact');

  await press('Allow contact');
  await confirm('Allow contact again?', 'Allow contact');
  await screen.findByText('Fill this in.');
  await type('Reason', 'New tenants');
  await confirm('Allow contact again?', 'Allow contact');
  await press('Send out again');

  await screen.findByText('Sent out again');
  expect((await taskOnServer()).declined).toBeUndefined();
});
