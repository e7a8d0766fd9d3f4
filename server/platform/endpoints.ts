import * as z from 'zod';
import type { ErrorCode } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { MEDIA_TYPES, type MediaType } from '../../domain/media';
import { OPERATIONS } from '../../domain/operations';
import { receiptQuerySchema } from '../consentReceipt/receipt';
import {
  batchAnswerSchema,
  erasuresSchema,
  feedPageSchema,
  feedQuerySchema,
} from './schemas';

export interface Endpoint {
  method: 'get' | 'post';
  path: string;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  answer: z.ZodType | readonly MediaType[];
  refusals: ErrorCode[];
}

export const BATCH_NAMES = {
  address: 'addresses',
  customer: 'customers',
} as const;
export type BatchEntity = keyof typeof BATCH_NAMES;

export function batchSchema<Item extends z.ZodType>(
  entity: BatchEntity,
  item: Item,
) {
  return z.object({
    [BATCH_NAMES[entity]]: z.array(item).max(LIMITS.operationsPerPush),
  });
}

function batchEndpoint(entity: BatchEntity, needs: string): Endpoint {
  return {
    method: 'post',
    path: `/api/v1/${BATCH_NAMES[entity]}`,
    summary: `Create or edit ${BATCH_NAMES[entity]}. An edit names only the changed fields; a new one needs ${needs}.`,
    body: batchSchema(entity, OPERATIONS[entity].save.payload),
    answer: batchAnswerSchema,
    refusals: ['invalid_input', 'too_large'],
  };
}

/** The platform's API. Its routes and its OpenAPI document are both made from this table. */
export const ENDPOINTS = {
  listVisits: {
    method: 'get',
    path: '/api/v1/visits',
    summary:
      'Read each accepted visit once, in order, and again when a consent is withdrawn or it is erased.',
    query: feedQuerySchema,
    answer: feedPageSchema,
    refusals: ['invalid_input', 'invalid_cursor', 'server_restored'],
  },
  getFile: {
    method: 'get',
    path: '/api/v1/visits/:visitId/files/:fileId',
    summary: 'Download a photo, file or signature of an accepted visit.',
    answer: MEDIA_TYPES,
    refusals: ['not_found', 'erased'],
  },
  getReceipt: {
    method: 'get',
    path: '/api/v1/visits/:visitId/receipt',
    summary: 'Download the consent receipt of an accepted, signed visit.',
    query: receiptQuerySchema,
    answer: ['application/pdf'],
    refusals: ['invalid_input', 'not_found', 'erased'],
  },
  listErasures: {
    method: 'get',
    path: '/api/v1/erasures',
    summary:
      'List every erased customer, with or without a visit in the feed, the oldest first.',
    answer: erasuresSchema,
    refusals: [],
  },
  saveAddresses: batchEndpoint('address', 'street, number, postcode and city'),
  saveCustomers: batchEndpoint('customer', 'addressId and name'),
} as const satisfies Record<string, Endpoint>;
