import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { FILE_HEAD_BYTES, mediaTypeOf } from '../../domain/fileType';
import type { MediaType } from '../../domain/media';
import { flushToDisk } from '../flushToDisk';

export const MEDIA_FOLDER = 'media';

/** What a file's own content says about it. */
export interface FileFacts {
  bytes: number;
  sha256: string;
  mime?: MediaType;
}

/** A file on its way in. Nothing of it outlasts `discard`, unless it was kept before. */
export interface IncomingFile {
  write(content: AsyncIterable<Buffer>): Promise<FileFacts>;
  keepAs(remoteKey: string): Promise<void>;
  discard(): Promise<void>;
}

export interface MediaFolder {
  path: string;
  expect(): IncomingFile;
}

async function writeAndMeasure(
  path: string,
  content: AsyncIterable<Buffer>,
): Promise<FileFacts> {
  const digest = createHash('sha256');
  const head = Buffer.alloc(FILE_HEAD_BYTES);
  let bytes = 0;
  async function* measured() {
    for await (const chunk of content) {
      if (bytes < head.length) {
        chunk.copy(head, bytes);
      }
      bytes += chunk.length;
      digest.update(chunk);
      yield chunk;
    }
  }
  await writeFile(path, measured(), { mode: 0o600, flush: true });
  return {
    bytes,
    sha256: digest.digest('hex'),
    mime: mediaTypeOf(head.subarray(0, bytes)),
  };
}

/** Also clears away the uploads that the last stop cut off. */
export function openMediaFolder(dataDir: string): MediaFolder {
  const path = resolve(dataDir, MEDIA_FOLDER);
  const incoming = resolve(dataDir, 'incoming');
  rmSync(incoming, { recursive: true, force: true });
  for (const folder of [path, incoming]) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
  }

  function expect(): IncomingFile {
    const partial = join(incoming, randomUUID());
    let writing: Promise<FileFacts> | undefined;
    return {
      write(content) {
        writing = writeAndMeasure(partial, content);
        return writing;
      },
      async keepAs(remoteKey) {
        await rename(partial, join(path, remoteKey));
        await flushToDisk(path);
      },
      async discard() {
        await Promise.allSettled([writing]);
        await rm(partial, { force: true });
      },
    };
  }
  return { path, expect };
}
