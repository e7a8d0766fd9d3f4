import type { TFunction } from 'i18next';
import {
  DEFAULT_MAX_ATTEMPTS,
  type CampaignType,
  type OutcomeKind,
} from '../../../domain/campaign';
import type { Question } from '../../../domain/question';
import type { CalendarDate } from '../../../domain/time';
import type { campaigns } from '../../i18n/en/campaigns';
import { shiftDate } from '../../shared/utils/date.utils';
import type { CampaignDraft, OutcomeDraft } from './campaignDraft';
import { toQuestionDraft } from './questionDraft';

type Texts = typeof campaigns.ready;

const USUAL_DAYS = 90;

const OUTCOMES: Record<CampaignType, [keyof Texts['outcomes'], OutcomeKind][]> =
  {
    Survey: [
      ['READY', 'Ready'],
      ['WORK_NEEDED', 'NotReady'],
      ['NOT_FEASIBLE', 'Other'],
    ],
    Canvass: [
      ['INTERESTED', 'Interested'],
      ['NOT_INTERESTED', 'NotInterested'],
      ['UNDECIDED', 'Other'],
    ],
  };

interface ReadyQuestion extends Partial<Question> {
  id: keyof Texts['questions'];
  type: Question['type'];
  choices?: keyof Texts['choices'];
}

interface ReadyForm {
  questions: ReadyQuestion[];
  consents: { wording: keyof Texts['consents']; mandatory: boolean }[];
}

const READY_FORMS: Record<CampaignType, ReadyForm> = {
  Survey: {
    questions: [
      { id: 'building', type: 'single', choices: 'building', required: true },
      { id: 'homes', type: 'number', min: 1, max: 500, required: true },
      { id: 'distance', type: 'number', min: 0, max: 1000, required: true },
      { id: 'duct', type: 'bool', required: true },
      {
        id: 'surfaces',
        type: 'multi',
        choices: 'surfaces',
        required: true,
        showIf: { questionId: 'duct', equals: false },
      },
      { id: 'entry', type: 'photo', required: true },
      { id: 'socket', type: 'bool' },
      { id: 'hazards', type: 'text' },
    ],
    consents: [{ wording: 'survey', mandatory: true }],
  },
  Canvass: {
    questions: [
      { id: 'owner', type: 'bool', required: true },
      {
        id: 'landlord',
        type: 'text',
        showIf: { questionId: 'owner', equals: false },
      },
      { id: 'line', type: 'single', choices: 'line', required: true },
      { id: 'contract', type: 'number', min: 0, max: 36 },
      { id: 'uses', type: 'multi', choices: 'uses' },
    ],
    consents: [
      { wording: 'details', mandatory: true },
      { wording: 'offers', mandatory: false },
    ],
  },
};

export function usualOutcomes(
  type: CampaignType,
  t: TFunction,
): OutcomeDraft[] {
  return OUTCOMES[type].map(([code, kind]) => ({
    id: code,
    code,
    kind,
    label: t(`campaigns.ready.outcomes.${code}`),
    requiresTier: kind === 'Interested',
  }));
}

export function readyForm(
  type: CampaignType,
  t: TFunction,
  newId: () => string,
): Pick<CampaignDraft, 'questions' | 'consentTexts'> {
  const { questions, consents } = READY_FORMS[type];
  return {
    questions: questions.map(({ choices, ...question }) => ({
      ...toQuestionDraft({
        ...question,
        label: t(`campaigns.ready.questions.${question.id}`),
      }),
      options: choices ? t(`campaigns.ready.choices.${choices}`) : '',
    })),
    consentTexts: consents.map(({ wording, mandatory }) => ({
      // An id that the campaign has had before would count its versions from 1 a second time.
      id: newId(),
      mandatory,
      text: t(`campaigns.ready.consents.${wording}`),
    })),
  };
}

/** A new campaign that starts today: blank, or with all else taken from an original. */
export function freshDraft(
  id: string,
  today: CalendarDate,
  t: TFunction,
  original?: CampaignDraft,
): CampaignDraft {
  return {
    type: 'Canvass',
    offer: '',
    maxAttempts: String(DEFAULT_MAX_ATTEMPTS),
    outcomeCodes: usualOutcomes('Canvass', t),
    serviceTiers: '',
    consentTexts: [],
    questions: [],
    ...original,
    id,
    status: 'Draft',
    name: original ? t('campaigns.copyName', { name: original.name }) : '',
    startDate: today,
    endDate: shiftDate(today, USUAL_DAYS),
  };
}
