import * as z from 'zod';
import {
  clearable,
  distinctList,
  keyField,
  labelField,
  nameField,
} from './fields';
import { LIMITS } from './limits';

export const QUESTION_TYPES = [
  'text',
  'number',
  'bool',
  'single',
  'multi',
  'photo',
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

const conditionSchema = z.object({
  questionId: keyField,
  equals: z.union([nameField, z.number(), z.boolean()]),
});
export type Condition = z.output<typeof conditionSchema>;

export function hasOptions(type: QuestionType): boolean {
  return type === 'single' || type === 'multi';
}

const questionSchema = z
  .object({
    id: keyField,
    label: labelField,
    type: z.enum(QUESTION_TYPES),
    options: distinctList(nameField, LIMITS.options).default([]),
    required: z.boolean().default(false),
    min: clearable(z.number()),
    max: clearable(z.number()),
    showIf: clearable(conditionSchema),
  })
  .refine(({ type, options }) => !hasOptions(type) || options.length > 0, {
    path: ['options'],
    message: 'needs_option',
  })
  .refine(({ min = -Infinity, max = Infinity }) => min <= max, {
    path: ['max'],
    message: 'below_minimum',
  });
export type Question = z.output<typeof questionSchema>;

const CAN_EQUAL: Record<
  QuestionType,
  (value: Condition['equals'], options: string[]) => boolean
> = {
  text: value => typeof value === 'string',
  number: value => typeof value === 'number',
  bool: value => typeof value === 'boolean',
  single: (value, options) => options.some(option => option === value),
  multi: (value, options) => options.some(option => option === value),
  photo: () => false,
};

/** The places of the questions whose condition no earlier answer could meet. */
function brokenConditions(
  questions: Pick<Question, 'id' | 'type' | 'options' | 'showIf'>[],
): number[] {
  return questions.flatMap(({ showIf }, index) => {
    if (!showIf) {
      return [];
    }
    const source = questions
      .slice(0, index)
      .find(({ id }) => id === showIf.questionId);
    return source && CAN_EQUAL[source.type](showIf.equals, source.options)
      ? []
      : [index];
  });
}

export const questionsSchema = distinctList(
  questionSchema,
  LIMITS.questions,
  question => question.id,
).superRefine((questions, context) => {
  for (const index of brokenConditions(questions)) {
    context.addIssue({
      code: 'custom',
      path: [index, 'showIf'],
      message: 'broken_condition',
    });
  }
});
