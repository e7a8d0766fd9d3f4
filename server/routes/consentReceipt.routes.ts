import { Router, type Request } from 'express';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import { makeReceipt, receiptQuerySchema } from '../consentReceipt/receipt';
import type { Core } from '../core';
import { callerOf } from '../http/caller';
import { limitAMinute } from '../http/limitTries';
import { mayReadVisit } from '../media/download';
import { findRecord } from '../queries/record.queries';

const RECEIPTS_A_MINUTE = 60;

export function consentReceiptRoutes({ parts, sessions }: Core): Router {
  const userOf = (request: Request) => callerOf(request, sessions).user;
  return Router().get(
    '/receipts/:visitId',
    limitAMinute(RECEIPTS_A_MINUTE, request => userOf(request).id),
    async (request, response) => {
      const user = userOf(request);
      const { orgId } = user;
      const query = parseOrRefuse(receiptQuerySchema, request.query);
      const visitId = String(request.params.visitId);
      const visit = findRecord(
        { store: parts.store, orgId },
        'visits',
        visitId,
      );
      if (!visit || !mayReadVisit(parts, user, visitId)) {
        throw new Refusal('not_found');
      }
      response.type('pdf').send(await makeReceipt(parts, orgId, visit, query));
    },
  );
}
