import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { KeyValueStore } from '../../../src/services/device/device.types';
import type {
  FileLabel,
  FileStore,
  LooseFile,
} from '../../../src/services/device/files.types';
import { Failure } from '../../../src/services/failure';

export type Storage = ReturnType<typeof createStorage>;

type Content = string | Uint8Array;

/** A device's disk, in a real directory. */
export function createStorage(directory: string) {
  const disk = {
    isFull: false,
    freeBytes: (8 * 2 ** 30) as number | undefined,
  };
  /** What the user has been shown in a viewer, and given to save. */
  const opened: (FileLabel & { content: Buffer })[] = [];
  const offered: typeof opened = [];
  const cache = join(directory, 'cache');
  const locate = (path: string) => join(directory, 'documents', path);

  function checkSpace() {
    if (disk.isFull) {
      throw new Failure('disk_full');
    }
  }

  function write(file: string, content: Content) {
    checkSpace();
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
  }

  const remove = (file: string) =>
    fs.rmSync(file, { recursive: true, force: true });

  function read(uri: string): Buffer {
    return uri.startsWith('data:')
      ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
      : fs.readFileSync(fileURLToPath(uri));
  }

  function looseFile(content: Content, name = 'file'): LooseFile {
    const file = join(cache, randomUUID());
    fs.mkdirSync(cache, { recursive: true });
    fs.writeFileSync(file, content);
    const uri = pathToFileURL(file).href;
    return { uri, name, bytes: Buffer.byteLength(content) };
  }

  function keyValueStore(name: string): KeyValueStore {
    const fileOf = (key: string) =>
      join(directory, name, encodeURIComponent(key));
    return {
      getItem: async key =>
        fs.existsSync(fileOf(key))
          ? fs.readFileSync(fileOf(key), 'utf8')
          : null,
      setItem: async (key, value) => write(fileOf(key), value),
      removeItem: async key => remove(fileOf(key)),
    };
  }

  const files: FileStore = {
    read: async (uri, length) => new Uint8Array(read(uri).subarray(0, length)),
    async keep(uri, path) {
      const content = read(uri);
      write(locate(path), content);
      await files.discard(uri);
      const sha256 = createHash('sha256').update(content).digest('hex');
      return { bytes: content.length, sha256 };
    },
    async discard(uri) {
      if (uri.startsWith('file:')) {
        remove(fileURLToPath(uri));
      }
    },
    uriOf: async path =>
      fs.existsSync(locate(path))
        ? pathToFileURL(locate(path)).href
        : undefined,
    list: async folder =>
      fs.existsSync(locate(folder)) ? fs.readdirSync(locate(folder)) : [],
    remove: async path => remove(locate(path)),
    async open(path, label) {
      opened.push({ ...label, content: fs.readFileSync(locate(path)) });
    },
    async offer(content, label) {
      offered.push({ ...label, content: Buffer.from(content) });
    },
    clearCaches: async () => remove(cache),
    freeBytes: async () => disk.freeBytes,
  };

  return {
    disk,
    opened,
    offered,
    files,
    checkSpace,
    looseFile,
    keyValueStore,
    readKept: (path: string) => fs.readFileSync(locate(path)),
    writeKept: (path: string, content: Content) => write(locate(path), content),
  };
}
