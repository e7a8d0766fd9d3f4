import type * as z from 'zod';
import {
  campaignSchema,
  type Campaign,
  type CampaignType,
  type ConsentText,
  type OutcomeCode,
} from '../../../domain/campaign';
import type { Intent } from '../../../domain/operations';
import { questionsSchema, type Question } from '../../../domain/question';
import type { CalendarDate } from '../../../domain/time';
import { changedFields } from '../../shared/utils/edit.utils';
import {
  fromQuestionDrafts,
  linesOf,
  numberFrom,
  toQuestionDraft,
  type QuestionDraft,
} from './questionDraft';

/** The id only keeps a card in place while its code is edited. */
export type OutcomeDraft = OutcomeCode & { id: string };
export type ConsentDraft = Omit<ConsentText, 'version'>;

/** A campaign as it is being typed. */
export interface CampaignDraft extends Pick<Campaign, 'id' | 'status'> {
  name: string;
  type: CampaignType;
  startDate: CalendarDate | undefined;
  endDate: CalendarDate | undefined;
  offer: string;
  maxAttempts: string;
  outcomeCodes: OutcomeDraft[];
  serviceTiers: string;
  consentTexts: ConsentDraft[];
  questions: QuestionDraft[];
}

export const campaignFormSchema = campaignSchema.safeExtend({
  questions: questionsSchema,
});
export type CampaignValues = z.output<typeof campaignFormSchema>;

export function toDraft(
  campaign: Campaign,
  questions: Question[],
): CampaignDraft {
  return {
    ...campaign,
    maxAttempts: String(campaign.maxAttempts),
    outcomeCodes: campaign.outcomeCodes.map(outcome => ({
      ...outcome,
      id: outcome.code,
    })),
    serviceTiers: campaign.serviceTiers.join('\n'),
    questions: questions.map(toQuestionDraft),
  };
}

/** An outcome whose code is left empty takes one from its label. */
export function codeOf({ code, label }: OutcomeDraft): string {
  return code.trim() || label.trim().toUpperCase().replace(/\s+/g, '_');
}

/** What `campaignFormSchema` checks. */
export function fromDraft(draft: CampaignDraft): Record<string, unknown> {
  return {
    ...draft,
    maxAttempts: numberFrom(draft.maxAttempts),
    outcomeCodes: draft.outcomeCodes.map(outcome => ({
      ...outcome,
      code: codeOf(outcome),
    })),
    serviceTiers: linesOf(draft.serviceTiers),
    questions: fromQuestionDrafts(draft.questions),
  };
}

/** Names only what this planner changed, so that a colleague's edit to another field stands. */
export function saveIntent(
  values: CampaignValues,
  stored: CampaignDraft | undefined,
  templateId: string,
): Intent {
  const before = stored && campaignFormSchema.safeParse(fromDraft(stored)).data;
  const { questions, ...fields } = changedFields(before, values);
  return {
    entity: 'campaign',
    action: 'save',
    payload: {
      ...fields,
      id: values.id,
      template: { id: templateId, questions },
    },
  };
}
