import { URL } from 'node:url';
import { WebSocket } from 'ws';
import type {
  HttpResponse,
  Network,
} from '../../../src/services/device/network.types';
import { standardNetwork } from '../../../src/services/device/standardNetwork';
import { createObservable } from '../../../src/services/observable';
import type { Storage } from './storage';

export interface SeenRequest {
  /** Such as `POST /sync/push`. */
  route: string;
  url: string;
  body?: string | Uint8Array;
  fields?: Record<string, string>;
  signal: AbortSignal;
}

/** Stands between device and server. It may pass the request on, answer it itself, or throw. */
export type Interceptor = (
  request: SeenRequest,
  passOn: () => Promise<HttpResponse>,
) => Promise<HttpResponse> | HttpResponse;

/** Real HTTP and WebSockets, with an airplane-mode switch. */
export function createTestNetwork({ readKept, writeKept }: Storage) {
  const connectivity = createObservable(true);
  const requests: SeenRequest[] = [];
  const heard: string[] = [];
  const sockets = new Set<WebSocket>();
  let interceptor: Interceptor | undefined;

  function checkOnline() {
    if (!connectivity.get()) {
      throw new Error('The device is offline.');
    }
  }

  async function exchange(
    method: string,
    request: Omit<SeenRequest, 'route'>,
    passOn: () => Promise<HttpResponse>,
  ) {
    const route = `${method} ${new URL(request.url).pathname}`;
    const seen = { ...request, route };
    requests.push(seen);
    checkOnline();
    const response = await new Promise<HttpResponse>((resolve, reject) => {
      request.signal.addEventListener('abort', reject);
      Promise.resolve(interceptor ? interceptor(seen, passOn) : passOn()).then(
        resolve,
        reject,
      );
    });
    checkOnline();
    return response;
  }

  const network: Network = {
    send: request =>
      exchange(request.method, request, () => standardNetwork.send(request)),

    upload: request =>
      exchange('POST', request, async () => {
        const { url, headers, signal, fields, path, mime } = request;
        const form = new FormData();
        Object.entries(fields).forEach(entry => form.append(...entry));
        form.append('file', new Blob([readKept(path)], { type: mime }), 'file');
        request.onProgress(0.5);
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body: form,
          signal,
        });
        request.onProgress(1);
        return { status: response.status, text: await response.text() };
      }),

    download: request =>
      exchange('GET', request, async () => {
        const { url, headers, signal, path } = request;
        const response = await fetch(url, { headers, signal });
        const content = Buffer.from(await response.arrayBuffer());
        if (response.status === 200) {
          writeKept(path, content);
        }
        return { status: response.status, text: '' };
      }),

    openSocket(url, listener) {
      const socket = new WebSocket(url);
      sockets.add(socket);
      socket.on('open', () => listener.onOpen());
      socket.on('message', data => {
        heard.push(String(data));
        listener.onMessage(String(data));
      });
      // A close follows every error.
      socket.on('error', () => {});
      socket.on('close', code => {
        sockets.delete(socket);
        listener.onClose(code);
      });
      if (!connectivity.get()) {
        socket.terminate();
      }
      return {
        send: text => socket.send(text),
        close: () => socket.terminate(),
      };
    },

    watchConnectivity(_serverAddress, listener) {
      listener(connectivity.get());
      return connectivity.subscribe(listener);
    },
  };

  return {
    network,
    /** Every request that was tried, oldest first. */
    requests,
    /** Every message that a socket has brought. */
    heard,
    /** The open sockets. */
    sockets,
    setOnline(isOnline: boolean) {
      connectivity.set(isOnline);
      if (!isOnline) {
        sockets.forEach(socket => socket.terminate());
      }
    },
    /** Replaces the interceptor, or removes it. */
    intercept(next?: Interceptor) {
      interceptor = next;
    },
  };
}
