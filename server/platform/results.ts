import type * as z from 'zod';
import { answerTo, isAnswered } from '../../domain/answer';
import { Refusal } from '../../domain/errors';
import { need, type RecordSource } from '../../domain/records';
import { consentGiven } from '../../domain/signature';
import type { Visit } from '../../domain/visit';
import { withdrawalOf } from '../../domain/withdrawal';
import type { Tenant } from '../database/store';
import { findHead } from '../queries/epoch.queries';
import { findRecord } from '../queries/record.queries';
import { listResults } from '../queries/result.queries';
import { readCursor, toMark } from '../sync/history';
import { openLedger } from '../sync/ledger';
import {
  resultSchema,
  type feedPageSchema,
  type feedQuerySchema,
} from './schemas';

/** A page ends with the visit that takes its text past this length. */
const PAGE_LENGTH = 2 ** 21;

function toResult(records: RecordSource, visitId: string) {
  const visit = need(records, 'visits', visitId);
  const { customerId, signature, erasedAt } = visit;
  const template = need(records, 'templates', visit.templateId);
  const url = `/api/v1/visits/${visitId}`;
  return resultSchema.parse({
    ...visit,
    campaign: need(records, 'campaigns', visit.campaignId),
    agent: need(records, 'users', visit.agentId),
    address: need(records, 'addresses', visit.addressId),
    customer: customerId ? records.get('customers', customerId) : undefined,
    answers: template.questions.flatMap(({ id, label, type }) => {
      const value = answerTo(visit.answers, id);
      return isAnswered(value) ? [{ questionId: id, label, type, value }] : [];
    }),
    consents: template.consentTexts.map(({ id, version, text, mandatory }) => {
      const given = consentGiven(visit, id);
      const withdrawnAt = withdrawalOf(visit, id)?.at;
      return {
        consentTextId: id,
        textVersion: version,
        text,
        mandatory,
        accepted: Boolean(given),
        givenBy: given?.givenBy,
        at: given?.at,
        withdrawnAt,
        inForce: Boolean(given) && !withdrawnAt && !erasedAt,
      };
    }),
    signature: signature && { ...signature, receiptUrl: `${url}/receipt` },
    media: visit.media.map(file => ({
      ...file,
      received: file.uploadState === 'Done',
      url: `${url}/files/${file.id}`,
    })),
  } satisfies z.input<typeof resultSchema>);
}

export function readResults(
  tenant: Tenant,
  { since, limit }: z.output<typeof feedQuerySchema>,
  now: number,
): z.output<typeof feedPageSchema> {
  const { store } = tenant;
  const records: RecordSource = openLedger(tenant, now);
  let seq = since ? readCursor(store, since).after : 0;
  const rows = listResults(tenant, seq, limit + 1);
  const visits = [];
  let length = 0;
  for (const row of rows.slice(0, limit)) {
    const result = toResult(records, row.visitId);
    visits.push(result);
    seq = row.seq;
    length += JSON.stringify(result).length;
    if (length >= PAGE_LENGTH) {
      break;
    }
  }
  return {
    visits,
    // An idle reader keeps its cursor, which then survives a restore to any later point.
    cursor:
      since && visits.length === 0
        ? since
        : toMark({ ...findHead(store), seq }),
    more: rows.length > visits.length,
  };
}

/** To the platform, a visit that is not in its feed does not exist. */
export function needAcceptedVisit(tenant: Tenant, id: string): Visit {
  const visit = findRecord(tenant, 'visits', id);
  if (visit?.review !== 'Accepted') {
    throw new Refusal('not_found');
  }
  return visit;
}
