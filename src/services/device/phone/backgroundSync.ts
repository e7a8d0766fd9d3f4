import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { MINUTE } from '../../../../domain/time';
import type { Services } from '../../services.types';
import { withinTime } from './withinTime';

type StartServices = () => Promise<Services>;

const TASK = 'sync';
const INTERVAL_MINUTES = 15;
/** Android allows ten minutes and iOS a few. What is cut off stays queued. */
const TIME_LIMIT = 3 * MINUTE;

async function syncOnce(startServices: StartServices) {
  const { account } = (await startServices()).session.state.get();
  await account?.sync.run();
  await account?.uploads.run();
  return BackgroundTaskResult.Success;
}

/**
 * Gives the screens and the background sync one set of services, started by whichever comes
 * first. Must run as the bundle loads, because the system wakes the app without any screen.
 */
export function shareWithBackgroundSync(
  createServices: StartServices,
): StartServices {
  let services: Promise<Services> | undefined;

  function startServices() {
    services ??= createServices().catch(error => {
      services = undefined;
      throw error;
    });
    return services;
  }

  defineTask(TASK, () =>
    withinTime(
      TIME_LIMIT,
      syncOnce(startServices),
      BackgroundTaskResult.Failed,
    ),
  );
  return startServices;
}

export function setBackgroundSync(isWanted: boolean): Promise<void> {
  return isWanted
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}
