import { open } from 'node:fs/promises';

/** Flushes a file or a folder. A rename is on disk only once its folder has been flushed. */
export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
