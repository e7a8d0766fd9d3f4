import * as z from 'zod';
import { latitudeField, longitudeField } from './address';
import { answersSchema } from './answer';
import type { OutcomeKind } from './campaign';
import {
  clearable,
  distinctList,
  idField,
  instantField,
  keyField,
  noteField,
  shortTextField,
} from './fields';
import { followUpPlanSchema } from './followUp';
import { LIMITS } from './limits';
import { declaredMediaSchema, type Media } from './media';
import type { Instant } from './time';

const geoSchema = z.object({
  lat: latitudeField,
  lng: longitudeField,
  accuracyM: z.number().min(0),
});
export type Geo = z.output<typeof geoSchema>;

const consentSchema = z.object({
  id: idField,
  consentTextId: keyField,
  textVersion: z.int().min(1),
  accepted: z.boolean(),
  givenBy: shortTextField,
  at: instantField,
});
export type Consent = z.output<typeof consentSchema>;

const signatureSchema = z.object({
  id: idField,
  signerName: shortTextField,
  mediaId: idField,
  /** The address as the signer saw it, which the office may have edited since. */
  address: clearable(noteField),
  at: instantField,
});
export type Signature = z.output<typeof signatureSchema>;

const householdSchema = z.object({
  name: shortTextField,
  phone: clearable(shortTextField),
});
export type Household = z.output<typeof householdSchema>;

/** The shape of a submitted visit. Whether it is complete is for `visitProblems` to say. */
export const submissionSchema = z.object({
  id: idField,
  taskId: idField,
  templateId: idField,
  /** The returned visit that the agent has seen. */
  afterReturnOf: clearable(idField),
  /** The task's own `convertedFrom`: the visit is kept even if that conversion is refused. */
  convertedFrom: clearable(idField),
  startedAt: instantField,
  submittedAt: clearable(instantField),
  geo: clearable(geoSchema),
  household: clearable(householdSchema),
  answers: answersSchema.default({}),
  consents: distinctList(
    consentSchema,
    LIMITS.consentTexts,
    ({ consentTextId }) => consentTextId,
  ).default([]),
  media: distinctList(
    declaredMediaSchema,
    LIMITS.attachmentsPerVisit + 1,
    ({ id }) => id,
  ).default([]),
  outcomeCode: clearable(shortTextField),
  serviceTier: clearable(shortTextField),
  notes: clearable(noteField),
  followUp: clearable(followUpPlanSchema),
  signature: clearable(signatureSchema),
});
export type Submission = z.output<typeof submissionSchema>;

/** Why a visit could not move its task. `Superseded`: another visit had got there first. */
export type LateReason = 'Cancelled' | 'Reassigned' | 'Superseded';

export type ReviewState = 'Pending' | 'Accepted' | 'Returned' | 'Dismissed';

/** Stands beside the consent that it ends, which stays as it was given. */
export interface Withdrawal {
  consentTextId: string;
  at: Instant;
  recordedBy: string;
}

export interface Visit extends Submission {
  state: 'Submitted';
  agentId: string;
  campaignId: string;
  addressId: string;
  customerId?: string;
  templateVersion: number;
  submittedAt: Instant;
  receivedAt: Instant;
  /** The server's clock minus the device's, when the device's was wrong. */
  clockOffsetMs?: number;
  outcomeCode: string;
  outcomeKind: OutcomeKind;
  outcomeLabel: string;
  consents: (Consent & { visitId: string })[];
  /** The server adds `sha256`, over the signed content and the image, as the visit arrives. */
  signature?: Signature & { visitId: string; sha256?: string };
  media: Media[];
  late?: LateReason;
  review: ReviewState;
  reviewedBy?: string;
  reviewedAt?: Instant;
  returnComment?: string;
  withdrawals?: Withdrawal[];
  /** Since then it holds no name, free text, location, file or signature. */
  erasedAt?: Instant;
}

/** All that an agent learns of a visit to their door that is not theirs to read. */
export type VisitSummary = Pick<
  Visit,
  | 'id'
  | 'addressId'
  | 'agentId'
  | 'submittedAt'
  | 'outcomeCode'
  | 'outcomeLabel'
>;
