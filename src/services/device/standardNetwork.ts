import type { HttpResponse, Network, UploadRequest } from './network.types';

/** The calls that phones and browsers make alike. */
export const standardNetwork: Pick<Network, 'send' | 'openSocket'> = {
  async send({ url, body, ...options }) {
    const response = await fetch(url, {
      ...options,
      body: body as RequestInit['body'],
    });
    return { status: response.status, text: await response.text() };
  },

  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = event => listener.onMessage(String(event.data));
    socket.onclose = event => listener.onClose(event.code);
    return socket;
  },
};

/** Uses XMLHttpRequest because `fetch` cannot report an upload's progress. */
export function postForm(
  { url, headers, fields, signal, onProgress }: UploadRequest,
  appendFile: (form: FormData) => void,
): Promise<HttpResponse> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  appendFile(form);

  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('The upload did not finish.'));
    if (signal.aborted) {
      giveUp();
      return;
    }
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({ status: request.status, text: request.responseText });
    request.onerror = giveUp;
    request.onabort = giveUp;
    request.ontimeout = giveUp;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
