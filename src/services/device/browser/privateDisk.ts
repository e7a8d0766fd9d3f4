import { Failure } from '../../failure';

export function isNamed(error: unknown, name: string): boolean {
  return error instanceof Error && error.name === name;
}

export function reportFullDisk(error: unknown): never {
  throw isNamed(error, 'QuotaExceededError') ? new Failure('disk_full') : error;
}

function ignoreMissing(error: unknown): undefined {
  if (!isNamed(error, 'NotFoundError')) {
    throw error;
  }
}

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

async function placeOf(path: string, create = false) {
  const names = path.split('/');
  const name = names.pop() ?? '';
  return { folder: await folderAt(names, create), name };
}

async function fileAt(path: string, create = false) {
  const { folder, name } = await placeOf(path, create);
  return folder.getFileHandle(name, { create });
}

/** The origin's private file system, by path. */
export const privateDisk = {
  async read(path: string): Promise<Blob | undefined> {
    const file = await fileAt(path)
      .then(handle => handle.getFile())
      .catch(ignoreMissing);
    // Content appears all at once, so an empty file is a write that never finished.
    return file?.size ? file : undefined;
  },

  write(path: string, content: ReadableStream<Uint8Array>): Promise<void> {
    return fileAt(path, true)
      .then(async handle => content.pipeTo(await handle.createWritable()))
      .catch(reportFullDisk);
  },

  async list(path: string): Promise<string[]> {
    const folder = await folderAt(path.split('/')).catch(ignoreMissing);
    const names = [];
    for await (const name of folder?.keys() ?? []) {
      names.push(name);
    }
    // Chromium lists its own copy of a file that is being written.
    return names.filter(name => !name.endsWith('.crswap'));
  },

  remove(path: string): Promise<void> {
    return placeOf(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ignoreMissing);
  },
};

export async function keptFile(path: string, type: string): Promise<Blob> {
  const file = await privateDisk.read(path);
  if (!file) {
    throw new Failure('file_missing');
  }
  return new Blob([file], { type });
}
