import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DAY, SECOND } from '../../../domain/time';
import { createTestClock } from '../../support/device/clock';
import { intent, newCampaign, newDoor } from '../../support/samples';
import { choose, press, setUpScreens, type } from '../../support/screens';
import { dayFromNow, openWithDoors } from '../../support/screens/doors';

const stage = setUpScreens();

const at = (number, task = {}, more = {}) => ({
  address: { number },
  task,
  ...more,
});

/** The list from the top: its headings, and each door by its number. */
const expectList = (...lines) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(
          /^(Eschenstraße .*|Today|Overdue|Upcoming|Earlier|Tried today|Waiting for the office)$/,
        )
        .map(({ props }) => props.children.replace('Eschenstraße ', ''))
        // The banner's count of overdue doors comes first.
        .slice(1),
    ).toEqual(lines),
  );

/** Today at noon, so that no test runs into midnight. */
function clockAtNoon() {
  const clock = createTestClock();
  clock.jump(new Date().setHours(12, 0, 0, 0) - Date.now());
  return clock;
}

const pass = (clock, time) => act(async () => clock.advance(time));

test('an empty list says so, and pulling it down fetches new work', async () => {
  await openWithDoors(stage, []);
  await screen.findByText('No tasks assigned');

  await stage.office.must(newDoor(stage.agents[0].user.id).intents);
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(
    await screen.findByRole('button', { name: 'Eschenstraße 4' }),
  ).toHaveTextContent(/Household Müller.*Spring fibre.*Assigned/);
});

test('doors are grouped by their day, and regroup at midnight', async () => {
  const clock = clockAtNoon();
  await openWithDoors(
    stage,
    [
      at('1', { dueDate: dayFromNow(1) }),
      at('2', { dueDate: dayFromNow(-1) }),
      at('3'),
    ],
    { clock },
  );
  await expectList('Today', '3', 'Overdue', '2', 'Upcoming', '1');

  await pass(clock, DAY);
  await expectList('Today', '1', 'Overdue', '2', '3');
});

test('urgent doors come first, then the walk, which can take one side of the street at a time', async () => {
  const { device } = await openWithDoors(stage, [
    at('10'),
    at('2a'),
    at('3'),
    at('2'),
    at('7', { priority: 'High' }),
  ]);
  await expectList('Today', '7', '2', '2a', '3', '10');

  await press('Filter and order');
  await press('One side of the street first', 'checkbox');
  await press('Show 5 tasks');
  await expectList('Today', '7', '3', '10', '2a', '2');

  await stage.open(undefined, { directory: device.controls.directory });
  await expectList('Today', '7', '3', '10', '2a', '2');
});

test('the search and the filters narrow the list, and reach tasks that have ended', async () => {
  const survey = newCampaign({ name: 'Cellar survey', type: 'Survey' });
  await stage.office.must([survey]);
  const { taskId, officeDoes } = await openWithDoors(stage, [
    at('1', { dueDate: dayFromNow(-1) }),
    at('2', {}, { customer: { name: 'Novák' } }),
    at('3', {}, { campaign: survey }),
  ]);
  await officeDoes(intent('task/cancel', { id: taskId }));
  await expectList('Today', '2', '3');

  await type('Search street or name', 'novak');
  await expectList('Today', '2');
  await type('Search street or name', 'nobody');
  await press('Clear filters');

  await press('Filter and order');
  await choose('Campaign', 'Cellar survey');
  await press('Show 1 task');
  await expectList('Today', '3');

  await press('Cellar survey', 'checkbox');
  await press('Filter and order');
  await choose('Status', 'Cancelled');
  await press('Show 1 task');
  await expectList('Earlier', '1');
});

test('"No answer" folds a door away until tomorrow, and for good after its last try', async () => {
  const clock = clockAtNoon();
  const campaign = newCampaign({ maxAttempts: 2 });
  const { onServer } = await openWithDoors(stage, [at('1'), at('2')], {
    campaign,
    clock,
  });

  await press('No answer at Eschenstraße 1');
  await expectList('Today', '2', 'Tried today');
  await pass(clock, DAY);
  await expectList('Overdue', '1', '2');
  await screen.findByText('1 of 2 tries');

  await press('No answer at Eschenstraße 1');
  await expectList('Overdue', '2', 'Waiting for the office');
  await pass(clock, SECOND);
  await press('Undo');
  await expectList('Overdue', '1', '2');

  expect(await onServer('attempts')).toMatchObject([{ result: 'NoAnswer' }]);
  expect(await onServer('visits')).toEqual([]);
});

test('a door with a time to come back returns at that time', async () => {
  const clock = clockAtNoon();
  const { onServer } = await openWithDoors(stage, [at('1')], { clock });

  await press('Other result at Eschenstraße 1');
  await press('Add a note or a time');
  await type('Note', 'Back from work at five');
  await choose('Come back', 'Today, 17:00');
  await press('Nobody came to the door');
  await expectList('Today', 'Tried today');
  expect(await onServer('attempts')).toMatchObject([
    { note: 'Back from work at five' },
  ]);

  await pass(clock, DAY / 4);
  await expectList('Today', '1');
  await screen.findByText('Come back: Today, 17:00');
});

test('one tap records "No access" for all of a building’s units', async () => {
  const { onServer } = await openWithDoors(stage, [
    { address: { number: '2', unit: 'Flat 10' } },
    at('3'),
    { address: { number: '2', unit: 'Flat 9' } },
  ]);
  await expectList('Today', '2', '2, Flat 9', '2, Flat 10', '3');

  await press('No access to all of Eschenstraße 2');

  await expectList('Today', '3', 'Tried today');
  expect(await onServer('attempts')).toMatchObject([
    { result: 'NoAccess' },
    { result: 'NoAccess' },
  ]);
});

test('an urgent unit goes first, and "No access" there still covers its whole building', async () => {
  const { onServer } = await openWithDoors(stage, [
    at('1'),
    { address: { number: '2', unit: 'A' } },
    { address: { number: '2', unit: 'B' }, task: { priority: 'High' } },
  ]);
  await expectList('Today', '2', '2, B', '1', '2', '2, A');

  await fireEventAsync.press(
    screen.getAllByLabelText('No access to all of Eschenstraße 2')[0],
  );

  await expectList('Today', '1', 'Tried today');
  expect(await onServer('attempts')).toHaveLength(2);
});

test('a door marked "Do not contact" can be neither started nor called', async () => {
  const { onServer } = await openWithDoors(stage);

  await press('Other result at Eschenstraße 4');
  await press('Do not contact');
  await waitFor(() => expect(screen.queryByText('Start visit')).toBeNull());
  await press('Eschenstraße 4');

  await screen.findByText('This address must not be contacted.');
  expect(screen.getByRole('button', { name: 'Start visit' })).toBeDisabled();
  expect(screen.queryByText('Call')).toBeNull();
  expect(await onServer('addresses')).toMatchObject([{ doNotContact: true }]);
});
