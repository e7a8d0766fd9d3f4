import { isDeepStrictEqual } from 'node:util';

/** A broken promise. Two stories fail alike when their messages are the same. */
class Violation extends Error {
  evidence: unknown;

  constructor(message: string, evidence: unknown) {
    super(message);
    this.evidence = evidence;
  }
}

export function demand(holds: unknown, otherwise: string, evidence: unknown) {
  if (!holds) {
    throw new Violation(otherwise, evidence);
  }
}

export const asJson = value => JSON.parse(JSON.stringify(value ?? null));

export const isSame = (one, other) =>
  isDeepStrictEqual(asJson(one), asJson(other));
