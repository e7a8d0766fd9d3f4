import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { TAB_LOCK } from '../page/tabTurns';
import { PRESSED_TASK_PARAMETER, type NoticePressed } from './messages';

declare const self: ServiceWorkerGlobalScope;

async function showPressedTask(message: NoticePressed) {
  const { held = [] } = await navigator.locks.query();
  const runningId = held.find(({ name }) => name === TAB_LOCK)?.clientId;
  const tabs = await self.clients.matchAll({ type: 'window' });
  const running = tabs.find(({ id }) => id === runningId);
  if (running) {
    running.postMessage(message);
    await running.focus();
  } else {
    await self.clients.openWindow(
      message.taskId ? `/?${PRESSED_TASK_PARAMETER}=${message.taskId}` : '/',
    );
  }
}

// Only the app's own files are kept. No answer of the API passes through a cache.
precacheAndRoute(self.__WB_MANIFEST, { directoryIndex: '' });
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/health/],
  }),
);
clientsClaim();

// A new release waits until the user asks for it.
self.addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') {
    void self.skipWaiting();
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(showPressedTask(event.notification.data));
});
