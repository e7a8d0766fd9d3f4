import type { Readable } from 'node:stream';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';

const BODY_BYTES = LIMITS.fileBytes + 2 ** 16;

const PART_LIMITS = {
  fileSize: LIMITS.fileBytes,
  files: 1,
  fields: 16,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};

/** Only the disk's errors are the server's fault. All others come from the body. */
function explain(error: NodeJS.ErrnoException): Error {
  if (error instanceof Refusal || error.syscall) {
    return error;
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal('file_too_large')
    : new Refusal('invalid_input', `multipart: ${error.message}`);
}

/** Streams the part `file` into `take`, with the fields before it, and waits for the body's end. */
export function readMultipart<Taken>(
  request: Request,
  response: Response,
  take: (fields: unknown, content: AsyncIterable<Buffer>) => Promise<Taken>,
): Promise<Taken> {
  return new Promise((resolve, reject) => {
    if (Number(request.headers['content-length']) > BODY_BYTES) {
      throw new Refusal('file_too_large');
    }
    let content: Readable | undefined;
    let taken: Promise<Taken> | undefined;
    const storage: multer.StorageEngine = {
      _handleFile(_request, { stream }, done) {
        content = stream;
        taken = take(request.body, stream);
        taken.then(() => done(), done);
      },
      _removeFile: (_request, _file, done) => done(null),
    };
    const parse = multer({ storage, limits: PART_LIMITS }).single('file');
    parse(request, response, (error?: unknown) => {
      if (error) {
        reject(explain(error as Error));
      } else if (taken) {
        resolve(taken);
      } else {
        reject(new Refusal('invalid_input', 'file: missing'));
      }
    });

    // multer reads a refused body to its end, and one without a stated length may have none.
    let received = 0;
    request.on('data', ({ length }: Buffer) => {
      received += length;
      if (received > BODY_BYTES && received - length <= BODY_BYTES) {
        response.set('Connection', 'close');
        reject(new Refusal('file_too_large'));
        content?.destroy();
      }
    });
  });
}
