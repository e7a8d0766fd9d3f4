import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { newVisit } from '../../support/samples';
import { confirm, press, setUpScreens } from '../../support/screens';
import { dayFromNow, openWithDoors } from '../../support/screens/doors';
import { signIn } from '../../support/wire';

const stage = setUpScreens();

const expectNumbers = (...numbers) =>
  waitFor(() =>
    expect(
      screen
        .getAllByText(/^Eschenstraße \d$/)
        .map(({ props }) => props.children),
    ).toEqual(numbers.map(number => `Eschenstraße ${number}`)),
  );

test('follow-ups sort by due date, and leave the list once done or converted', async () => {
  const app = await openWithDoors(
    stage,
    ['1', '2'].map(number => ({ address: { number } })),
  );
  const anna = await signIn(stage.server.url, stage.agents[0]);
  await anna.must(
    [7, 1].map((days, index) =>
      newVisit(app.doors[index], {
        followUp: {
          id: randomUUID(),
          type: 'Call',
          dueDate: dayFromNow(days),
          note: 'After five',
        },
      }),
    ),
  );
  await app.sync();

  await press('Follow-ups', 'tab');
  await expectNumbers(2, 1);
  await press('Latest first', 'radio');
  await expectNumbers(1, 2);

  await press('Mark done: Eschenstraße 1');
  await confirm('Mark this follow-up done?', 'Mark done');
  await expectNumbers(2);

  await press('Eschenstraße 2');
  await confirm('+49 30 23125000', 'Convert to task');
  await screen.findByText('No open follow-ups');
  await press('Open task');
  await screen.findByText('Assigned to Anna Agent');
  await screen.findByText('Due: Tomorrow');

  const followUps = await app.onServer('followUps');
  expect(followUps.map(({ status }) => status).sort()).toEqual([
    'Converted',
    'Done',
  ]);
});
