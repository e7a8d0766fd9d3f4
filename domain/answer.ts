import * as z from 'zod';
import { keyField } from './fields';
import { LIMITS } from './limits';
import type { Condition, Question, QuestionType } from './question';

const answerSchema = z.union([
  z.string().max(LIMITS.noteLength),
  z.number(),
  z.boolean(),
  z.array(z.string().max(LIMITS.nameLength)).max(LIMITS.options),
]);
export const answersSchema = z.record(keyField, answerSchema);

/** A multi choice is a list of options, and a photo answer a list of media ids. */
export type Answer = z.output<typeof answerSchema>;
export type Answers = Record<string, Answer>;

export type AnswerProblem =
  'required' | 'not_a_number' | 'out_of_range' | 'invalid';

export function answerTo(
  answers: Answers,
  questionId: string,
): Answer | undefined {
  return Object.hasOwn(answers, questionId) ? answers[questionId] : undefined;
}

/** `0` and "No" are answers; spaces alone and an empty list are not. */
export function isAnswered(answer: Answer | undefined): answer is Answer {
  if (typeof answer === 'string') {
    return answer.trim() !== '';
  }
  return Array.isArray(answer) ? answer.length > 0 : answer !== undefined;
}

/** Reads a typed number with either decimal mark. Anything else is no number at all. */
export function parseDecimal(text: string): number | undefined {
  const plain = text.trim().replace('−', '-').replace(',', '.');
  const value = /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

function meets(answer: Answer | undefined, { equals }: Condition): boolean {
  if (Array.isArray(answer)) {
    return answer.some(option => option === equals);
  }
  return (typeof answer === 'string' ? answer.trim() : answer) === equals;
}

/** The questions to ask. One that depends on a hidden question is hidden too. */
export function shownQuestions(
  questions: Question[],
  answers: Answers,
): Question[] {
  const shown = new Map<string, Question>();
  for (const question of questions) {
    const { id, showIf } = question;
    if (
      !showIf ||
      (shown.has(showIf.questionId) &&
        meets(answerTo(answers, showIf.questionId), showIf))
    ) {
      shown.set(id, question);
    }
  }
  return [...shown.values()];
}

function isSelectionFrom(answer: Answer, allowed: string[]): boolean {
  return (
    Array.isArray(answer) &&
    new Set(answer).size === answer.length &&
    answer.every(item => allowed.includes(item))
  );
}

const FITS: Record<
  QuestionType,
  (answer: Answer, options: string[], imageIds: string[]) => boolean
> = {
  text: answer => typeof answer === 'string',
  number: answer => typeof answer === 'number',
  bool: answer => typeof answer === 'boolean',
  single: (answer, options) => options.some(option => option === answer),
  multi: (answer, options) => isSelectionFrom(answer, options),
  photo: (answer, _options, imageIds) => isSelectionFrom(answer, imageIds),
};

export function answerProblem(
  question: Question,
  answer: Answer | undefined,
  imageIds: string[],
): AnswerProblem | undefined {
  const { type, options, required, min = -Infinity, max = Infinity } = question;
  if (!isAnswered(answer)) {
    return required ? 'required' : undefined;
  }
  if (!FITS[type](answer, options, imageIds)) {
    return type === 'number' ? 'not_a_number' : 'invalid';
  }
  return typeof answer === 'number' && (answer < min || answer > max)
    ? 'out_of_range'
    : undefined;
}
