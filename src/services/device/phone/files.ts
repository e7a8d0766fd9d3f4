import { getFreeDiskStorage } from 'react-native-device-info';
import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import { fromByteArray, toByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { LIMITS } from '../../../../domain/limits';
import { Failure } from '../../failure';
import type { FileLabel, FileStore } from '../files.types';
import { toError } from './nativeError';
import { keptPath, newLoosePath, toDiskPath, toUri } from './paths';

/** Short enough for a 255-byte file name in any script. */
const NAME_LENGTH = 60;

async function freeBytes() {
  const bytes = await getFreeDiskStorage();
  return bytes > 0 ? bytes : undefined;
}

/** iOS reports some writes to a full disk as a missing file, so the free space decides too. */
export async function explainCopyError(rejection: unknown): Promise<Failure> {
  const error = toError(rejection);
  const isFull =
    error instanceof Failure ||
    ((await freeBytes()) ?? Infinity) < LIMITS.fileBytes;
  return new Failure(isFull ? 'disk_full' : 'file_unreadable', error.message);
}

async function erase(diskPath: string) {
  if (await fs.exists(diskPath)) {
    await fs.unlink(diskPath);
  }
}

async function create(target: string, write: () => Promise<void>) {
  try {
    await fs.mkdir(target.slice(0, target.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    // iOS moves nothing onto an existing file.
    await erase(target);
    await write();
  } catch (error) {
    throw await explainCopyError(error);
  }
}

function loosePathNamed(name: string): string {
  const letters = [...name.replace(/[^\p{L}\p{N} .()-]/gu, '_')];
  return `${newLoosePath()}/${letters.slice(-NAME_LENGTH).join('')}`;
}

/** iOS picks its viewer by the name's ending. */
function nameForViewer({ name, mime }: FileLabel): string {
  return `${name.replace(/\.\w+$/, '')}.${mime.split('/')[1]}`;
}

export const files: FileStore = {
  async read(uri, length) {
    const source = toDiskPath(uri);
    try {
      return toByteArray(
        await (length === undefined
          ? fs.readFile(source, 'base64')
          : fs.read(source, length, 0, 'base64')),
      );
    } catch (error) {
      throw new Failure('file_unreadable', toError(error).message);
    }
  },

  async keep(uri, path) {
    const target = keptPath(path);
    await create(target, () =>
      uri.startsWith('data:')
        ? fs.writeFile(target, uri.slice(uri.indexOf(',') + 1), 'base64')
        : fs.moveFile(toDiskPath(uri), target),
    );
    const [{ size }, sha256] = await Promise.all([
      fs.stat(target),
      fs.hash(target, 'sha256'),
    ]);
    return { bytes: size, sha256 };
  },

  discard: uri => erase(toDiskPath(uri)),

  async uriOf(path) {
    const source = keptPath(path);
    return (await fs.exists(source)) ? toUri(source) : undefined;
  },

  async list(folder) {
    const source = keptPath(folder);
    return (await fs.exists(source)) ? fs.readdir(source) : [];
  },

  remove: path => erase(keptPath(path)),

  async open(path, label) {
    const copy = loosePathNamed(nameForViewer(label));
    await create(copy, () => fs.copyFile(keptPath(path), copy));
    try {
      await viewDocument({ uri: toUri(copy), mimeType: label.mime });
    } catch (error) {
      throw isErrorWithCode(error) &&
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
        ? new Failure('no_viewer')
        : error;
    }
  },

  async offer(content, { name, mime }) {
    const target = loosePathNamed(name);
    await create(target, () =>
      typeof content === 'string'
        ? fs.writeFile(target, content, 'utf8')
        : fs.writeFile(target, fromByteArray(content), 'base64'),
    );
    await shareAsync(toUri(target), { mimeType: mime });
  },

  async clearCaches() {
    for (const folder of [fs.CachesDirectoryPath, fs.TemporaryDirectoryPath]) {
      // The system keeps a few entries of its own there, which no app may remove.
      await Promise.allSettled(
        (await fs.readDir(folder)).map(({ path }) => fs.unlink(path)),
      );
    }
    await Image.clearMemoryCache();
  },

  freeBytes,
};
