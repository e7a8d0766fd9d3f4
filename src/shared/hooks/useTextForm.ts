import { useState } from 'react';
import type * as z from 'zod';
import { useFieldErrors, type FieldErrors } from './useFieldErrors';

export type TextForm<Name extends string> = Pick<
  ReturnType<typeof useTextForm<Name>>,
  'field'
>;

/** A few text fields. Their errors show from the first refusal on, and go as they are mended. */
export function useTextForm<Name extends string>(
  initial: Record<Name, string>,
) {
  const findErrors = useFieldErrors();
  const [values, setValues] = useState(initial);
  const [refusals, setRefusals] = useState(0);
  const [refusedBy, setRefusedBy] = useState<z.ZodType>();
  const errors: FieldErrors = refusedBy ? findErrors(refusedBy, values) : {};

  /** The values as the schema reads them, or nothing if it refuses them. */
  function validate<Schema extends z.ZodType>(schema: Schema) {
    const { success, data } = schema.safeParse(values);
    setRefusedBy(success ? undefined : schema);
    setRefusals(count => (success ? count : count + 1));
    return data;
  }

  const field = (name: Name) => ({
    value: values[name] as string,
    error: errors[name],
    onChangeText: (text: string) =>
      setValues(current => ({ ...current, [name]: text })),
  });

  return { values, refusals, field, validate };
}
