import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Palette } from '../../../theme';
import type { Notifications } from '../device.types';

type PressListener = Parameters<Notifications['onPress']>[0];

function isAllowed({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android the library reads a title and a body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Must run as the bundle loads, because a tap can arrive before any screen exists. */
export function createNotifications(channelName: string): Notifications {
  const listeners = new Set<PressListener>();
  const pressedIds = new Set<Notification['id']>();
  let unheard: { taskId: string | undefined } | undefined;

  function deliver() {
    if (unheard && listeners.size > 0) {
      const { taskId } = unheard;
      unheard = undefined;
      listeners.forEach(listener => listener(taskId));
    }
  }

  // The tap that starts the app is reported both as an event and as the initial notification.
  function handlePress(notification: Notification | undefined) {
    if (notification && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      unheard = { taskId: notification.data?.taskId?.toString() };
    }
    deliver();
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: async () => isAllowed(await notifee.requestPermission()),

    async show({ title, body, taskId }) {
      if (!isAllowed(await notifee.getNotificationSettings())) {
        return;
      }
      const channelId = await notifee.createChannel({
        id: 'tasks',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        title: asPlainText(title),
        body: asPlainText(body),
        data: taskId ? { taskId } : {},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: Palette.brand,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    onPress(listener) {
      listeners.add(listener);
      void notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
      return () => {
        listeners.delete(listener);
      };
    },

    clear: () => notifee.cancelAllNotifications(),
  };
}
