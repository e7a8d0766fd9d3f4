import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, in which a link can carry someone's login. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once('finish', () =>
      log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - startedAt),
        },
        'Answered',
      ),
    );
    next();
  };
}
