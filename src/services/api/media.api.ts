import { Refusal, type ErrorCode } from '../../../domain/errors';
import type { UploadResponse } from '../../../domain/protocol';
import { MINUTE } from '../../../domain/time';
import type { UploadRequest } from '../device/network.types';
import { Failure } from '../failure';
import { readAnswer, uploadAnswer } from './answers';
import type { Client } from './client';
import { withTimeLimit } from './http';

const STALL_LIMIT = MINUTE;

/** A download gives no body to read the code from. */
const DOWNLOAD_REFUSALS: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  410: 'erased',
};

export function uploadFile(
  client: Client,
  file: Omit<UploadRequest, 'url' | 'headers' | 'signal'>,
): Promise<UploadResponse> {
  const { link } = client;
  return client.authorised(async headers => {
    const response = await withTimeLimit(
      link,
      STALL_LIMIT,
      (signal, noteProgress) =>
        link.device.network.upload({
          ...file,
          url: `${link.serverAddress}/media`,
          headers,
          signal,
          onProgress(fraction) {
            noteProgress();
            file.onProgress(fraction);
          },
        }),
    );
    return readAnswer(response, uploadAnswer);
  });
}

export function downloadFile(
  client: Client,
  apiPath: string,
  path: string,
): Promise<void> {
  const { link } = client;
  const url = link.serverAddress + apiPath;
  return client.authorised(async headers => {
    const { status } = await withTimeLimit(
      link,
      STALL_LIMIT,
      (signal, onProgress) =>
        link.device.network.download({
          url,
          headers,
          path,
          signal,
          onProgress,
        }),
    );
    if (status !== 200) {
      const code = DOWNLOAD_REFUSALS[status];
      throw code ? new Refusal(code) : new Failure('unreachable');
    }
  });
}
