import type * as z from 'zod';
import { common } from '../../i18n/en/common';

type InvalidKey = keyof typeof common.invalid;

function isInvalidKey(message: string): message is InvalidKey {
  return Object.hasOwn(common.invalid, message);
}

/** Picks the words for what a schema found wrong. The domain's own checks name theirs. */
export function describeIssue(issue: z.core.$ZodIssue): {
  key: InvalidKey;
  limit?: number;
} {
  if (isInvalidKey(issue.message)) {
    return { key: issue.message };
  }
  if (issue.input === undefined || issue.input === '') {
    return { key: 'required' };
  }
  switch (issue.code) {
    case 'too_big': {
      const keys: Partial<Record<string, InvalidKey>> = {
        string: 'too_long',
        array: 'too_many',
      };
      return {
        key: keys[issue.origin] ?? 'too_high',
        limit: Number(issue.maximum),
      };
    }
    case 'too_small': {
      const keys: Partial<Record<string, InvalidKey>> = {
        string: 'too_short',
        array: 'too_few',
      };
      return {
        key: keys[issue.origin] ?? 'too_low',
        limit: Number(issue.minimum),
      };
    }
    case 'invalid_type':
      return { key: issue.expected === 'number' ? 'not_a_number' : 'other' };
    default:
      return { key: 'other' };
  }
}
