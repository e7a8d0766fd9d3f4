import { Router } from 'express';
import { toInstant } from '../../domain/time';
import type { Core } from '../core';
import { probeDatabase } from '../queries/health.queries';

export function healthRoutes({ parts }: Core): Router {
  return Router().get('/health', (_request, response) => {
    probeDatabase(parts.store);
    response.json({ serverTime: toInstant(parts.now()) });
  });
}
