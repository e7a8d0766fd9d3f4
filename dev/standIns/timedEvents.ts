import type { TaskNews } from '../../domain/protocol';
import type { TaskStatus } from '../../domain/task';
import { SECOND } from '../../domain/time';
import type { Device } from '../../src/services/device/device.types';
import type { Network } from '../../src/services/device/network.types';
import type { SqlConnection } from '../../src/services/device/sql.types';
import type { Switchboard } from './switchboard';

export const EVENT_INTERVAL_MS = 10 * SECOND;

/** Adds the three task events to the socket in turn, each about a task that is on the device. */
export function withTimedEvents(
  device: Device,
  switchboard: Switchboard,
): Device {
  const { network, sql, clock } = device;
  const events = inTurn();
  let database: SqlConnection | undefined;

  async function nextEvent(): Promise<TaskNews | undefined> {
    const [type, likelyStatus] = events.next().value;
    const tasks = await database?.all<{ id: string }>(
      'SELECT id FROM tasks ORDER BY status = ? DESC, random() LIMIT 1',
      [likelyStatus],
    );
    return tasks?.[0] && { type, taskId: tasks[0].id };
  }

  const openSocket: Network['openSocket'] = (url, listener) => {
    let stopTimer = clock.after(EVENT_INTERVAL_MS, emit);

    async function emit() {
      stopTimer = clock.after(EVENT_INTERVAL_MS, emit);
      const event = switchboard.get().timedEvents && (await nextEvent());
      if (event) {
        listener.onMessage(JSON.stringify(event));
      }
    }

    const socket = network.openSocket(url, {
      ...listener,
      onClose(code) {
        stopTimer();
        listener.onClose(code);
      },
    });
    return {
      send: text => socket.send(text),
      close() {
        stopTimer();
        socket.close();
      },
    };
  };

  return {
    ...device,
    sql: { ...sql, open: async name => (database = await sql.open(name)) },
    network: { ...network, openSocket },
  };
}

function* inTurn(): Generator<[TaskNews['type'], TaskStatus], never> {
  while (true) {
    yield ['task.assigned', 'Assigned'];
    yield ['task.updated', 'Returned'];
    yield ['task.cancelled', 'Cancelled'];
  }
}
