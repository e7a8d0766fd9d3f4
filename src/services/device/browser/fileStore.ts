import { bytesToHex } from '@noble/hashes/utils';
import { MINUTE } from '../../../../domain/time';
import type { FileStore } from '../files.types';
import { reportUnreadable, type LooseFiles } from './looseFiles';
import { keptFile, privateDisk } from './privateDisk';

export function createFileStore(looseFiles: LooseFiles): FileStore {
  const urisByPath = new Map<string, string>();

  async function read(uri: string, length?: number) {
    const part = looseFiles.get(uri).slice(0, length);
    return new Uint8Array(await part.arrayBuffer().catch(reportUnreadable));
  }

  function forgetUris(path: string) {
    for (const [shownPath, uri] of urisByPath) {
      if (`${shownPath}/`.startsWith(`${path}/`)) {
        urisByPath.delete(shownPath);
        looseFiles.release(uri);
      }
    }
  }

  function download(href: string, name: string) {
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    // Nothing tells a page when its download has been read.
    setTimeout(() => looseFiles.release(href), MINUTE);
  }

  return {
    read,
    list: privateDisk.list,

    async keep(uri, path) {
      const content = await read(uri);
      const digest = await crypto.subtle.digest('SHA-256', content);
      await privateDisk.write(path, new Blob([content]).stream());
      looseFiles.release(uri);
      forgetUris(path);
      return {
        bytes: content.length,
        sha256: bytesToHex(new Uint8Array(digest)),
      };
    },

    discard: async uri => looseFiles.release(uri),

    async uriOf(path) {
      const file = await privateDisk.read(path);
      if (!file) {
        return undefined;
      }
      const known = urisByPath.get(path);
      const uri = known && looseFiles.has(known) ? known : looseFiles.add(file);
      urisByPath.set(path, uri);
      return uri;
    },

    async remove(path) {
      forgetUris(path);
      await privateDisk.remove(path);
    },

    async open(path, { name, mime }) {
      const uri = looseFiles.add(await keptFile(path, mime));
      // After a slow fetch the tap is too long ago for the browser to allow a new tab.
      if (!window.open(uri)) {
        download(uri, name);
      }
    },

    async offer(content, { name, mime }) {
      const blob = new Blob([content as BlobPart], { type: mime });
      download(looseFiles.add(blob), name);
    },

    async clearCaches() {
      urisByPath.clear();
      looseFiles.releaseAll();
    },

    async freeBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? undefined : Math.max(quota - usage, 0);
    },
  };
}
