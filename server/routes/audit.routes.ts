import { Router } from 'express';
import * as z from 'zod';
import { parseOrRefuse } from '../../domain/fields';
import type { Core } from '../core';
import { plannerOf } from '../http/caller';
import { readAuditPage } from '../queries/audit.queries';

const auditQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
});

export function auditRoutes({ parts, sessions }: Core): Router {
  return Router().get('/audit', (request, response) => {
    const { user } = plannerOf(request, sessions);
    const { before } = parseOrRefuse(auditQuerySchema, request.query);
    response.json(readAuditPage(parts.store, user.orgId, before));
  });
}
