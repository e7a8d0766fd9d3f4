import { bootPhone } from '../../../support/phone';
import { newDoor } from '../../../support/samples';
import { startTestServer } from '../../../support/server';
import { signIn } from '../../../support/wire';

const ROOT = '../../../..';

let server, agent, door, testing, createServices;

beforeAll(async () => {
  server = await startTestServer();
  const { planners, agents } = await server.addOrganisation();
  [agent] = agents;
  door = newDoor(agent.user.id);
  await (await signIn(server.url, planners[0])).must(door.intents);
});

afterEach(async () => {
  await testing.cleanupAsync();
  await (await createServices.mock.results[0].value).stop();
});

afterAll(() => server.stop());

/** Runs an entry file, and shows the component that the native projects ask it for. */
async function launch(entry: string) {
  const { createElement } = require('react');
  const register = jest
    .spyOn(require('react-native').AppRegistry, 'registerComponent')
    .mockImplementation();
  createServices = jest.spyOn(
    require(`${ROOT}/src/services/createServices`),
    'createServices',
  );
  testing = require('../../../support/phone/render');
  require(`${ROOT}/${entry}`);
  const { Lintel: provideApp } = Object.fromEntries(register.mock.calls);
  await testing.renderAsync(createElement(provideApp()));
}

async function notifyAndQuit(phone) {
  const device = phone.load('createPhoneDevice').createPhoneDevice();
  const services = require(`${ROOT}/src/services/createServices`);
  const { session, stop } = await phone
    .load('backgroundSync')
    .shareWithBackgroundSync(() => services.createServices(device))();
  await session.signIn({ serverAddress: server.url, ...agent });
  await session.state.get().account.sync.run();
  await device.notifications.show({
    title: 'New task',
    body: 'Due today',
    taskId: door.taskId,
  });
  await stop();
  phone.restart();
}

test('a release opens the task whose notification started it', async () => {
  const phone = bootPhone('android');
  await notifyAndQuit(phone);
  phone.tray.startsApp(phone.tray.shown[0]);

  await launch('index.js');

  expect(await testing.findButton('Start visit')).toBeTruthy();
  expect(await testing.findButton('Back')).toBeTruthy();
});

test('a debug build starts with its tools, and asks for the server', async () => {
  bootPhone('ios');

  await launch('dev/phone.js');

  expect(await testing.findButton(/Dev/)).toBeTruthy();
  expect(testing.screen.getByLabelText(/Server/)).toBeTruthy();
});
