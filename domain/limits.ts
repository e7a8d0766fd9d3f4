const MEGABYTE = 2 ** 20;

/** Every bound on size that both ends enforce. */
export const LIMITS = {
  nameLength: 200,
  labelLength: 500,
  noteLength: 4000,
  consentLength: 20_000,
  questions: 300,
  options: 200,
  outcomeCodes: 100,
  serviceTiers: 100,
  consentTexts: 50,
  attachmentsPerVisit: 20,
  fileBytes: 15 * MEGABYTE,
  /** Keeps every row well under the 2 MB that Android can read back. */
  operationBytes: MEGABYTE,
  operationsPerPush: 2000,
  pushBytes: 8 * MEGABYTE,
  nestingDepth: 16,
} as const;

export const PHOTO = { longestSide: 1600, jpegQuality: 0.7 } as const;

export const LOW_STORAGE_BYTES = 200 * MEGABYTE;
