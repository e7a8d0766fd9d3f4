import { consentGiven } from './signature';
import type { Visit, Withdrawal } from './visit';

export function withdrawalOf(
  { withdrawals = [] }: Pick<Visit, 'withdrawals'>,
  textId: string,
): Withdrawal | undefined {
  return withdrawals.find(({ consentTextId }) => consentTextId === textId);
}

type Consenting = Pick<Visit, 'taskId'> & Parameters<typeof consentGiven>[0];

/** The visit that answers a return repeats its consents, unless the household gave them afresh. */
export function shareConsent(
  one: Consenting,
  other: Consenting,
  textId: string,
): boolean {
  const given = consentGiven(one, textId);
  return (
    given !== undefined &&
    one.taskId === other.taskId &&
    given.at === consentGiven(other, textId)?.at
  );
}
