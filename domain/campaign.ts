import * as z from 'zod';
import {
  dateField,
  distinctList,
  idField,
  keyField,
  nameField,
  noteField,
} from './fields';
import { LIMITS } from './limits';

export const CAMPAIGN_TYPES = ['Survey', 'Canvass'] as const;
export type CampaignType = (typeof CAMPAIGN_TYPES)[number];

export const CAMPAIGN_STATUSES = ['Draft', 'Active', 'Closed'] as const;
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];

export const OUTCOME_KINDS = [
  'Interested',
  'NotInterested',
  'NotHome',
  'Ready',
  'NotReady',
  'Other',
] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

export const DEFAULT_MAX_ATTEMPTS = 3;

const outcomeCodeSchema = z.object({
  code: nameField,
  label: nameField,
  kind: z.enum(OUTCOME_KINDS),
  requiresTier: z.boolean().default(false),
});
export type OutcomeCode = z.output<typeof outcomeCodeSchema>;

const consentWordingSchema = z.object({
  id: keyField,
  text: z.string().trim().min(1).max(LIMITS.consentLength),
  mandatory: z.boolean(),
});
type ConsentWording = z.output<typeof consentWordingSchema>;

export interface ConsentText extends ConsentWording {
  version: number;
}

export const campaignFields = z.object({
  id: idField,
  name: nameField,
  type: z.enum(CAMPAIGN_TYPES),
  startDate: dateField,
  endDate: dateField,
  offer: noteField,
  outcomeCodes: distinctList(
    outcomeCodeSchema,
    LIMITS.outcomeCodes,
    ({ code }) => code,
  ).min(1),
  serviceTiers: distinctList(nameField, LIMITS.serviceTiers),
  consentTexts: distinctList(
    consentWordingSchema,
    LIMITS.consentTexts,
    ({ id }) => id,
  ),
  maxAttempts: z.int().min(1).max(99),
  status: z.enum(CAMPAIGN_STATUSES),
});

export const campaignSchema = campaignFields.refine(
  ({ startDate, endDate }) => startDate <= endDate,
  {
    path: ['endDate'],
    message: 'before_start',
  },
);

export interface Campaign extends z.output<typeof campaignFields> {
  orgId: string;
  consentTexts: ConsentText[];
  templateId: string;
  templateVersion: number;
}

export function needsTier({ kind, requiresTier }: OutcomeCode): boolean {
  return kind === 'Interested' || requiresTier;
}

/** A text's version rises only when its wording or its mandatory flag changes. */
export function versionConsentTexts(
  wordings: ConsentWording[],
  previous: ConsentText[],
): ConsentText[] {
  return wordings.map(wording => {
    const before = previous.find(({ id }) => id === wording.id);
    const isSame =
      before?.text === wording.text && before.mandatory === wording.mandatory;
    return { ...wording, version: (before?.version ?? 0) + (isSame ? 0 : 1) };
  });
}
