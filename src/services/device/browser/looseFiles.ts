import { Failure } from '../../failure';

export type LooseFiles = ReturnType<typeof createLooseFiles>;

function decodeDataUri(uri: string): Blob {
  const text = atob(uri.slice(uri.indexOf(',') + 1));
  return new Blob([Uint8Array.from(text, letter => letter.charCodeAt(0))]);
}

/** The blobs behind the URIs that the app holds. The content policy lets nobody fetch those. */
export function createLooseFiles() {
  const blobs = new Map<string, Blob>();

  function release(uri: string) {
    blobs.delete(uri);
    URL.revokeObjectURL(uri);
  }

  return {
    add(blob: Blob): string {
      const uri = URL.createObjectURL(blob);
      blobs.set(uri, blob);
      return uri;
    },
    get(uri: string): Blob {
      const blob = uri.startsWith('data:')
        ? decodeDataUri(uri)
        : blobs.get(uri);
      if (!blob) {
        throw new Failure('file_missing');
      }
      return blob;
    },
    has: (uri: string) => blobs.has(uri),
    release,
    releaseAll: () => [...blobs.keys()].forEach(release),
  };
}

export function reportUnreadable(): never {
  throw new Failure('file_unreadable');
}
