import { gzipSync, strToU8 } from 'fflate';
import type { PushResponse } from '../../../domain/protocol';
import { MINUTE, SECOND, toInstant } from '../../../domain/time';
import { pullAnswer, pushAnswer, type PulledPage } from './answers';
import type { Client } from './client';

/** These calls report no progress, so their limits allow for a whole page on a 2G link. */
const PULL_TIME_LIMIT = 3 * MINUTE;
const SLOWEST_BYTES_PER_SECOND = 2000;

/** The operations are JSON already, as the outbox holds them. */
export function pushOperations(
  client: Client,
  operations: string[],
  mark: string | null,
): Promise<PushResponse> {
  const envelope = JSON.stringify({
    sentAt: toInstant(client.link.device.clock.now()),
    mark: mark ?? undefined,
    wantsProofs: true,
    wantsRuns: true,
  });
  const json = `${envelope.slice(0, -1)},"operations":[${operations.join()}]}`;
  const body = gzipSync(strToU8(json), { level: 3, mtime: 0 });
  return client.call({
    method: 'POST',
    path: '/sync/push',
    body,
    shape: pushAnswer,
    timeLimitMs:
      MINUTE + Math.round(body.length / SLOWEST_BYTES_PER_SECOND) * SECOND,
  });
}

export interface PageRequest {
  cursor: string;
  mark: string | null;
  isLong?: boolean;
  isBrief?: boolean;
}

export function pullPage(
  client: Client,
  { cursor, mark, isLong, isBrief }: PageRequest,
): Promise<PulledPage> {
  const query = [
    `since=${encodeURIComponent(cursor)}`,
    // The server checks a cursor as it does a mark, and mostly the two are the same.
    mark && mark !== cursor && `mark=${encodeURIComponent(mark)}`,
    'packed=1',
    isLong && 'long=1',
    isBrief && 'brief=1',
  ];
  return client.call({
    method: 'GET',
    path: `/sync/pull?${query.filter(Boolean).join('&')}`,
    shape: pullAnswer,
    timeLimitMs: PULL_TIME_LIMIT,
  });
}
