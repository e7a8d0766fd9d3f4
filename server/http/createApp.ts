import express, { type Express, type RequestHandler } from 'express';
import { Refusal } from '../../domain/errors';
import type { Core } from '../core';
import { auditRoutes } from '../routes/audit.routes';
import { authRoutes } from '../routes/auth.routes';
import { consentReceiptRoutes } from '../routes/consentReceipt.routes';
import { healthRoutes } from '../routes/health.routes';
import { platformRoutes } from '../routes/platform.routes';
import { teamRoutes } from '../routes/team.routes';
import type { SyncHub } from '../sync/hub';
import { answerError } from './answerError';
import { compress } from './compress';
import { logRequests } from './logRequests';
import { securityHeaders } from './securityHeaders';

const API_PATH =
  /^\/(auth|sync|media|api|ws|health|team|receipts|audit)(?=\/|$)/i;

export interface AppOptions {
  /** Serves the browser app. It sees only GET and HEAD requests outside the API's paths. */
  web?: RequestHandler;
  /** How many proxies stand in front, and so how much of `X-Forwarded-For` can be believed. */
  proxies?: number;
}

export function createApp(
  core: Core,
  hub: SyncHub,
  { web, proxies = 0 }: AppOptions,
): Express {
  const { log } = core.parts;
  return express()
    .set('trust proxy', proxies)
    .set('etag', false)
    .set('x-powered-by', false)
    .use(logRequests(log), securityHeaders(), compress())
    .use((request, response, next) => {
      const isRead = request.method === 'GET' || request.method === 'HEAD';
      if (web && isRead && !API_PATH.test(request.path)) {
        return web(request, response, next);
      }
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(
      hub.router,
      authRoutes(core),
      teamRoutes(core),
      auditRoutes(core),
      consentReceiptRoutes(core),
      platformRoutes(core.parts, hub.push),
      healthRoutes(core),
    )
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(answerError(log));
}
