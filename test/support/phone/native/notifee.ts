import { EVENT_SOURCE } from './common';

const PRESS = 1;
const EVENT = 'app.notifee.notification-event';

/** After NotifeeApiModule. */
export function createTray({ os, emit }) {
  let initial = null;
  const settings = async () => ({
    authorizationStatus: tray.userAllows ? 1 : 0,
  });

  const NotifeeApiModule = {
    ...EVENT_SOURCE,
    ANDROID_API_LEVEL: 36,
    requestPermission: settings,
    getNotificationSettings: settings,
    createChannel: async channel => tray.channels.set(channel.id, channel),
    // Android hands it out for as long as the activity lives.
    getInitialNotification: async () => initial,
    cancelAllNotifications: async () => tray.shown.splice(0),
    async displayNotification(notification) {
      if (os === 'ios' || tray.channels.has(notification.android.channelId)) {
        tray.shown.push(notification);
      }
    },
  };

  const tray = {
    userAllows: true,
    channels: new Map(),
    shown: [],
    startsApp(notification) {
      initial = { notification };
    },
    tap(notification, appState: 'active' | 'background' | 'closed') {
      const event = { type: PRESS, detail: { notification } };
      if (appState === 'active') {
        emit(EVENT, event);
      } else if (os === 'ios') {
        emit(`${EVENT}-background`, event);
      } else {
        initial = appState === 'closed' ? { notification } : initial;
        require('react-native').AppRegistry.startHeadlessTask(1, EVENT, event);
      }
    },
    modules: { NotifeeApiModule },
  };
  return tray;
}
