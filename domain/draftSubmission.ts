import {
  answerTo,
  isAnswered,
  parseDecimal,
  shownQuestions,
  type Answer,
  type Answers,
} from './answer';
import { needsTier } from './campaign';
import type { Draft, DraftForm } from './draft';
import { dateField } from './fields';
import type { Question } from './question';
import { signedContent } from './signature';
import {
  VISIT_STEPS,
  visitProblems,
  type VisitProblem,
  type VisitStep,
} from './submitConditions';
import { outcomeOf, type FormTemplate } from './template';
import type { Household, Submission } from './visit';

/** Text that is no number stays text, so that it is reported and not dropped. */
function readAnswer(draft: Draft, { id, type }: Question): Answer | undefined {
  if (type === 'photo') {
    return draft.attachments
      .filter(({ questionId }) => questionId === id)
      .map(photo => photo.id);
  }
  const typed = answerTo(draft.answers, id);
  if (typeof typed !== 'string') {
    return typed;
  }
  return type === 'number' ? (parseDecimal(typed) ?? typed) : typed.trim();
}

function readAnswers(draft: Draft, questions: Question[]): Answers {
  return Object.fromEntries(
    questions.flatMap(question => {
      const answer = readAnswer(draft, question);
      return isAnswered(answer) ? [[question.id, answer]] : [];
    }),
  );
}

/** Nothing unless the agent has added to the customer's record or corrected it. */
function householdOf(
  draft: Draft,
  { customer }: DraftForm,
): Household | undefined {
  const knownName = customer?.name ?? '';
  const name = draft.householdName?.trim() ?? knownName;
  const typedPhone = draft.householdPhone?.trim() || undefined;
  const phone = typedPhone === customer?.phone ? undefined : typedPhone;
  return phone || name !== knownName ? { name, phone } : undefined;
}

/** A signature stops counting when the office changes the address that it was given for. */
export function validSignature(
  signature: Draft['signature'],
  { addressLine }: DraftForm,
): Draft['signature'] {
  return signature?.address === addressLine ? signature : undefined;
}

/** The visit as it would be sent now. A hidden question's answer and photos are left out. */
export function toSubmission(draft: Draft, form: DraftForm): Submission {
  const { questions } = form.template;
  const shown = shownQuestions(questions, readAnswers(draft, questions));
  const answers = readAnswers(draft, shown);
  const outcome = outcomeOf(form.template, draft.outcomeCode);
  const signature = validSignature(draft.signature, form);
  const { type } = draft.followUp;
  const dueDate = dateField.safeParse(draft.followUp.dueDate).data ?? '';

  return {
    id: draft.id,
    taskId: draft.taskId,
    templateId: draft.templateId,
    afterReturnOf: draft.afterReturnOf,
    convertedFrom: draft.convertedFrom,
    startedAt: draft.startedAt,
    geo: draft.geo,
    household: householdOf(draft, form),
    answers,
    consents: draft.consents.map(consent => ({
      ...consent,
      givenBy: consent.accepted ? draft.givenBy.trim() : '',
    })),
    media: [
      ...draft.attachments.flatMap(({ questionId, ...item }) =>
        !questionId || Object.hasOwn(answers, questionId) ? [item] : [],
      ),
      ...(signature ? [signature.drawing] : []),
    ],
    outcomeCode: draft.outcomeCode,
    serviceTier:
      outcome && needsTier(outcome) ? draft.serviceTier?.trim() : undefined,
    notes: draft.notes?.trim(),
    followUp: type && { ...draft.followUp, type, dueDate },
    signature: signature && {
      id: signature.id,
      at: signature.at,
      address: signature.address,
      mediaId: signature.drawing.id,
      signerName: (draft.signerName ?? draft.givenBy).trim(),
    },
  };
}

export function breaksSignature(
  draft: Draft,
  edit: Partial<Draft>,
  form: DraftForm,
): boolean {
  const contentOf = (state: Draft) =>
    signedContent(toSubmission(state, form), form.template, form.addressLine);
  return (
    validSignature(draft.signature, form) !== undefined &&
    contentOf(draft) !== contentOf({ ...draft, ...edit })
  );
}

/** The submit conditions, and the one thing that a draft can lack but a sent visit cannot. */
export function draftProblems(
  visit: Submission,
  template: FormTemplate,
): VisitProblem[] {
  const problems = visitProblems(visit, template);
  if (visit.followUp?.dueDate === '') {
    problems.push({ step: 'followUp', field: 'dueDate', code: 'required' });
  }
  return VISIT_STEPS.flatMap(step =>
    problems.filter(problem => problem.step === step),
  );
}

/** No way leads past invalid answers or a missing consent. Other steps can be left for later. */
export function furthestStep(problems: VisitProblem[]): VisitStep {
  return (
    problems.find(({ step }) => step === 'questions' || step === 'consent')
      ?.step ?? 'review'
  );
}
