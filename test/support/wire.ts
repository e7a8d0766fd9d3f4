import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { PNG } from './samples';

/** A bare client of the server's API, which shares no code with the app's. */

const COLLECTIONS = [
  'users',
  'campaigns',
  'templates',
  'addresses',
  'customers',
  'tasks',
  'visits',
  'visitSummaries',
  'followUps',
  'attempts',
];

const isoNow = () => new Date().toISOString();

export async function openSocket(url, options?) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const closed = new Promise(resolve => socket.on('close', resolve));
  const received = [];
  socket.on('message', data => {
    const message = JSON.parse(String(data));
    if (message.type === 'pong') {
      socket.emit('answered');
    } else {
      received.push(message);
    }
  });
  await once(socket, 'open');
  return Object.assign(socket, {
    /** Resolves with the close code. */
    closed,
    /** All that the server has sent since the last call. A ping makes sure that none is on its way. */
    async events() {
      socket.send(JSON.stringify({ type: 'ping' }));
      await once(socket, 'answered');
      return received.splice(0);
    },
  });
}

/** A client for a session that is already open. Set its `url` when the server moves. */
export function connect(url, { accessToken, refreshToken, user }) {
  const send = (path, { headers, ...init } = {}) =>
    fetch(client.url + path, {
      ...init,
      headers: { Authorization: `Bearer ${client.token}`, ...headers },
    });

  const client = {
    url,
    user,
    token: accessToken,
    refreshToken,
    cursor: '',
    /** Everything pulled so far: a map by id for each collection. */
    view: Object.fromEntries(COLLECTIONS.map(name => [name, new Map()])),
    send,

    async request(method, path, body?) {
      const response = await send(
        path,
        body === undefined || body instanceof FormData
          ? { method, body }
          : {
              method,
              body: JSON.stringify(body),
              headers: { 'Content-Type': 'application/json' },
            },
      );
      const text = await response.text();
      return { status: response.status, body: text && JSON.parse(text) };
    },

    async expectOk(method, path, body?) {
      const answer = await client.request(method, path, body);
      if (answer.status !== 200) {
        throw new Error(`${method} ${path}: ${JSON.stringify(answer)}`);
      }
      return answer.body;
    },

    /** An intent may bring its own `id`, `updatedAt` and `replaces`. */
    async push(intents, { sentAt = isoNow(), updatedAt = sentAt, mark } = {}) {
      const operations = intents.map(intent => ({
        id: randomUUID(),
        updatedAt,
        ...intent,
      }));
      const body = { sentAt, operations, mark };
      return (await client.expectOk('POST', '/sync/push', body)).results;
    },

    async must(intents, options?) {
      const results = await client.push(intents, options);
      const refused = results.find(({ status }) => status !== 200);
      if (refused) {
        throw new Error(`Refused: ${JSON.stringify(refused)}`);
      }
    },

    async pullPage() {
      const page = await client.expectOk(
        'GET',
        `/sync/pull?since=${client.cursor}`,
      );
      for (const name of COLLECTIONS) {
        page.changes[name]?.forEach(row => client.view[name].set(row.id, row));
        page.removed[name]?.forEach(id => client.view[name].delete(id));
      }
      client.cursor = page.cursor;
      return page;
    },

    /** Every page since the last pull, as one. */
    async pull() {
      const pulled = { changes: {}, removed: {} };
      let page;
      do {
        page = await client.pullPage();
        for (const part of ['changes', 'removed']) {
          for (const [name, items] of Object.entries(page[part])) {
            pulled[part][name] = (pulled[part][name] ?? []).concat(items);
          }
        }
      } while (page.more);
      return pulled;
    },

    upload(visitId, { id, kind, mime }, content = PNG, fields = {}) {
      const form = new FormData();
      Object.entries({ id, visitId, kind, mime, ...fields }).forEach(field =>
        form.append(...field),
      );
      form.append('file', new Blob([content]), 'file');
      return client.request('POST', '/media', form);
    },

    download: id => send(`/media/${id}`),

    async listen(options?) {
      const socket = await openSocket(client.url, options);
      socket.send(JSON.stringify({ token: client.token }));
      await socket.events();
      return socket;
    },
  };
  return client;
}

export async function signIn(url, { organisation, login, password }) {
  const credentials = { organisation, login, password };
  return connect(
    url,
    await connect(url, {}).expectOk('POST', '/auth/login', credentials),
  );
}
