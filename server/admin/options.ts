import { InvalidArgumentError, Option } from 'commander';
import type * as z from 'zod';
import { shortNameField } from '../../domain/account';

export function checkedOption(
  flags: string,
  description: string,
  field: z.ZodType,
): Option {
  return new Option(flags, description)
    .makeOptionMandatory()
    .argParser(text => {
      const { data, error } = field.safeParse(text);
      if (error) {
        throw new InvalidArgumentError(
          error.issues.map(issue => issue.message).join(' '),
        );
      }
      return data;
    });
}

export const ORG = checkedOption(
  '--org <short-name>',
  'the organisation, as people type it at sign-in',
  shortNameField,
);
