import { promisify } from 'node:util';
import { Router, type Response } from 'express';
import { parseOrRefuse } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { pullRequestSchema } from '../../domain/protocol';
import { callerOf } from '../http/caller';
import { jsonBody } from '../http/jsonBody';
import { pull } from '../sync/pull';
import { push } from '../sync/push';
import type { SyncParts } from '../sync/syncParts';

/** Quicker than Express's `json`, which parses its own header and checks for a cached copy. */
function answer(response: Response, body: object): void {
  const bytes = Buffer.from(JSON.stringify(body));
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Content-Length', bytes.length)
    .end(bytes);
}

export function syncRoutes(parts: SyncParts): Router {
  const readPush = promisify(jsonBody(LIMITS.pushBytes));
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    // Taken before the body is read, so that a slow link is not mistaken for a slow clock.
    const arrivedAt = parts.now();
    const caller = callerOf(request, parts.gate);
    await readPush(request, response);
    answer(response, await push(parts, caller, request.body, arrivedAt));
  });

  router.get('/sync/pull', (request, response) => {
    const { user } = callerOf(request, parts.gate);
    const page = pull(
      parts,
      user,
      parseOrRefuse(pullRequestSchema, request.query),
    );
    answer(response, page);
  });

  return router;
}
