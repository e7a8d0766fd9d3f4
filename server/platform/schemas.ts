import * as z from 'zod';
import { CAMPAIGN_TYPES, OUTCOME_KINDS } from '../../domain/campaign';
import { CONNECTION_STATUSES } from '../../domain/customer';
import { ERRORS } from '../../domain/errors';
import { FOLLOW_UP_TYPES } from '../../domain/followUp';
import { MEDIA_KINDS, MEDIA_TYPES } from '../../domain/media';
import { QUESTION_TYPES } from '../../domain/question';

const text = z.string();
const id = text.meta({ format: 'uuid' });
const instant = text.meta({ format: 'date-time' });
const link = text.meta({ format: 'uri-reference' });

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERRORS)),
  message: text,
});

export const feedQuerySchema = z.object({
  since: text
    .optional()
    .describe('The cursor of the last page. Without it, the feed starts over.'),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});

const address = z.object({
  id,
  street: text,
  number: text,
  unit: text.optional(),
  postcode: text,
  city: text,
  lat: z.number().optional(),
  lng: z.number().optional(),
  accessNotes: text.optional(),
  doNotContact: z.boolean().default(false),
});

const customer = z.object({
  id,
  name: text,
  phone: text.optional(),
  connectionStatus: z.enum(CONNECTION_STATUSES),
});

const answer = z.object({
  questionId: text.describe('The same in every version of a form.'),
  label: text,
  type: z.enum(QUESTION_TYPES),
  value: z
    .union([text, z.number(), z.boolean(), z.array(text)])
    .describe('A list holds the chosen options, or the ids of the photos.'),
});

const consent = z.object({
  consentTextId: text,
  textVersion: z.int(),
  text: text.describe('The wording that the household was shown.'),
  mandatory: z.boolean(),
  accepted: z.boolean().describe('What was said at the door.'),
  givenBy: text.optional(),
  at: instant.optional(),
  withdrawnAt: instant.optional(),
  inForce: z.boolean().describe('Accepted, and neither withdrawn nor erased.'),
});

const file = z.object({
  id,
  kind: z.enum(MEDIA_KINDS),
  mime: z.enum(MEDIA_TYPES),
  bytes: z.int(),
  sha256: text,
  name: text.optional(),
  caption: text.optional(),
  received: z.boolean().describe('Until it is, its link answers 404.'),
  url: link,
});

const signature = z.object({
  signerName: text,
  at: instant,
  mediaId: id,
  sha256: text.optional().describe('Over the signed content and the image.'),
  receiptUrl: link,
});

/** Also the list of what leaves the server: a field that is not named here is not sent. */
export const resultSchema = z.object({
  id,
  taskId: id,
  campaign: z.object({ id, name: text, type: z.enum(CAMPAIGN_TYPES) }),
  agent: z.object({ id, displayName: text }),
  address,
  customerId: id.optional().describe('Stays when the customer is erased.'),
  customer: customer.optional(),
  templateVersion: z.int(),
  startedAt: instant,
  submittedAt: instant,
  reviewedAt: instant.optional(),
  outcomeCode: text,
  outcomeKind: z.enum(OUTCOME_KINDS),
  outcomeLabel: text,
  serviceTier: text.optional(),
  notes: text.optional(),
  geo: z
    .object({ lat: z.number(), lng: z.number(), accuracyM: z.number() })
    .optional(),
  answers: z.array(answer),
  consents: z.array(consent),
  followUp: z
    .object({
      id,
      type: z.enum(FOLLOW_UP_TYPES),
      dueDate: text.meta({ format: 'date' }),
      note: text,
    })
    .optional(),
  signature: signature.optional(),
  media: z.array(file),
  erasedAt: instant
    .optional()
    .describe('The household was erased. Erase your copies too.'),
});

export const feedPageSchema = z.object({
  visits: z.array(resultSchema),
  cursor: text,
  more: z.boolean(),
});

export const erasuresSchema = z.object({
  erasures: z.array(z.object({ customerId: id, erasedAt: instant })),
});

export const batchAnswerSchema = z.object({
  results: z
    .array(
      z.object({
        id: text.optional(),
        status: z.int(),
        error: errorSchema.optional(),
      }),
    )
    .describe('One for each record, in the order sent.'),
});
