import { EVENT_SOURCE } from './common';

const EVENT_NAME = 'TaskManager.executeTask';
const AVAILABLE = 2;

/** After expo-task-manager's TaskService and expo-background-task's scheduler. */
export function createTasks({ emit }) {
  const registered = new Map();
  let reportFinished;

  return {
    registered,
    /** Resolves with the task's result, once the app says that it has finished. */
    wake: () =>
      new Promise(resolve => {
        reportFinished = resolve;
        for (const taskName of registered.keys()) {
          emit(EVENT_NAME, { executionInfo: { eventId: 'wake', taskName } });
        }
      }),
    expoModules: {
      ExpoTaskManager: {
        ...EVENT_SOURCE,
        EVENT_NAME,
        isTaskRegisteredAsync: async name => registered.has(name),
        notifyTaskFinishedAsync: async (_name, { result }) =>
          reportFinished(result),
      },
      ExpoBackgroundTask: {
        getStatusAsync: async () => AVAILABLE,
        registerTaskAsync: async (name, options) =>
          registered.set(name, options),
        unregisterTaskAsync: async name => registered.delete(name),
      },
    },
  };
}
