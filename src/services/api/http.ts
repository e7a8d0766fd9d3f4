import type * as z from 'zod';
import { SECOND } from '../../../domain/time';
import type { Device, Unsubscribe } from '../device/device.types';
import { Failure } from '../failure';
import type { Lifetime } from '../lifetime';
import type { Api } from '../services.types';
import { readAnswer } from './answers';

const DEFAULT_TIME_LIMIT = 30 * SECOND;

/** A server, and the lifetime whose end cuts off the requests to it. */
export interface Link {
  device: Device;
  serverAddress: string;
  lifetime: Lifetime;
}

export type HttpHeaders = Record<string, string>;

export interface Call<Answer> {
  method: 'GET' | 'POST';
  path: string;
  /** JSON text, or its gzipped bytes. */
  body?: string | Uint8Array;
  shape?: z.ZodType<Answer>;
  timeLimitMs?: number;
}

/** Cuts a request off once it has been silent for so long. Each `noteProgress` starts the wait anew. */
export async function withTimeLimit<Response>(
  { device, lifetime }: Link,
  milliseconds: number,
  request: (signal: AbortSignal, noteProgress: () => void) => Promise<Response>,
): Promise<Response> {
  if (lifetime.hasEnded()) {
    throw new Failure('unreachable');
  }
  const controller = new AbortController();
  const abort = () => controller.abort();
  const stopWatching = lifetime.onEnd(abort);
  let cancelTimer: Unsubscribe | undefined;
  function wait() {
    cancelTimer?.();
    cancelTimer = device.clock.after(milliseconds, abort);
  }

  wait();
  try {
    return await request(controller.signal, wait);
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('unreachable');
  } finally {
    cancelTimer?.();
    stopWatching();
  }
}

export async function send<Answer>(
  link: Link,
  { method, path, body, shape, timeLimitMs = DEFAULT_TIME_LIMIT }: Call<Answer>,
  headers: HttpHeaders = {},
): Promise<Answer> {
  const response = await withTimeLimit(link, timeLimitMs, signal =>
    link.device.network.send({
      method,
      url: link.serverAddress + path,
      headers: {
        ...headers,
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(typeof body === 'object' && { 'Content-Encoding': 'gzip' }),
      },
      body,
      signal,
    }),
  );
  return readAnswer(response, shape);
}

export function toApi(
  call: <Answer>(call: Call<Answer>) => Promise<Answer>,
): Api {
  return {
    get: path => call({ method: 'GET', path }),
    post: (path, body = {}) =>
      call({ method: 'POST', path, body: JSON.stringify(body) }),
  };
}
