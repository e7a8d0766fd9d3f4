import { constants } from 'node:zlib';
import compression from 'compression';

/** Higher levels cost the server more time than they save even a weak link. */
export function compress() {
  return compression({
    // Less than this arrives in the first few packets anyway.
    threshold: '4kb',
    level: constants.Z_BEST_SPEED,
    brotli: {
      chunkSize: 2 ** 17,
      params: { [constants.BROTLI_PARAM_QUALITY]: 2 },
    },
  });
}
