import { finished } from 'node:stream/promises';
import { Router, type Request, type RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { Refusal } from '../../domain/errors';
import { MINUTE } from '../../domain/time';

const WRONG_TRIES = {
  perAccountAndSource: 10,
  perSource: 1000,
} as const;
const CODE_REQUESTS_AN_HOUR = 3;

type KeyOf = (request: Request) => string;

const sourceOf: KeyOf = request => ipKeyGenerator(request.ip ?? '');

function limit(options: Partial<Options>): RequestHandler {
  return rateLimit({
    windowMs: 15 * MINUTE,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new Refusal('rate_limited')),
    ...options,
  });
}

/** Lets the requests of each key through one after another. */
function inTurn(keyOf: KeyOf): RequestHandler {
  const lastInLine = new Map<string, Promise<unknown>>();
  return async (request, response, next) => {
    const key = keyOf(request);
    const earlier = lastInLine.get(key);
    const ended = Promise.allSettled([earlier, finished(response)]);
    lastInLine.set(key, ended);
    await earlier;
    if (!response.destroyed) {
      next();
    }
    await ended;
    if (lastInLine.get(key) === ended) {
      lastInLine.delete(key);
    }
  };
}

/** Counted by account and source, so neither a colleague's typos nor a stranger locks anyone out. */
export function limitWrongTries(accountOf: KeyOf): RequestHandler {
  const keyOf: KeyOf = request => `${sourceOf(request)} ${accountOf(request)}`;
  // A try counts as wrong until it has succeeded, so right ones must not overlap.
  return Router().use(
    inTurn(keyOf),
    limit({
      limit: WRONG_TRIES.perAccountAndSource,
      skipSuccessfulRequests: true,
      keyGenerator: keyOf,
    }),
  );
}

/** Stops one source from trying account after account. Asking for a code always counts. */
export function limitSource(): RequestHandler {
  return limit({
    limit: WRONG_TRIES.perSource,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, { statusCode }) =>
      statusCode !== 401 && statusCode !== 202,
    keyGenerator: sourceOf,
  });
}

/** Counted by account alone, since each request sends its owner a message. */
export function limitCodeRequests(accountOf: KeyOf): RequestHandler {
  return limit({
    limit: CODE_REQUESTS_AN_HOUR,
    windowMs: 60 * MINUTE,
    keyGenerator: accountOf,
  });
}

export function limitAMinute(requests: number, keyOf: KeyOf): RequestHandler {
  return limit({ limit: requests, windowMs: MINUTE, keyGenerator: keyOf });
}
