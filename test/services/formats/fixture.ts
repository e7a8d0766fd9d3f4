import { join } from 'node:path';
import { createTestDevice } from '../../support/device';

export const FIXTURES = join(__dirname, 'fixtures');

/** A device files its data under the server's address, so that stays the same whatever the port. */
export const SERVER_ADDRESS = 'http://localhost';

export function deviceIn(directory: string, server: { url: string }) {
  const device = createTestDevice({ directory });
  const { send, upload, download, openSocket } = device.network;
  const reroute = (url: string) =>
    url.replace(/^\w+:\/\/localhost/, server.url);
  const rerouted = call => request =>
    call({ ...request, url: reroute(request.url) });
  Object.assign(device.network, {
    send: rerouted(send),
    upload: rerouted(upload),
    download: rerouted(download),
    openSocket: (url, listener) => openSocket(reroute(url), listener),
  });
  return device;
}
