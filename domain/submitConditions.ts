import {
  answerProblem,
  answerTo,
  isAnswered,
  shownQuestions,
  type AnswerProblem,
} from './answer';
import { needsTier } from './campaign';
import { LIMITS } from './limits';
import { attachmentsOf, isImage } from './media';
import { outcomeOf, type FormTemplate } from './template';
import type { Submission } from './visit';

export const VISIT_STEPS = [
  'arrival',
  'questions',
  'consent',
  'attachments',
  'outcome',
  'followUp',
  'signature',
  'review',
] as const;
export type VisitStep = (typeof VISIT_STEPS)[number];

export interface VisitProblem {
  step: VisitStep;
  /** The id of a question or consent text, or the name of one of the visit's fields. */
  field: string;
  code: AnswerProblem | 'too_many';
}

type Flag = (
  field: string,
  code: VisitProblem['code'] | false | undefined,
) => void;
type Check = (visit: Submission, template: FormTemplate, flag: Flag) => void;

const checkAnswers: Check = ({ answers, media }, { questions }, flag) => {
  const imageIds = attachmentsOf(media)
    .filter(isImage)
    .map(({ id }) => id);
  for (const question of shownQuestions(questions, answers)) {
    const { id } = question;
    flag(id, answerProblem(question, answerTo(answers, id), imageIds));
  }
  const known = new Set(questions.map(({ id }) => id));
  for (const id of Object.keys(answers)) {
    flag(id, !known.has(id) && 'invalid');
  }
};

const checkConsents: Check = ({ consents }, { consentTexts }, flag) => {
  const given = consents.filter(({ accepted }) => accepted);
  for (const { id, mandatory } of consentTexts) {
    const isGiven = given.some(({ consentTextId }) => consentTextId === id);
    flag(id, mandatory && !isGiven && 'required');
  }
  for (const { consentTextId } of consents) {
    const isKnown = consentTexts.some(({ id }) => id === consentTextId);
    flag(consentTextId, !isKnown && 'invalid');
  }
  flag(
    'givenBy',
    given.some(({ givenBy }) => !isAnswered(givenBy)) && 'required',
  );
};

const checkAttachments: Check = ({ media }, _template, flag) =>
  flag(
    'media',
    attachmentsOf(media).length > LIMITS.attachmentsPerVisit && 'too_many',
  );

const checkOutcome: Check = (
  { outcomeCode, serviceTier, household },
  template,
  flag,
) => {
  const { serviceTiers } = template;
  const outcome = outcomeOf(template, outcomeCode);
  flag('outcomeCode', !outcome && (outcomeCode ? 'invalid' : 'required'));
  flag(
    'serviceTier',
    isAnswered(serviceTier)
      ? serviceTiers.length > 0 &&
          !serviceTiers.includes(serviceTier) &&
          'invalid'
      : outcome && needsTier(outcome) && 'required',
  );
  flag('householdName', household && !isAnswered(household.name) && 'required');
};

const checkSignature: Check = (
  { consents, signature, media },
  _template,
  flag,
) => {
  const drawings = media.filter(({ kind }) => kind === 'signature');
  const hasStray = drawings.some(
    drawing => drawing.id !== signature?.mediaId || !isImage(drawing),
  );
  const isNeeded =
    signature !== undefined || consents.some(({ accepted }) => accepted);
  flag(
    'signature',
    hasStray ? 'invalid' : isNeeded && drawings.length === 0 && 'required',
  );
  flag(
    'signerName',
    signature && !isAnswered(signature.signerName) && 'required',
  );
};

const CHECKS: [VisitStep, Check][] = [
  ['questions', checkAnswers],
  ['consent', checkConsents],
  ['attachments', checkAttachments],
  ['outcome', checkOutcome],
  ['signature', checkSignature],
];

/** What stands between a visit and Submit, in the wizard's order. Device and server both ask. */
export function visitProblems(
  visit: Submission,
  template: FormTemplate,
): VisitProblem[] {
  const problems: VisitProblem[] = [];
  for (const [step, check] of CHECKS) {
    check(visit, template, (field, code) => {
      if (code) {
        problems.push({ step, field, code });
      }
    });
  }
  return problems;
}
