import { Router } from 'express';
import { newMemberSchema } from '../../domain/account';
import { parseOrRefuse } from '../../domain/fields';
import type { Core } from '../core';
import { plannerOf } from '../http/caller';
import { jsonBody, SMALL_BODY_BYTES } from '../http/jsonBody';

export function teamRoutes({ accounts, sessions }: Core): Router {
  const router = Router();

  router.get('/team', (request, response) => {
    response.json({
      members: accounts.list(plannerOf(request, sessions).user),
    });
  });

  router.post(
    '/team',
    jsonBody(SMALL_BODY_BYTES),
    async (request, response) => {
      const { user } = plannerOf(request, sessions);
      const { id } = accounts.enrol(
        user,
        parseOrRefuse(newMemberSchema, request.body),
      );
      response.json(await accounts.sendCode(user, id));
    },
  );

  router.post('/team/:id/code', async (request, response) => {
    const { user } = plannerOf(request, sessions);
    response.json(await accounts.sendCode(user, request.params.id));
  });

  router.post('/team/:id/deactivate', (request, response) => {
    accounts.deactivate(plannerOf(request, sessions).user, request.params.id);
    response.json({});
  });

  router.post('/team/:id/reactivate', (request, response) => {
    accounts.reactivate(plannerOf(request, sessions).user, request.params.id);
    response.json({});
  });

  router.post('/team/:id/report-lost', (request, response) => {
    accounts.reportLost(plannerOf(request, sessions), request.params.id);
    response.json({});
  });

  return router;
}
