import { createServices } from '../../src/services/createServices';
import { withAirplaneMode } from '../../dev/standIns/airplaneMode';
import { STEP_MS, withStagedUploads } from '../../dev/standIns/stagedUploads';
import { createSwitchboard } from '../../dev/standIns/switchboard';
import {
  EVENT_INTERVAL_MS,
  withTimedEvents,
} from '../../dev/standIns/timedEvents';
import { createTestDevice } from '../support/device';
import { newDoor, newVisit, PNG } from '../support/samples';
import { startTestServer } from '../support/server';
import { signIn } from '../support/wire';

let server, real, switchboard, services, account, door;

beforeEach(async () => {
  server = await startTestServer();
  const { planners, agents } = await server.addOrganisation();
  door = newDoor(agents[0].user.id);
  await (await signIn(server.url, planners[0])).must(door.intents);

  real = createTestDevice();
  switchboard = createSwitchboard(real.settings);
  services = await createServices(
    [withStagedUploads, withTimedEvents, withAirplaneMode].reduce(
      (device, wrap) => wrap(device, switchboard),
      real,
    ),
  );
  await services.session.signIn({ ...agents[0], serverAddress: server.url });
  ({ account } = services.session.state.get());
  await account.sync.run();
});

afterEach(async () => {
  await services.stop();
  await server.stop();
  real.controls.destroy();
});

async function submitVisit() {
  const visit = newVisit(door);
  await real.files.keep(
    real.controls.looseFile(PNG, 'signature.png').uri,
    account.media.pathOf(visit.payload.signature.mediaId),
  );
  await account.outbox.commit([visit]);
}

/** Lets the device's time pass in steps until the condition holds. */
async function until(condition, stepMs = 0) {
  while (!condition(account.sync.status.get())) {
    real.clock.advance(stepMs);
    await server.request('GET', '/health');
  }
}

it('holds work back in airplane mode, and sends it when that ends', async () => {
  switchboard.turn('airplaneMode', true);
  await submitVisit();
  await account.sync.run();
  expect(account.sync.status.get()).toMatchObject({
    phase: 'offline',
    pendingOperations: 1,
    pendingFiles: 1,
  });

  switchboard.turn('airplaneMode', false);
  await until(({ pendingFiles }) => pendingFiles === 0);
  expect(account.sync.status.get()).toMatchObject({
    pendingOperations: 0,
    failedFiles: 0,
  });
});

it('is still in airplane mode after a restart', async () => {
  switchboard.turn('airplaneMode', true);
  const restarted = createSwitchboard(real.settings);
  await restarted.restore();
  expect(restarted.get()).toEqual({ airplaneMode: true });
});

it('breaks an upload off halfway on demand, and then reports its progress to the end', async () => {
  const fractions = new Set();
  account.sync.status.subscribe(({ upload }) =>
    fractions.add(upload?.fraction ?? 0),
  );
  switchboard.turn('slowUploads', true);
  switchboard.turn('failingUploads', true);
  await submitVisit();
  await until(({ upload }) => fractions.has(0.5) && !upload, STEP_MS);
  expect([...fractions]).toEqual([0, 0.1, 0.2, 0.3, 0.4, 0.5]);
  expect(account.sync.status.get().pendingFiles).toBe(1);

  switchboard.turn('failingUploads', false);
  await until(() => fractions.has(1), STEP_MS);
  await until(({ pendingFiles }) => pendingFiles === 0);
  expect(fractions.size).toBe(11);
  expect(account.sync.status.get().failedFiles).toBe(0);
});

it('emits the three task events in turn, and only while switched on', async () => {
  const events = [];
  const { network, sql } = withTimedEvents(real, switchboard);
  const database = await sql.open('events');
  await database.batch([
    ["CREATE TABLE tasks AS SELECT 'door' AS id, 'Assigned' AS status"],
  ]);
  const socket = network.openSocket(`${server.url.replace('http', 'ws')}/ws`, {
    onOpen() {},
    onClose() {},
    onMessage: text => events.push(JSON.parse(text)),
  });
  real.clock.advance(EVENT_INTERVAL_MS);
  switchboard.turn('timedEvents', true);
  [1, 2, 3].forEach(() => real.clock.advance(EVENT_INTERVAL_MS));
  socket.close();
  real.clock.advance(EVENT_INTERVAL_MS);
  await until(() => events.length >= 3);
  await database.close();

  expect(events).toEqual([
    { type: 'task.assigned', taskId: 'door' },
    { type: 'task.updated', taskId: 'door' },
    { type: 'task.cancelled', taskId: 'door' },
  ]);
});
