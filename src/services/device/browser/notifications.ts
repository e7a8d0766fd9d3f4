import type { Notifications } from '../device.types';
import { listen } from './listen';
import {
  PRESSED_TASK_PARAMETER,
  type NoticePressed,
} from './serviceWorker/messages';

/** Shown through the service worker, which is the only way that phones' browsers allow. */
export function createNotifications(): Notifications {
  const { serviceWorker } = navigator;
  const startingTaps = new URLSearchParams(location.search).getAll(
    PRESSED_TASK_PARAMETER,
  );
  // Safari on iOS has notifications only once the app is on the home screen.
  const isSupported = 'Notification' in window;

  return {
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',

    async show({ title, body, taskId }) {
      if (isSupported && Notification.permission === 'granted') {
        const data: NoticePressed = { type: 'NOTICE_PRESSED', taskId };
        // Not awaited: a worker that fails to install is never ready, and sync would wait with it.
        serviceWorker.ready
          .then(registration =>
            registration.showNotification(title, {
              body,
              data,
              icon: '/icons/icon-192.png',
            }),
          )
          .catch(console.error);
      }
    },

    onPress(listener) {
      startingTaps.splice(0).forEach(taskId => listener(taskId));
      return listen<MessageEvent<NoticePressed>>(
        serviceWorker,
        ['message'],
        ({ data }) => data.type === 'NOTICE_PRESSED' && listener(data.taskId),
      );
    },

    async clear() {
      const registration =
        isSupported && (await serviceWorker.getRegistration());
      const notices = registration ? await registration.getNotifications() : [];
      notices.forEach(notice => notice.close());
    },
  };
}
