import { Workbox } from 'workbox-window';
import { MINUTE } from '../../../../domain/time';
import { createObservable } from '../../observable';
import type { Lifecycle } from '../device.types';
import { listen } from './listen';

const RELEASE_CHECK_INTERVAL = 15 * MINUTE;

const onForeground: Lifecycle['onForeground'] = listener =>
  listen(document, ['visibilitychange'], () => document.hidden || listener());

/** Installs the service worker, which keeps the app for offline use and fetches new releases. */
export function createLifecycle(): Lifecycle {
  const workbox = new Workbox('/service-worker.js');
  const restart = createObservable<(() => void) | undefined>(undefined);
  const reload = () => location.reload();

  workbox.addEventListener('waiting', () => {
    restart.set(() => {
      workbox.addEventListener('controlling', reload);
      workbox.messageSkipWaiting();
    });
    // Another tab may make the switch first.
    workbox.addEventListener('controlling', () => restart.set(reload));
  });

  // Both fail while the server is out of reach, and the next check tries again.
  const check = () => workbox.update().catch(() => {});
  workbox.register().catch(() => {});
  setInterval(check, RELEASE_CHECK_INTERVAL);
  onForeground(check);
  listen(window, ['online'], check);

  return {
    onForeground,
    // A closed page cannot be woken, and an open one syncs on the app's own timer.
    setBackgroundSync: async () => {},
    onNewRelease(listener) {
      const report = () => restart.get() && listener(() => restart.get()?.());
      report();
      return restart.subscribe(report);
    },
  };
}
