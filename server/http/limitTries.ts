import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { Refusal } from '../../domain/errors';
import { MINUTE } from '../../domain/time';

export const WRONG_TRIES = {
  perAccountAndSource: 10,
  perSource: 1000,
} as const;
export const CODE_REQUESTS_AN_HOUR = 3;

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

/** Counted by account and source, so neither a colleague's typos nor a stranger locks anyone out. */
export function limitWrongTries(accountOf: KeyOf): RequestHandler {
  return limit({
    limit: WRONG_TRIES.perAccountAndSource,
    skipSuccessfulRequests: true,
    keyGenerator: request => `${sourceOf(request)} ${accountOf(request)}`,
  });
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
