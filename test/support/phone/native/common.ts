export const EVENT_SOURCE = { addListener() {}, removeListeners() {} };

/** Node's own, taken before a phone's JavaScript replaces them. */
export const {
  fetch: nodeFetch,
  FormData: NodeFormData,
  Blob: NodeBlob,
} = globalThis;

export function nativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

export function foldersOf({ os, home }) {
  return {
    documents: `${home}/documents`,
    caches: `${home}/caches`,
    temporary: os === 'ios' ? `${home}/tmp` : `${home}/caches`,
  };
}
