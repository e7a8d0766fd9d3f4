import { WebSocket } from 'ws';
import type { RawRequest } from './host';
import { MINUTE } from './timeline';

export const SERVER_ADDRESS = 'http://127.0.0.1';

const LATENCY = 60;
const BOUNDARY = 'part';

const refusal = (status: number, code: string) => ({
  status,
  text: JSON.stringify({ error: { code, message: code } }),
});

/** What can befall one request. `instead` answers in the server's place. */
export const MISHAPS = {
  'is lost': { isLost: true },
  'hangs until it times out': { isLost: true, hangs: true },
  'is cut off': { isCut: true },
  'loses its answer': { losesAnswer: true },
  'arrives twice': { echoAfter: LATENCY },
  'arrives again minutes later': { echoAfter: 2 * MINUTE },
  'is slow': { delay: MINUTE / 3 },
  'arrives after its own retry': { delay: 1.6 * MINUTE },
  'is answered slowly': { answerDelay: 0.9 * MINUTE },
  'finds the server’s disk full': { findsDiskFull: true },
  'gets a 401': { instead: refusal(401, 'unauthenticated') },
  'gets a 413': { instead: { status: 413, text: '<h1>Too large</h1>' } },
  'gets a 429': { instead: refusal(429, 'rate_limited') },
  'gets a 500': { instead: refusal(500, 'internal') },
  'gets a login page': { instead: { status: 200, text: '<h1>Hotel</h1>' } },
};

function toMultipart(fields: object, content: Buffer): Buffer {
  const head = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const texts = Object.entries(fields).map(
    ([name, value]) => `${head(name)}\r\n\r\n${value}\r\n`,
  );
  return Buffer.concat([
    Buffer.from(`${texts.join('')}${head('file')}; filename="file"\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** The network between one phone and the server. `witness` sees all that the server answers. */
export function createLink({ timeline, host }, witness) {
  const sockets = new Set<{ isSilent: boolean; drop(): void }>();
  let forecast: { path: string; mishap: keyof typeof MISHAPS }[] = [];
  let isOnline = true;
  let onConnectivity = (_isOnline: boolean) => {};

  function takeMishap(request: RawRequest) {
    const next = forecast.find(({ path }) => request.path.startsWith(path));
    forecast = forecast.filter(other => other !== next);
    return next ? MISHAPS[next.mishap] : {};
  }

  async function deliver(request: RawRequest, mishap) {
    if (mishap.isCut) {
      return host.hearMostOf(request);
    }
    if (mishap.isLost || mishap.instead) {
      return mishap.instead;
    }
    const answer = await (mishap.findsDiskFull
      ? host.answerWithFullDisk(request)
      : host.answer(request));
    witness.exchange(request, answer);
    return mishap.losesAnswer ? undefined : answer;
  }

  function send({ method, url, headers, body = '', signal }) {
    const path = url.slice(SERVER_ADDRESS.length);
    const request = { method, path, headers, body: Buffer.from(body) };
    const mishap: any = isOnline ? takeMishap(request) : MISHAPS['is lost'];
    const { delay = LATENCY, answerDelay = LATENCY, echoAfter } = mishap;
    if (echoAfter) {
      timeline.after(echoAfter, () => deliver(request, {}));
    }
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      timeline.after(delay, async () => {
        const answer = await deliver(request, mishap);
        if (!mishap.hangs) {
          timeline.after(answerDelay, () =>
            answer && isOnline ? resolve(answer) : reject('The link dropped.'),
          );
        }
      });
    });
  }

  function openSocket(url: string, listener) {
    let socket: WebSocket | undefined;
    const line = { isSilent: false, drop: () => socket?.terminate() };
    const carry = (work: () => void) =>
      timeline.after(LATENCY, () => line.isSilent || work());

    carry(() => {
      if (!isOnline) {
        return listener.onClose();
      }
      sockets.add(line);
      socket = new WebSocket(url, {
        createConnection: host.connect,
        perMessageDeflate: false,
      })
        .on('open', () => carry(listener.onOpen))
        .on('message', data => {
          witness.event(JSON.parse(String(data)));
          carry(() => listener.onMessage(String(data)));
        })
        // A close follows every error.
        .on('error', () => {})
        .on('close', code => {
          sockets.delete(line);
          carry(() => listener.onClose(code));
        });
    });
    return {
      send: (text: string) => carry(() => socket?.send(text)),
      close: () => timeline.after(LATENCY, line.drop),
    };
  }

  const dropSockets = () => sockets.forEach(({ drop }) => drop());

  return {
    dropSockets,
    silenceSockets: () => sockets.forEach(line => (line.isSilent = true)),
    foresee: (path: string, mishap) => forecast.push({ path, mishap }),
    clearUp: () => (forecast = []),
    setOnline(isOnlineNow: boolean) {
      if (isOnline !== isOnlineNow) {
        isOnline = isOnlineNow;
        dropSockets();
        onConnectivity(isOnline);
      }
    },
    networkFor: (fileAt: (path: string) => Buffer) => ({
      send,
      openSocket,
      upload: ({ fields, path, headers, ...request }) =>
        send({
          ...request,
          method: 'POST',
          headers: {
            ...headers,
            'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
          },
          body: toMultipart(fields, fileAt(path)),
        }),
      watchConnectivity(_serverAddress, listener) {
        onConnectivity = listener;
        listener(isOnline);
        return () => (onConnectivity = () => {});
      },
    }),
  };
}
