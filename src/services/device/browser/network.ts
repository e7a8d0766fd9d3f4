import type { Network } from '../network.types';
import { postForm, standardNetwork } from '../standardNetwork';
import { listen } from './listen';
import { keptFile, privateDisk } from './privateDisk';

function countBytes(onCount: (bytes: number) => void) {
  let bytes = 0;
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      bytes += chunk.length;
      onCount(bytes);
      output.enqueue(chunk);
    },
  });
}

export const network: Network = {
  ...standardNetwork,

  async upload(request) {
    const file = await keptFile(request.path, request.mime);
    return postForm(request, form => form.append('file', file));
  },

  async download({ url, headers, path, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (response.status === 200 && response.body) {
      const total = Number(response.headers.get('Content-Length')) || Infinity;
      const counter = countBytes(bytes =>
        onProgress(Math.min(bytes / total, 1)),
      );
      await privateDisk.write(path, response.body.pipeThrough(counter));
    }
    return { status: response.status };
  },

  watchConnectivity(_serverAddress, listener) {
    const report = () => listener(navigator.onLine);
    report();
    return listen(window, ['online', 'offline'], report);
  },
};
