import { constants } from 'node:zlib';
import compression from 'compression';

/** Higher levels cost the server more time than they save even a weak link. */
export function compress() {
  return compression({
    level: constants.Z_BEST_SPEED,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
}
