import type { Question } from '../../../../domain/question';
import type {
  VisitProblem,
  VisitStep,
} from '../../../../domain/submitConditions';
import { visits } from '../../../i18n/en/visits';
import { useTranslation } from '../../../i18n/language';
import {
  problemKey,
  selectFlaggedCodes,
  selectTemplate,
} from '../draft.selectors';
import { useDraftSelector } from './useDraft';

function isNamedField(field: string): field is keyof typeof visits.missing {
  return Object.hasOwn(visits.missing, field);
}

/** A number question's limits, as its hint or as its error. */
export function useRangeWords(): (
  question: Question,
  as: 'hint' | 'error',
) => string | undefined {
  const { t, format } = useTranslation();
  const { number } = format;
  return ({ min, max }, as) => {
    if (min === undefined) {
      return max === undefined
        ? undefined
        : t(`visits.range.${as}.atMost`, { max: number(max) });
    }
    return max === undefined
      ? t(`visits.range.${as}.atLeast`, { min: number(min) })
      : t(`visits.range.${as}.between`, { min: number(min), max: number(max) });
  };
}

/** Names a problem's field, and says what to do about it. */
export function useProblemWords(): (problem: VisitProblem) => {
  label: string;
  message: string | undefined;
} {
  const { t } = useTranslation();
  const rangeWords = useRangeWords();
  const { questions } = useDraftSelector(selectTemplate);

  return ({ step, field, code }) => {
    const question =
      step === 'questions' && questions.find(({ id }) => id === field);
    if (!question) {
      const name = isNamedField(field) ? field : 'consent';
      return {
        label: t(`visits.fields.${name}`),
        message: t(`visits.missing.${name}`),
      };
    }
    const messages: Partial<Record<VisitProblem['code'], string>> = {
      required: t(`visits.unanswered.${question.type}`),
      not_a_number: t('common.invalid.not_a_number'),
      out_of_range: rangeWords(question, 'error'),
    };
    return {
      label: question.label,
      message: messages[code] ?? t('common.invalid.other'),
    };
  };
}

export function useFieldError(
  step: VisitStep,
  field: string,
): string | undefined {
  const problemWords = useProblemWords();
  const code = useDraftSelector(state =>
    selectFlaggedCodes(state).get(problemKey({ step, field })),
  );
  return code && problemWords({ step, field, code }).message;
}
