import type { Address } from './address';
import { answerTo, type Answers } from './answer';
import type { Customer } from './customer';
import { officeDecisionOn } from './doorState';
import type { FollowUpType } from './followUp';
import {
  attachmentsOf,
  declaredMediaSchema,
  type DeclaredMedia,
} from './media';
import type { VisitStep } from './submitConditions';
import { isOpen, type Task } from './task';
import type { FormTemplate } from './template';
import type { CalendarDate, Instant } from './time';
import type {
  Consent,
  Geo,
  LateReason,
  Signature,
  Submission,
  Visit,
} from './visit';
import { withdrawalOf } from './withdrawal';

export interface Attachment extends DeclaredMedia {
  /** The photo question that it answers, if any. */
  questionId?: string;
}

/** A visit in the making. It holds texts as they were typed, so a number can be half written. */
export interface Draft {
  /** The id that the visit will have. */
  id: string;
  taskId: string;
  templateId: string;
  afterReturnOf?: string;
  convertedFrom?: string;
  startedAt: Instant;
  step: VisitStep;
  geo?: Geo;
  /** A photo question's answer is read from the attachments instead. */
  answers: Answers;
  consents: Omit<Consent, 'givenBy'>[];
  givenBy: string;
  attachments: Attachment[];
  outcomeCode?: string;
  serviceTier?: string;
  notes?: string;
  /** These two follow the customer's record until the agent types. */
  householdName?: string;
  householdPhone?: string;
  /** Without a type there is no follow-up. */
  followUp: {
    id: string;
    type?: FollowUpType;
    dueDate?: CalendarDate;
    note: string;
  };
  /** Follows `givenBy` until the agent types. */
  signerName?: string;
  signature?: Pick<Signature, 'id' | 'at' | 'address'> & {
    drawing: DeclaredMedia;
  };
}

/** What a draft is read against. */
export interface DraftForm {
  template: FormTemplate;
  /** As `signedAddress` writes it. */
  addressLine: string;
  customer?: Pick<Customer, 'name' | 'phone'>;
}

export type DraftOrigin = Pick<
  Draft,
  'taskId' | 'afterReturnOf' | 'convertedFrom' | 'startedAt'
>;

export function newDraft(
  origin: DraftOrigin,
  { template, customer }: DraftForm,
  newId: () => string,
): Draft {
  return {
    id: newId(),
    taskId: origin.taskId,
    templateId: template.id,
    afterReturnOf: origin.afterReturnOf,
    convertedFrom: origin.convertedFrom,
    startedAt: origin.startedAt,
    step: 'arrival',
    answers: {},
    consents: template.consentTexts.map(({ id, version }) => ({
      id: newId(),
      consentTextId: id,
      textVersion: version,
      accepted: false,
      at: origin.startedAt,
    })),
    givenBy: customer?.name ?? '',
    attachments: [],
    followUp: { id: newId(), note: '' },
  };
}

export function photosAnswering(
  { answers, media }: Submission,
  questionId: string,
): DeclaredMedia[] {
  const ids = answerTo(answers, questionId);
  return media.filter(({ id }) => Array.isArray(ids) && ids.includes(id));
}

/** A visit's photos and files, each with the question that it answers. */
export function attachmentsIn(
  visit: Submission,
  { questions }: FormTemplate,
): Attachment[] {
  return attachmentsOf(visit.media).map(item => ({
    ...item,
    questionId: questions.find(
      ({ id, type }) =>
        type === 'photo' && photosAnswering(visit, id).includes(item),
    )?.id,
  }));
}

/**
 * A new draft filled from a returned or refused visit. Files and follow-up keep their ids.
 * A consent that has been withdrawn is not ticked, so the household has to sign again.
 */
export function draftFromVisit(
  visit: Submission & Pick<Visit, 'withdrawals'>,
  origin: DraftOrigin,
  form: DraftForm,
  newId: () => string,
): Draft {
  const blank = newDraft(origin, form, newId);
  const { answers, household } = visit;
  const consents = visit.consents.filter(
    ({ consentTextId }) => !withdrawalOf(visit, consentTextId),
  );
  const signature = visit.withdrawals?.length ? undefined : visit.signature;
  const media = visit.media.map(item => declaredMediaSchema.parse(item));
  const drawing = media.find(({ id }) => id === signature?.mediaId);

  return {
    ...blank,
    geo: visit.geo,
    answers,
    consents: blank.consents.map(consent => {
      const { accepted, at } =
        consents.find(
          ({ consentTextId }) => consentTextId === consent.consentTextId,
        ) ?? consent;
      return { ...consent, accepted, at };
    }),
    givenBy:
      consents.find(({ accepted }) => accepted)?.givenBy ?? blank.givenBy,
    attachments: attachmentsIn({ ...visit, media }, form.template),
    outcomeCode: visit.outcomeCode,
    serviceTier: visit.serviceTier,
    notes: visit.notes,
    householdName: household?.name,
    householdPhone: household?.phone,
    followUp: visit.followUp ?? blank.followUp,
    signerName: signature?.signerName,
    signature: signature &&
      drawing && {
        id: newId(),
        at: signature.at,
        address: signature.address ?? form.addressLine,
        drawing,
      },
  };
}

export function mediaIdsOf({ attachments, signature }: Draft): string[] {
  return [...attachments, ...(signature ? [signature.drawing] : [])].map(
    ({ id }) => id,
  );
}

export type DraftLock = LateReason | 'DoNotContact';

/** Why an agent can no longer work on a task's draft. */
export function draftLock(
  task: Task & { isRemoved: boolean },
  { doNotContact }: Address,
  agentId: string,
): DraftLock | undefined {
  const decision = officeDecisionOn(task, agentId);
  if (decision || !isOpen(task.status)) {
    return decision ?? 'Superseded';
  }
  return doNotContact ? 'DoNotContact' : undefined;
}
