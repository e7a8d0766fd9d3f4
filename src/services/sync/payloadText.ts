import { strToU8 } from 'fflate';
import { canonicalJson } from '../../../domain/canonicalJson';
import { Refusal } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { NewOperation } from '../database/queries/outbox.queries';

const MOST_BYTES_PER_CHARACTER = 3;

/** Escapes could take a long text in another script past the limit. */
const LONGEST_ESCAPED = 10_000;

function toEscape(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** In ASCII, since a single umlaut slows the encoding and parsing of a whole push. */
export function toPayloadText(payload: unknown): string {
  const json = canonicalJson(payload);
  return json.length > LONGEST_ESCAPED
    ? json
    : json.replace(/[\u0080-\uffff]/g, toEscape);
}

export function checkSize({ payload, replaces }: NewOperation): void {
  const json = payload + (replaces ?? '');
  if (
    json.length * MOST_BYTES_PER_CHARACTER > LIMITS.operationBytes &&
    strToU8(json).length > LIMITS.operationBytes
  ) {
    throw new Refusal('too_large');
  }
}
