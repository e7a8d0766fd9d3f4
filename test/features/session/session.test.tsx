import { Linking } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { DAY } from '../../../domain/time';
import { createMailbox } from '../../support/mailbox';
import { newDoor, newVisit } from '../../support/samples';
import { press, setUpScreens, type } from '../../support/screens';

jest.mock('../../../app.json', () => ({
  privacyPolicyUrl: 'https://publisher.example/privacy',
}));

const mail = createMailbox();
const stage = setUpScreens({ messengers: { mail } });

const NEW_PASSWORD = 'a new, long password';

const expectText = async words =>
  expect(await screen.findByText(words)).toBeVisible();
const expectHome = async name =>
  expect(await screen.findByRole('heading', { name })).toBeVisible();

async function enterPassword(password) {
  await type('Password', password);
  await press('Sign in');
}

async function submitVisitOffline() {
  const door = newDoor(stage.agents[0].user.id);
  await stage.office.must(door.intents);
  const { device, account } = await stage.open(stage.agents[0]);
  await act(async () => device.controls.setOnline(false));
  await act(() => account.outbox.commit([newVisit(door)]));
  return device.controls;
}

test('sign-in on a phone names each mistake, then leads to My Tasks', async () => {
  const { organisation, login, password } = stage.agents[0];
  const { device } = await stage.open(undefined, { serverAddress: undefined });
  await press('Sign in');
  expect(screen.getAllByText('Fill this in.')).toHaveLength(4);

  await type('Server address', 'http://lintel.example');
  await type('Organisation', organisation);
  await type('Login', login);
  await enterPassword('a guess');
  await expectText('The server address must start with https://');

  await type('Server address', stage.server.url);
  await press('Sign in');
  await expectText('The organisation, login or password is wrong.');

  device.controls.setOnline(false);
  await enterPassword(password);
  await expectText(/^The server cannot be reached/);

  device.controls.setOnline(true);
  await press('Sign in');
  await expectHome('My Tasks');
});

test('a forgotten password is replaced with a mailed code', async () => {
  const { organisation, login } = stage.planners[0];
  await stage.open();
  await type('Organisation', organisation);
  await type('Login', login);
  await press('New here, or forgot your password?');
  await press('Send me a new code');
  const code = await mail.nextCode();

  await type('Code', '1234');
  await type('New password', NEW_PASSWORD);
  await press('Save and sign in');
  await expectText(/^This code is wrong, used or expired/);

  await type('Code', code);
  await press('Save and sign in');
  await expectHome('Campaigns');
});

test('the password is changed on the account screen', async () => {
  const [agent] = stage.agents;
  await stage.open(agent);
  await press('Account');
  await expectText(/^Lintel version \d+\.\d+\.\d+$/);
  await press('Change password');
  await type('Current password', 'a guess');
  await type('New password', NEW_PASSWORD);
  await press('Save');
  await expectText('The current password is wrong.');

  await type('Current password', agent.password);
  await press('Save');
  await expectText('Password changed');
  await stage.server.signIn({ ...agent, password: NEW_PASSWORD });
});

test('an ended session only pauses sync, and the work goes up after a new sign-in', async () => {
  const { user, password } = stage.agents[0];
  const controls = await submitVisitOffline();
  for (const step of ['deactivate', 'reactivate']) {
    await stage.office.expectOk('POST', `/team/${user.id}/${step}`);
  }
  await act(async () => controls.setOnline(true));
  await expectText('Sync is paused');
  await expectText('Eschenstraße 4');

  await press('Sign in again');
  await enterPassword(password);
  await expectText(/^Synced/);
  expect((await stage.office.pull()).changes.visits).toHaveLength(1);
});

test('the app opens with no server, until 14 days have passed', async () => {
  const { directory } = await submitVisitOffline();
  const restartAfter = days =>
    stage.open(undefined, {
      directory,
      prepare({ clock, controls }) {
        controls.setOnline(false);
        clock.advance(days * DAY);
      },
    });

  await restartAfter(13.9);
  await expectHome('My Tasks');
  await restartAfter(14.1);
  await expectText(/^This device has not reached the server for 14 days/);
});

test('sign-out asks before it loses unsent work', async () => {
  await submitVisitOffline();
  await press('Account');
  await press('Sign out');
  await expectText(/2 items waiting to be sent/);
  await press('Stay signed in');

  await press('Sign out');
  await press('Delete and sign out');
  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Login')).toHaveDisplayValue(
    stage.agents[0].login,
  );
});

test('Account links to the publisher’s privacy policy', async () => {
  await stage.open(stage.agents[0]);
  await press('Account');
  await press('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://publisher.example/privacy',
  );
});
