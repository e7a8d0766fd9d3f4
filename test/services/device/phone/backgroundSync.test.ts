import { MINUTE } from '../../../../domain/time';
import { bootPhone, PLATFORMS } from '../../../support/phone';
import { newDoor, newVisit, PNG } from '../../../support/samples';
import { startTestServer } from '../../../support/server';
import { signIn } from '../../../support/wire';

const SUCCESS = 1;
const FAILED = 2;

describe.each(PLATFORMS)('background sync on %s', os => {
  let phone;

  beforeEach(() => {
    phone = bootPhone(os);
  });

  afterEach(() => jest.useRealTimers());

  const share = createServices =>
    phone.load('backgroundSync').shareWithBackgroundSync(createServices);
  const register = () =>
    phone.load('lifecycle').lifecycle.setBackgroundSync(true);

  function launch() {
    const {
      createServices,
    } = require('../../../../src/services/createServices');
    const device = phone.load('createPhoneDevice').createPhoneDevice();
    const create = jest.fn(() => createServices(device));
    return { device, create, startServices: share(create) };
  }

  async function submitOfflineAndQuit(credentials, door) {
    const { device, startServices } = launch();
    const { session, stop } = await startServices();
    await session.signIn(credentials);
    await device.notifications.requestPermission();
    const { sync, media, outbox } = session.state.get().account;
    await sync.run();

    phone.http.setLink({ type: 'none', isConnected: false });
    const visit = newVisit(door);
    const { mediaId } = visit.payload.signature;
    await device.files.keep(
      `data:image/png;base64,${PNG.toString('base64')}`,
      media.pathOf(mediaId),
    );
    await outbox.commit([visit]);
    await stop();
    phone.restart();
    return mediaId;
  }

  test('sends a visit and announces a task on a locked phone with no screen, until sign-out', async () => {
    const server = await startTestServer();
    try {
      const { planners, agents } = await server.addOrganisation();
      const office = await signIn(server.url, planners[0]);
      const door = newDoor(agents[0].user.id);
      await office.must(door.intents);
      const signatureId = await submitOfflineAndQuit(
        { serverAddress: server.url, ...agents[0] },
        door,
      );
      expect([...phone.tasks.registered.values()]).toEqual([
        { minimumInterval: 15 },
      ]);

      phone.http.setLink({ type: 'cellular', isConnected: true });
      const next = newDoor(agents[0].user.id);
      await office.must(next.intents);
      phone.storage.isLocked = true;
      const { create, startServices } = launch();
      expect(await phone.tasks.wake()).toBe(SUCCESS);
      expect(phone.tray.shown).toMatchObject([
        { title: 'New task', data: { taskId: next.taskId } },
      ]);
      const { changes } = await office.pull();
      expect(changes.visits).toMatchObject([
        { media: [{ id: signatureId, uploadState: 'Done' }] },
      ]);

      const { session } = await startServices();
      await session.signOut();
      expect(create).toHaveBeenCalledTimes(1);
      expect(phone.tasks.registered.size).toBe(0);
      expect(phone.sqlite.files()).toEqual([]);
      expect(
        phone.http.requestedUrls.filter(url => !url.startsWith(server.url)),
      ).toEqual([]);
    } finally {
      await server.stop();
    }
  });

  test('ends in time when the work does not', async () => {
    share(() => new Promise(() => {}));
    await register();
    jest.useFakeTimers();
    const result = phone.tasks.wake();
    jest.advanceTimersByTime(3 * MINUTE);
    expect(await result).toBe(FAILED);
  });

  test('a start that failed can be tried again', async () => {
    const startServices = share(
      jest
        .fn()
        .mockRejectedValueOnce(new Error('Not unlocked yet'))
        .mockResolvedValue('services'),
    );
    await expect(startServices()).rejects.toThrow('Not unlocked yet');
    expect(await startServices()).toBe('services');
  });

  test('is joined by a trigger at each return to the app', () => {
    const listener = jest.fn();
    const stop = phone.load('lifecycle').lifecycle.onForeground(listener);
    ['background', 'active', 'inactive'].forEach(phone.system.setAppState);
    stop();
    phone.system.setAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
