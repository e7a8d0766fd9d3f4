import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { Router, type Request, type Response } from 'express';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { makeReceipt } from '../consentReceipt/receipt';
import { jsonBody } from '../http/jsonBody';
import { limitAMinute } from '../http/limitTries';
import { MEDIA_FOLDER } from '../media/folder';
import type { Parts } from '../parts';
import { apiKeyOf } from '../platform/apiKeys';
import { ENDPOINTS, type BatchEntity } from '../platform/endpoints';
import { openApiDocument } from '../platform/openApi';
import { needAcceptedVisit, readResults } from '../platform/results';
import { saveBatch } from '../platform/saveBatch';
import type { ApiKey } from '../queries/apiKey.queries';
import { listErasures } from '../queries/audit.queries';
import type { SyncHub } from '../sync/hub';

const KEY_REQUESTS_A_MINUTE = 3000;

type EndpointName = keyof typeof ENDPOINTS;
type Handler = (key: ApiKey, request: Request, response: Response) => unknown;

export function platformRoutes(parts: Parts, push: SyncHub['push']): Router {
  const { store, dataDir, now } = parts;
  const readBatch = promisify(jsonBody(LIMITS.pushBytes));
  const visitOf = ({ orgId }: ApiKey, { params }: Request) =>
    needAcceptedVisit({ store, orgId }, String(params.visitId));

  const saving =
    (entity: BatchEntity): Handler =>
    async (key, request, response) => {
      await readBatch(request, response);
      response.json(
        await saveBatch({ ...parts, push }, key, entity, request.body),
      );
    };

  const handlers: Record<EndpointName, Handler> = {
    listVisits({ orgId }, request, response) {
      const query = parseOrRefuse(ENDPOINTS.listVisits.query, request.query);
      response.json(readResults({ store, orgId }, query, now()));
    },
    getFile(key, request, response) {
      const { media, erasedAt } = visitOf(key, request);
      const file = media.find(({ id }) => id === request.params.fileId);
      if (!file?.remoteKey) {
        throw new Refusal(erasedAt ? 'erased' : 'not_found');
      }
      response
        .type(file.mime)
        .sendFile(file.remoteKey, { root: resolve(dataDir, MEDIA_FOLDER) });
    },
    async getReceipt(key, request, response) {
      const query = parseOrRefuse(ENDPOINTS.getReceipt.query, request.query);
      const visit = visitOf(key, request);
      response
        .type('pdf')
        .send(await makeReceipt(parts, key.orgId, visit, query));
    },
    listErasures({ orgId }, _request, response) {
      response.json({ erasures: listErasures(store, orgId) });
    },
    saveAddresses: saving('address'),
    saveCustomers: saving('customer'),
  };

  const router = Router().get('/api/v1/openapi.json', (_request, response) => {
    response.json(openApiDocument());
  });
  const limit = limitAMinute(
    KEY_REQUESTS_A_MINUTE,
    request => apiKeyOf(request, store).id,
  );
  for (const [name, handle] of Object.entries(handlers)) {
    const { method, path } = ENDPOINTS[name as EndpointName];
    router[method](path, limit, (request: Request, response) =>
      handle(apiKeyOf(request, store), request, response),
    );
  }
  return router;
}
