import { matchPrecache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

// A reload shows the code as it is now. The kept build opens only while the server is down.
registerRoute(
  new NavigationRoute(({ request }) =>
    fetch(request).catch(
      async () => (await matchPrecache('/index.html')) ?? Response.error(),
    ),
  ),
);
self.__WB_DISABLE_DEV_LOGS = true;
void self.skipWaiting();
