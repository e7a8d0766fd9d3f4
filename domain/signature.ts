import { doorLine, townLine, type Address } from './address';
import { answerTo, isAnswered, shownQuestions, type Answer } from './answer';
import type { Media } from './media';
import type { Question } from './question';
import { outcomeOf, type FormTemplate } from './template';
import type { Consent, Submission, Visit } from './visit';

/** In points: a tap with a trembling thumb stays well within this. */
const SMALLEST_STROKE = 12;

function spread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** A dot is no signature, and neither are several. */
export function isSignature(strokes: { x: number; y: number }[][]): boolean {
  return strokes.some(
    points =>
      spread(points.map(({ x }) => x)) >= SMALLEST_STROKE ||
      spread(points.map(({ y }) => y)) >= SMALLEST_STROKE,
  );
}

export function signedAddress(address: Address): string {
  return `${doorLine(address)}, ${townLine(address)}`;
}

export function isCoveredBySignature({ type }: Question): boolean {
  return type !== 'photo';
}

export function consentGiven(
  { consents }: Pick<Submission, 'consents'>,
  textId: string,
): Consent | undefined {
  return consents.find(
    ({ consentTextId, accepted }) => consentTextId === textId && accepted,
  );
}

export function drawingOf({ media, signature }: Visit): Media | undefined {
  return media.find(({ id }) => id === signature?.mediaId);
}

function canonical(answer: Answer): Answer {
  if (Array.isArray(answer)) {
    return [...answer].sort();
  }
  return typeof answer === 'string' ? answer.trim() : answer;
}

/**
 * All that a signature covers, as one text. The same content gives the same text, whatever
 * order it was entered in, on the device and on the server.
 */
export function signedContent(
  visit: Pick<
    Submission,
    'answers' | 'consents' | 'outcomeCode' | 'serviceTier'
  >,
  template: FormTemplate,
  address: string,
): string {
  const outcome = outcomeOf(template, visit.outcomeCode);
  return JSON.stringify({
    address,
    answers: shownQuestions(template.questions, visit.answers)
      .filter(isCoveredBySignature)
      .flatMap(({ id, label }) => {
        const answer = answerTo(visit.answers, id);
        return isAnswered(answer)
          ? [{ id, label, answer: canonical(answer) }]
          : [];
      }),
    consents: template.consentTexts.map(({ id, version, text }) => {
      const given = consentGiven(visit, id);
      return { id, version, text, givenBy: given?.givenBy.trim() ?? null };
    }),
    outcome: outcome ? { code: outcome.code, label: outcome.label } : null,
    serviceTier: visit.serviceTier?.trim() || null,
  });
}
