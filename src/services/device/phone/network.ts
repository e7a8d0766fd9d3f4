import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import { MINUTE } from '../../../../domain/time';
import type { FileTransfer, Network } from '../network.types';
import { postForm, standardNetwork } from '../standardNetwork';
import { files } from './files';
import { toError } from './nativeError';
import { keptPath, newLoosePath, toUri } from './paths';

/** The library's own limits are seconds. The caller's signal is what ends a stalled download. */
const PATIENCE = 10 * MINUTE;
const PROGRESS_INTERVAL_MS = 200;

function fetchInto(
  toFile: string,
  { url, headers, signal, onProgress }: FileTransfer,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('The download did not finish.'));
    if (signal.aborted) {
      giveUp();
      return;
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: PATIENCE,
      readTimeout: PATIENCE,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
      // On iOS a broken download that could be resumed never settles its promise.
      resumable: giveUp,
    });
    promise.then(
      ({ statusCode }) => resolve(statusCode),
      error => reject(toError(error)),
    );
    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      giveUp();
    });
  });
}

export const network: Network = {
  ...standardNetwork,

  // iOS would re-encode a file whose path ends in .jpg or .png. Kept media have no ending.
  upload: request =>
    postForm(request, form =>
      form.append('file', {
        uri: toUri(keptPath(request.path)),
        name: 'file',
        type: request.mime,
      }),
    ),

  async download(request) {
    const partial = newLoosePath();
    try {
      const status = await fetchInto(partial, request);
      if (status === 200) {
        await files.keep(toUri(partial), request.path);
      }
      return { status };
    } finally {
      await files.discard(toUri(partial));
    }
  },

  // Left alone the library probes Google. Sync and the socket find out if the server answers.
  watchConnectivity(_serverAddress, listener) {
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let lastLink: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      // A move from Wi-Fi to mobile data counts as a change. One in signal strength does not.
      const link = `${type} ${isConnected}`;
      if (link !== lastLink) {
        lastLink = link;
        listener(isConnected !== false);
      }
    });
  },
};
