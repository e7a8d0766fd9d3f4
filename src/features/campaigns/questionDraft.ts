import { parseDecimal } from '../../../domain/answer';
import {
  hasOptions,
  type Question,
  type QuestionType,
} from '../../../domain/question';

/** A question as it is being typed: numbers are still text, and options are one to a line. */
export interface QuestionDraft {
  id: string;
  label: string;
  type: QuestionType;
  required: boolean;
  options: string;
  min: string;
  max: string;
  showIf?: { questionId: string; equals: string | boolean };
}

export function linesOf(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean);
}

/** What is no number stays text, for the schema to refuse. */
export function numberFrom(text: string): number | string | undefined {
  return text.trim() ? (parseDecimal(text) ?? text) : undefined;
}

/** Never with an exponent, which `numberFrom` would refuse. */
function numberText(value: number | undefined): string {
  const style = { useGrouping: false, maximumSignificantDigits: 15 };
  return value?.toLocaleString('en', style) ?? '';
}

export function toQuestionDraft({
  options = [],
  required = false,
  min,
  max,
  showIf,
  ...question
}: Pick<Question, 'id' | 'label' | 'type'> & Partial<Question>): QuestionDraft {
  return {
    ...question,
    required,
    options: options.join('\n'),
    min: numberText(min),
    max: numberText(max),
    showIf: showIf && {
      ...showIf,
      equals:
        typeof showIf.equals === 'number'
          ? numberText(showIf.equals)
          : showIf.equals,
    },
  };
}

/** Leaves out what a question's type has no use for, such as options typed before it changed. */
export function fromQuestionDrafts(drafts: QuestionDraft[]) {
  const types = new Map(drafts.map(({ id, type }) => [id, type]));
  return drafts.map(({ options, min, max, showIf, ...question }) => ({
    ...question,
    options: hasOptions(question.type) ? linesOf(options) : [],
    ...(question.type === 'number' && {
      min: numberFrom(min),
      max: numberFrom(max),
    }),
    showIf:
      showIf && types.get(showIf.questionId) === 'number'
        ? { ...showIf, equals: numberFrom(String(showIf.equals)) }
        : showIf,
  }));
}

/** The first question that waits for an answer to one that is not asked before it. */
export function findStranded(
  drafts: QuestionDraft[],
): QuestionDraft | undefined {
  const places = new Map(drafts.map(({ id }, place) => [id, place]));
  return drafts.find(
    ({ showIf }, place) =>
      showIf && (places.get(showIf.questionId) ?? Infinity) > place,
  );
}
