import { Router, type Request } from 'express';
import {
  changePasswordSchema,
  identitySchema,
  redeemCodeSchema,
} from '../../domain/account';
import { parseOrRefuse } from '../../domain/fields';
import {
  loginRequestSchema,
  refreshRequestSchema,
} from '../../domain/protocol';
import type { Core } from '../core';
import { callerOf } from '../http/caller';
import { jsonBody, SMALL_BODY_BYTES } from '../http/jsonBody';
import {
  limitCodeRequests,
  limitSource,
  limitWrongTries,
} from '../http/limitTries';

const signInSchema = loginRequestSchema.extend(identitySchema.shape);

function namedAccountOf(request: Request): string {
  return JSON.stringify(parseOrRefuse(identitySchema, request.body));
}

export function authRoutes({ auth, sessions, parts }: Core): Router {
  const router = Router();
  const body = jsonBody(SMALL_BODY_BYTES);
  const bySource = limitSource();
  const byAccount = limitWrongTries(namedAccountOf);

  router.post(
    '/auth/login',
    bySource,
    body,
    byAccount,
    async (request, response) => {
      response.json(
        await auth.signIn(parseOrRefuse(signInSchema, request.body)),
      );
    },
  );

  router.post('/auth/refresh', body, (request, response) => {
    const { refreshToken } = parseOrRefuse(refreshRequestSchema, request.body);
    response.json(sessions.refresh(refreshToken));
  });

  router.post('/auth/logout', (request, response) => {
    auth.signOut(callerOf(request, sessions));
    response.sendStatus(204);
  });

  router.post(
    '/auth/password',
    limitWrongTries(request => callerOf(request, sessions).user.id),
    body,
    async (request, response) => {
      await auth.changePassword(
        callerOf(request, sessions),
        parseOrRefuse(changePasswordSchema, request.body),
      );
      response.json({});
    },
  );

  router.post(
    '/auth/code/request',
    bySource,
    body,
    limitCodeRequests(namedAccountOf),
    (request, response) => {
      // The answer goes first, so neither it nor its timing tells who has an account.
      response.status(202).json({});
      auth
        .sendCode(parseOrRefuse(identitySchema, request.body))
        .catch(err => parts.log.error({ err }, 'A code could not be issued'));
    },
  );

  router.post(
    '/auth/code/redeem',
    bySource,
    body,
    byAccount,
    async (request, response) => {
      await auth.redeemCode(parseOrRefuse(redeemCodeSchema, request.body));
      response.json({});
    },
  );

  return router;
}
