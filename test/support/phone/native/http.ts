import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { EVENT_SOURCE, NodeBlob, nodeFetch, NodeFormData } from './common';

/** After Expo's fetch module, React Native's networking module and netinfo's. */
export function createHttp({ os, emit }) {
  const uploads: AbortController[] = [];
  const requestedUrls: string[] = [];
  let link = { type: 'wifi', isConnected: true };

  function request(url, options) {
    requestedUrls.push(url);
    const isReachable = link.isConnected && url.startsWith('http://127.0.0.1:');
    return isReachable
      ? nodeFetch(url, options)
      : Promise.reject(new Error('No route to host'));
  }

  class NativeResponse extends EventEmitter {
    get status() {
      return this.answer.status;
    }
    get _rawHeaders() {
      return [...this.answer.headers];
    }
    text() {
      return this.answer.text();
    }
    arrayBuffer() {
      return this.answer.arrayBuffer();
    }
  }

  class NativeRequest {
    aborter = new AbortController();
    constructor(private response) {}
    async start(url, { method, headers }, body) {
      const { signal } = this.aborter;
      this.response.answer = await request(url, {
        method,
        headers,
        body,
        signal,
      });
    }
    cancel() {
      this.aborter.abort();
    }
  }

  function contentOf({ uri, type }) {
    const isReEncoded = os === 'ios' && /\.(jpg|png)$/.test(uri);
    return new NodeBlob(
      [isReEncoded ? 'other bytes' : readFileSync(fileURLToPath(uri))],
      { type },
    );
  }

  async function postForm(id, { method, url, headers, data }) {
    const body = new NodeFormData();
    for (const part of data.formData) {
      body.append(part.fieldName, part.string ?? contentOf(part));
    }
    emit('didSendNetworkData', [id, 1, 2]);
    const { signal } = uploads[id - 1];
    const answer = await request(url, { method, headers, body, signal });
    emit('didReceiveNetworkResponse', [id, answer.status, {}, url]);
    emit('didReceiveNetworkData', [id, await answer.text()]);
  }

  const Networking = {
    sendRequest(query, reportId) {
      const id = uploads.push(new AbortController());
      reportId(id);
      postForm(id, query).then(
        () => emit('didCompleteNetworkResponse', [id, '']),
        error => emit('didCompleteNetworkResponse', [id, error.message]),
      );
    },
    abortRequest: id => uploads[id - 1].abort(),
  };

  return {
    requestedUrls,
    setLink(next) {
      link = next;
      emit('netInfo.networkStatusDidChange', link);
    },
    modules: {
      Networking,
      RNCNetInfo: {
        ...EVENT_SOURCE,
        configure() {},
        getCurrentState: async () => link,
      },
    },
    expoModules: { ExpoFetchModule: { NativeRequest, NativeResponse } },
  };
}
