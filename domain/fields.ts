import * as z from 'zod';
import { Refusal, type ErrorCode } from './errors';
import { LIMITS } from './limits';

export const idField = z.guid();

/** Names a part of a form, such as a question, within its campaign. */
export const keyField = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

export const dateField = z.iso.date();

/** Held in UTC, so that moments sort as text. */
export const instantField = z.iso
  .datetime({ offset: true })
  .transform(text =>
    text.endsWith('Z') ? text : new Date(text).toISOString(),
  );

export const shortTextField = z.string().trim().max(LIMITS.nameLength);
export const nameField = shortTextField.min(1);
export const labelField = z.string().trim().min(1).max(LIMITS.labelLength);
export const noteField = z.string().trim().max(LIMITS.noteLength);

/** JSON has no `undefined`, so `null` or an empty text is how an edit clears a field. */
export function clearable<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform(value => (value === '' ? undefined : (value ?? undefined)))
    .optional();
}

/** A list in which no two items share a key. A repeat is reported where it stands. */
export function distinctList<Item extends z.ZodType>(
  item: Item,
  most: number,
  keyOf: (value: z.output<Item>) => unknown = value => value,
) {
  return z
    .array(item)
    .max(most)
    .superRefine((values, context) => {
      const seen = new Set<unknown>();
      values.map(keyOf).forEach((key, index) => {
        if (seen.has(key)) {
          context.addIssue({
            code: 'custom',
            path: [index],
            message: 'duplicate',
          });
        }
        seen.add(key);
      });
    });
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  code: ErrorCode = 'invalid_input',
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const causes = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new Refusal(code, causes.join('; '));
}
