import WebSocket from 'ws';
import { EVENT_SOURCE } from './common';

/** After React Native's WebSocketModule, which reports a broken link as a failure. */
export function createSockets({ emit }) {
  const sockets = new Map();

  const WebSocketModule = {
    ...EVENT_SOURCE,
    connect(url, _protocols, _options, id) {
      const socket = new WebSocket(url)
        .on('open', () => emit('websocketOpen', { id }))
        .on('message', data =>
          emit('websocketMessage', { id, type: 'text', data: `${data}` }),
        )
        .on('error', ({ message }) => emit('websocketFailed', { id, message }))
        .on('close', code => emit('websocketClosed', { id, code }));
      sockets.set(id, socket);
    },
    send: (text, id) => sockets.get(id).send(text),
    close: (code, reason, id) => sockets.get(id).close(code, reason),
  };

  return { modules: { WebSocketModule } };
}
