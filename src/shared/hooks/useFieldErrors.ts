import type * as z from 'zod';
import { useTranslation } from '../../i18n/language';
import { describeIssue } from '../utils/issue.utils';

/** Messages by a field's path, such as `name` or `questions.2.label`. */
export type FieldErrors = Partial<Record<string, string>>;

/** Checks a form with the schema that the server uses, so that each rule is written once. */
export function useFieldErrors(): (
  schema: z.ZodType,
  values: unknown,
) => FieldErrors {
  const { t } = useTranslation();
  return (schema, values) => {
    const errors: FieldErrors = {};
    for (const issue of schema.safeParse(values, { reportInput: true }).error
      ?.issues ?? []) {
      const { key, limit } = describeIssue(issue);
      errors[issue.path.join('.')] ??= t(`common.invalid.${key}`, { limit });
    }
    return errors;
  };
}
