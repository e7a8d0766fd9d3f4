import { parse, v7 } from 'uuid';
import type { Device } from './device.types';

/** Its ids begin with the time, so new rows share a few pages of an index and do not dirty one each. */
export function standardRandom(randomUuid: () => string): Device['random'] {
  return {
    uuid: () => v7({ random: parse(randomUuid()) }),
    fraction: Math.random,
  };
}
