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

type Finding = [field: string, code: VisitProblem['code'] | false | undefined];
type Check = (visit: Submission, template: FormTemplate) => Finding[];

const checkAnswers: Check = ({ answers, media }, { questions }) => {
  const imageIds = attachmentsOf(media)
    .filter(isImage)
    .map(({ id }) => id);
  const known = new Set(questions.map(({ id }) => id));
  return [
    ...shownQuestions(questions, answers).map((question): Finding => [
      question.id,
      answerProblem(question, answerTo(answers, question.id), imageIds),
    ]),
    ...Object.keys(answers).map((id): Finding => [
      id,
      !known.has(id) && 'invalid',
    ]),
  ];
};

const checkConsents: Check = ({ consents }, { consentTexts }) => {
  const given = consents.filter(({ accepted }) => accepted);
  return [
    ...consentTexts.map(({ id, mandatory }): Finding => [
      id,
      mandatory &&
        !given.some(({ consentTextId }) => consentTextId === id) &&
        'required',
    ]),
    ...consents.map(({ consentTextId }): Finding => [
      consentTextId,
      !consentTexts.some(({ id }) => id === consentTextId) && 'invalid',
    ]),
    [
      'givenBy',
      given.some(({ givenBy }) => !isAnswered(givenBy)) && 'required',
    ],
  ];
};

const checkAttachments: Check = ({ media }) => [
  [
    'media',
    attachmentsOf(media).length > LIMITS.attachmentsPerVisit && 'too_many',
  ],
];

const checkOutcome: Check = (
  { outcomeCode, serviceTier, household },
  template,
) => {
  const { serviceTiers } = template;
  const outcome = outcomeOf(template, outcomeCode);
  return [
    ['outcomeCode', !outcome && (outcomeCode ? 'invalid' : 'required')],
    [
      'serviceTier',
      isAnswered(serviceTier)
        ? serviceTiers.length > 0 &&
          !serviceTiers.includes(serviceTier) &&
          'invalid'
        : outcome && needsTier(outcome) && 'required',
    ],
    ['householdName', household && !isAnswered(household.name) && 'required'],
  ];
};

const checkSignature: Check = ({ consents, signature, media }) => {
  const drawings = media.filter(({ kind }) => kind === 'signature');
  const hasStray = drawings.some(
    drawing => drawing.id !== signature?.mediaId || !isImage(drawing),
  );
  const isNeeded =
    signature !== undefined || consents.some(({ accepted }) => accepted);
  return [
    [
      'signature',
      hasStray ? 'invalid' : isNeeded && drawings.length === 0 && 'required',
    ],
    [
      'signerName',
      signature && !isAnswered(signature.signerName) && 'required',
    ],
  ];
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
    for (const [field, code] of check(visit, template)) {
      if (code) {
        problems.push({ step, field, code });
      }
    }
  }
  return problems;
}
