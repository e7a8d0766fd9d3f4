import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import {
  SOCKET_UNAUTHENTICATED,
  socketHelloSchema,
  type SocketMessage,
} from '../../domain/protocol';
import { SECOND } from '../../domain/time';
import type { Caller, Gate, Parts } from '../parts';
import {
  audienceOf,
  newsByAudience,
  type Audience,
  type Notice,
} from './notices';

const HELLO_WITHIN_MS = 10 * SECOND;
const HEARTBEAT_MS = 30 * SECOND;
const MESSAGE_BYTES = 2048;
const SERVER_FAILED = 1011;

export interface Sockets {
  attach(server: Server): void;
  /** Tells everyone concerned, except the session that made the change. */
  announce(notices: Notice[], fromSessionId?: string): void;
  close(): Promise<void>;
}

function parseMessage(data: RawData): { type?: unknown } | undefined {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

function send(socket: WebSocket, message: SocketMessage): void {
  socket.send(JSON.stringify(message));
}

export function createSockets({ log }: Parts, gate: Gate): Sockets {
  const endpoint = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MESSAGE_BYTES,
  });
  /** Each audience's open sockets, with their session ids. */
  const audiences = new Map<Audience, Map<WebSocket, string>>();

  function identifyOrClose(socket: WebSocket, hello: unknown) {
    try {
      const { token } = parseOrRefuse(
        socketHelloSchema,
        hello,
        'unauthenticated',
      );
      return gate.identify(token);
    } catch (error) {
      if (error instanceof Refusal) {
        socket.close(SOCKET_UNAUTHENTICATED, error.code);
      } else {
        log.error({ err: error }, 'A socket could not be identified');
        socket.close(SERVER_FAILED);
      }
      return undefined;
    }
  }

  function admit(socket: WebSocket, { user, sessionId }: Caller) {
    const audience = audiences.get(audienceOf(user)) ?? new Map();
    audiences.set(audienceOf(user), audience.set(socket, sessionId));
    socket.on('close', () => audience.delete(socket));
    socket.on('message', data => {
      if (parseMessage(data)?.type === 'ping') {
        send(socket, { type: 'pong' });
      }
    });
  }

  /** Each beat checks the token again, since the operator's commands can end a session too. */
  function keepWatch(socket: WebSocket, hello: unknown) {
    let hasAnswered = true;
    const heartbeat = setInterval(() => {
      if (!hasAnswered) {
        socket.terminate();
      } else if (identifyOrClose(socket, hello)) {
        socket.ping();
      }
      hasAnswered = false;
    }, HEARTBEAT_MS);
    socket.on('pong', () => {
      hasAnswered = true;
    });
    socket.on('close', () => clearInterval(heartbeat));
  }

  function handleConnection(socket: WebSocket) {
    const deadline = setTimeout(
      () => socket.close(SOCKET_UNAUTHENTICATED),
      HELLO_WITHIN_MS,
    );
    socket.on('error', error => log.debug({ err: error }, 'A socket broke'));
    socket.on('close', () => clearTimeout(deadline));
    socket.once('message', data => {
      clearTimeout(deadline);
      const hello = parseMessage(data);
      const caller = identifyOrClose(socket, hello);
      if (caller) {
        admit(socket, caller);
        keepWatch(socket, hello);
      }
    });
  }

  gate.onSessionsEnded(sessionIds => {
    for (const audience of audiences.values()) {
      for (const [socket, sessionId] of audience) {
        if (sessionIds.includes(sessionId)) {
          socket.close(SOCKET_UNAUTHENTICATED);
        }
      }
    }
  });

  return {
    attach(server) {
      server.on('upgrade', (request, connection, head) =>
        endpoint.handleUpgrade(request, connection, head, handleConnection),
      );
    },
    announce(notices, fromSessionId) {
      const heard = notices.filter(
        ({ audience }) => audiences.get(audience)?.size,
      );
      for (const [audience, news] of newsByAudience(heard)) {
        const messages: SocketMessage[] =
          news.length > 0 ? news : [{ type: 'changed' }];
        for (const [socket, sessionId] of audiences.get(audience) ?? []) {
          if (sessionId !== fromSessionId) {
            messages.forEach(message => send(socket, message));
          }
        }
      }
    },
    close: () =>
      new Promise(resolve => {
        endpoint.close(() => resolve());
        endpoint.clients.forEach(socket => socket.terminate());
      }),
  };
}
