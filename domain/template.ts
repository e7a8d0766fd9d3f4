import type { ConsentText, OutcomeCode } from './campaign';
import type { Question } from './question';

/** A campaign's form as one save left it. It never changes, so old visits stay readable. */
export interface FormTemplate {
  id: string;
  campaignId: string;
  version: number;
  questions: Question[];
  outcomeCodes: OutcomeCode[];
  serviceTiers: string[];
  consentTexts: ConsentText[];
}

export function outcomeOf(
  { outcomeCodes }: Pick<FormTemplate, 'outcomeCodes'>,
  code: string | undefined,
): OutcomeCode | undefined {
  return outcomeCodes.find(outcome => outcome.code === code);
}
