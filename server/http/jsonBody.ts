import { json, type RequestHandler } from 'express';
import { Refusal } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';

/** Enough for any request that is not a push. */
export const SMALL_BODY_BYTES = 16 * 1024;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

/** Looks at the bytes, since parsing megabytes of brackets is itself slow. */
function isNestedTooDeep(bytes: Buffer): boolean {
  let depth = 0;
  for (let at = 0; at < bytes.length && depth <= LIMITS.nestingDepth; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      while (++at < bytes.length && bytes[at] !== QUOTE) {
        at += bytes[at] === BACKSLASH ? 1 : 0;
      }
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
  return depth > LIMITS.nestingDepth;
}

/** Reads a JSON body, gzipped or not. The limit holds for its inflated size too. */
export function jsonBody(limitBytes: number): RequestHandler {
  const parse = json({
    limit: limitBytes,
    verify(_request, _response, bytes, encoding) {
      if (encoding !== 'utf-8') {
        throw new Refusal('invalid_input', 'The body must be UTF-8.');
      }
      if (isNestedTooDeep(bytes)) {
        throw new Refusal(
          'invalid_input',
          `The body is nested more than ${LIMITS.nestingDepth} levels deep.`,
        );
      }
    },
  });
  return (request, response, next) => {
    // Express would wait for the whole of an oversized body before refusing it.
    if (Number(request.headers['content-length']) > limitBytes) {
      throw new Refusal('too_large');
    }
    parse(request, response, next);
  };
}
