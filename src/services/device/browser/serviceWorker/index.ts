import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { PRESSED_TASK_PARAMETER, type NoticePressed } from './messages';

declare const self: ServiceWorkerGlobalScope;

async function showPressedTask(message: NoticePressed) {
  // The last one used comes first. Only the one that runs the app listens.
  const tabs = await self.clients.matchAll({ type: 'window' });
  if (tabs[0]) {
    tabs.forEach(tab => tab.postMessage(message));
    await tabs[0].focus();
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
    denylist: [/^\/(health|api\/)/],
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
