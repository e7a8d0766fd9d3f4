import { screen } from '@testing-library/react-native';
import { newCampaign } from '../../support/samples';
import { press, setUpScreens, type } from '../../support/screens';
import { runCampaign, submitVisit } from '../../support/submitted';
import { signIn } from '../../support/wire';

const stage = setUpScreens();

test('progress counts doors, results and attempts of its own campaign, offline', async () => {
  const { server, agents, office } = stage;
  const anna = await signIn(server.url, agents[0]);
  await runCampaign(office, anna, await signIn(server.url, agents[1]));
  const other = newCampaign({ name: 'Autumn' });
  await office.must([other]);
  await submitVisit(office, anna, {
    campaign: other,
    address: { street: 'Ölweg' },
  });
  const { device } = await stage.open(stage.planners[0]);
  device.controls.intercept(() => {
    throw new Error('No network');
  });

  await press(/^Spring fibre/);
  for (const name of [
    'Doors: 6',
    'Done: 3',
    'Open: 3',
    'Overdue: 1',
    'Waiting for the office: 1',
    'Interested: 2',
    'Not interested: 1',
    'Fibre 300: 1',
    'Fibre 1000: 1',
    'No answer: 1',
    'Declined: 1',
    'Anna Agent, Done: 2',
    'Ben Agent, Visits: 1',
    'Ölweg, Berlin, Done: 2',
  ]) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
  expect(
    screen.getAllByText(/, Berlin$/).map(({ props }) => props.children),
  ).toEqual(['Ölweg, Berlin', 'Parkallee, Berlin']);
  await type('Search streets', 'berlin');
  await screen.findByText('Nothing matches');

  await press('Fibre 1000: 1');
  expect(await screen.findByText('Ölweg 2')).toBeOnTheScreen();
  await press('Fibre 1000');
  expect(await screen.findByText('3 visits')).toBeOnTheScreen();
});
