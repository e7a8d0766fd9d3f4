import { bootPhone, PLATFORMS } from '../../../support/phone';

const NOTICE = { title: 'New task', body: 'Eschenstraße 4', taskId: 'task-1' };
const settle = () => new Promise(setImmediate);

describe.each(PLATFORMS)('notifications on %s', os => {
  let phone, tray, notifications;
  const start = () => phone.load('notifications').createNotifications('Tasks');

  beforeEach(() => {
    phone = bootPhone(os);
    ({ tray } = phone);
    notifications = start();
  });

  test('are shown, and cleared', async () => {
    expect(await notifications.requestPermission()).toBe(true);
    await notifications.show(NOTICE);
    expect(tray.shown).toMatchObject([
      { title: 'New task', body: 'Eschenstraße 4' },
    ]);
    await notifications.clear();
    expect(tray.shown).toEqual([]);
  });

  test('are left out without permission', async () => {
    tray.userAllows = false;
    expect(await notifications.requestPermission()).toBe(false);
    await notifications.show(NOTICE);
    expect(tray.shown).toEqual([]);
  });

  test('show an address as text, not as markup', async () => {
    await notifications.show({ title: '2 tasks', body: '<b>Hof & Co' });
    expect(tray.shown[0].body).toBe(
      os === 'ios' ? '<b>Hof & Co' : '&lt;b>Hof &amp; Co',
    );
  });

  test.each(['active', 'background'])(
    'open their task from an app that is %s',
    async appState => {
      const openTask = jest.fn();
      notifications.onPress(openTask);
      await notifications.show(NOTICE);
      tray.tap(tray.shown[0], appState);
      await settle();
      expect(openTask.mock.calls).toEqual([['task-1']]);
    },
  );

  test('open their task once from a cold start, when the screens are ready', async () => {
    const openTask = jest.fn();
    await notifications.show(NOTICE);
    phone.restart();
    notifications = start();
    tray.tap(tray.shown[0], 'closed');
    await settle();

    const stop = notifications.onPress(openTask);
    await settle();
    stop();
    notifications.onPress(openTask);
    await settle();

    expect(openTask.mock.calls).toEqual([['task-1']]);
  });
});
