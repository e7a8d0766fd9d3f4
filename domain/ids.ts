import { parse, v5, v7 } from 'uuid';

const LINTEL_NAMESPACE = '3f0c8a52-6f1d-4b7e-9a64-52d1c07be9a3';

/** The same id on every device, so doing a thing twice makes one record. */
export function deriveId(
  kind: 'task' | 'customer',
  ...origins: string[]
): string {
  return v5([kind, ...origins].join(':'), LINTEL_NAMESPACE);
}

/** Ids that sort as they were made, so a file's rows stay together in lists and indexes. */
export function risingIds(msecs: number, randomId: () => string): () => string {
  let seq = 0;
  return () => v7({ msecs, seq: seq++, random: parse(randomId()) });
}
