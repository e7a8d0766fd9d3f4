import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../../domain/errors';

/** Express marks what it cannot read, such as a body or a path, with a 4xx status. */
function toRefusal(error: { status?: number; type?: string }): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const { status = 500, type } = error;
  if (type === 'entity.parse.failed') {
    return new Refusal('invalid_input', 'The body is not JSON.');
  }
  if (status === 413) {
    return new Refusal('too_large');
  }
  if (status === 404) {
    return new Refusal('not_found');
  }
  return new Refusal(status < 500 ? 'invalid_input' : 'internal');
}

/** The one place where an error becomes HTTP. */
export function answerError(log: Logger): ErrorRequestHandler {
  return (err, _request, response, _next) => {
    const refusal = toRefusal(err);
    if (refusal.code === 'internal') {
      log.error({ err }, 'A request failed');
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(refusal.status).type('json').json({ error: refusal });
    }
  };
}
