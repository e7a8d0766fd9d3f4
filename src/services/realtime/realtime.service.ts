import { SOCKET_UNAUTHENTICATED } from '../../../domain/protocol';
import { SECOND } from '../../../domain/time';
import type { AccountParts } from '../accountParts';
import { readSocketMessage } from '../api/answers';
import { backoffDelay } from '../api/backoff';
import type { Socket } from '../device/network.types';
import type { SyncEngine } from '../sync/sync.service';
import { gatherBursts } from './burst';

const PING_INTERVAL = 25 * SECOND;
const ANSWER_LIMIT = 20 * SECOND;

export interface Realtime {
  /** Connects now, or checks that the open socket still carries messages. */
  wake(): void;
  setOnline(isOnline: boolean): void;
}

export function createRealtime(
  { client, device, lifetime, status }: AccountParts,
  sync: SyncEngine,
): Realtime {
  const url = `${client.link.serverAddress.replace(/^http/, 'ws')}/ws`;
  const gather = gatherBursts(lifetime, sync.hear);
  /** The next ping, the end of the wait for an answer, or the next try to connect. */
  const timer = lifetime.timer();
  let connection: { socket: Socket; isSignedIn: boolean } | undefined;
  let failures = 0;
  let isOnline = true;
  let isPaused = false;

  function disconnect() {
    const ended = connection;
    connection = undefined;
    timer.clear();
    ended?.socket.close();
  }

  function reconnectLater() {
    disconnect();
    timer.set(backoffDelay(failures++, device.random), connect);
  }

  function ping() {
    timer.set(ANSWER_LIMIT, reconnectLater);
    connection?.socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleMessage(text: string) {
    const message = readSocketMessage(text);
    if (!message || !connection) {
      return;
    }
    if (message.type !== 'pong') {
      gather('taskId' in message ? message : undefined);
      return;
    }
    timer.set(PING_INTERVAL, ping);
    if (!connection.isSignedIn) {
      connection.isSignedIn = true;
      failures = 0;
      // The server does not repeat the events from before this moment.
      void sync.run();
    }
  }

  function handleClose(code: number | undefined) {
    reconnectLater();
    if (code === SOCKET_UNAUTHENTICATED) {
      // A sync renews the token, or learns that the session has ended.
      void sync.run();
    }
  }

  const connect = lifetime.job(async () => {
    const { accessToken } = await client.readTokens();
    if (connection || !isOnline || isPaused || lifetime.hasEnded()) {
      return;
    }
    const ifCurrent =
      <Args extends unknown[]>(handle: (...args: Args) => void) =>
      (...args: Args) => {
        if (connection?.socket === socket) {
          handle(...args);
        }
      };
    timer.set(ANSWER_LIMIT, reconnectLater);
    const socket: Socket = device.network.openSocket(url, {
      onOpen: ifCurrent(() => {
        socket.send(JSON.stringify({ token: accessToken }));
        ping();
      }),
      onMessage: ifCurrent(handleMessage),
      onClose: ifCurrent(handleClose),
    });
    connection = { socket, isSignedIn: false };
  });

  function restart() {
    disconnect();
    failures = 0;
    void connect();
  }

  status.subscribe(({ phase }) => {
    if (isPaused !== (phase === 'paused')) {
      isPaused = !isPaused;
      restart();
    }
  });
  lifetime.onEnd(disconnect);

  return {
    wake: () => (connection?.isSignedIn ? ping() : restart()),
    setOnline(isOnlineNow) {
      isOnline = isOnlineNow;
      restart();
    },
  };
}
