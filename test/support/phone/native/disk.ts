import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import * as fs from 'node:fs';
import { EVENT_SOURCE, foldersOf, nativeError, nodeFetch } from './common';

/** After react-native-fs's ReactNativeFsModule.kt, ReactNativeFs.mm and their downloaders. */
export function createDisk(host) {
  const isIos = host.os === 'ios';
  const folders = foldersOf(host);
  const events = new EventEmitter();
  const downloads = new Map();
  Object.values(folders).forEach(path =>
    fs.mkdirSync(path, { recursive: true }),
  );

  const subscribeTo = name => listener => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };

  async function downloadFile({ jobId, fromUrl, toFile, headers }) {
    const download = new AbortController();
    downloads.set(jobId, download);
    const response = await nodeFetch(fromUrl, {
      headers,
      signal: download.signal,
    });
    const contentLength = Number(response.headers.get('content-length') ?? -1);
    try {
      for await (const chunk of response.ok ? response.body : []) {
        fs.appendFileSync(toFile, chunk);
        const bytesWritten = fs.statSync(toFile).size;
        events.emit('progress', { jobId, contentLength, bytesWritten });
      }
    } catch (error) {
      if (!isIos) {
        throw error;
      }
      events.emit('resumable', { jobId });
      return new Promise(() => {});
    }
    return { jobId, statusCode: response.status };
  }

  const ReactNativeFs = {
    getConstants: () => ({
      DocumentDirectoryPath: folders.documents,
      CachesDirectoryPath: folders.caches,
      TemporaryDirectoryPath: folders.temporary,
    }),
    exists: async path => fs.existsSync(path),
    stat: async path => ({ size: fs.statSync(path).size }),
    unlink: async path => fs.rmSync(path, { recursive: true }),
    readFile: async path => fs.readFileSync(path, 'base64'),
    copyFile: async (from, into) => fs.copyFileSync(from, into),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    readDir: async folder =>
      fs.readdirSync(folder).map(name => ({ name, path: `${folder}/${name}` })),
    read: async (path, length, position) =>
      fs.readFileSync(path).toString('base64', position, position + length),

    async mkdir(path, options) {
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) {
        disk.notBackedUp.add(path);
      }
    },

    async writeFile(path, base64) {
      if (disk.freeBytes > 0 && disk.freeBytes < base64.length) {
        throw isIos
          ? nativeError(
              'ENOENT',
              `ENOENT: no such file or directory, open '${path}'`,
            )
          : nativeError(
              'RNFS',
              'write failed: ENOSPC (No space left on device)',
            );
      }
      fs.writeFileSync(path, base64, 'base64');
    },

    async moveFile(from, into) {
      if (isIos && fs.existsSync(into)) {
        throw nativeError('NSCocoaErrorDomain:516');
      }
      fs.renameSync(from, into);
    },

    downloadFile,
    stopDownload: jobId => downloads.get(jobId).abort(),
    onDownloadProgress: subscribeTo('progress'),
    onDownloadResumable: subscribeTo('resumable'),
  };

  const disk = {
    ...folders,
    freeBytes: 2 ** 33,
    notBackedUp: new Set<string>(),
    looseFiles: () =>
      [...new Set([folders.caches, folders.temporary])].flatMap(folder =>
        fs
          .readdirSync(folder, { recursive: true, withFileTypes: true })
          .filter(entry => entry.isFile())
          .map(({ name }) => name),
      ),
    modules: {
      ReactNativeFs,
      RNDeviceInfo: {
        ...EVENT_SOURCE,
        getFreeDiskStorage: async () => disk.freeBytes,
      },
    },
  };
  return disk;
}
