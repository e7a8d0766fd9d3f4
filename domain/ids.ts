import { parse, v5, v7 } from 'uuid';

const LINTEL_NAMESPACE = '3f0c8a52-6f1d-4b7e-9a64-52d1c07be9a3';

/** The same id on every device, so doing a thing twice makes one record. */
export function deriveId(
  kind: 'task' | 'customer',
  ...origins: string[]
): string {
  return v5([kind, ...origins].join(':'), LINTEL_NAMESPACE);
}

/** They differ only in a counter, so a file's rows stay together in lists and indexes, and compress well. */
export function risingIds(msecs: number, randomId: string): () => string {
  const random = parse(randomId);
  let seq = 0;
  return () => v7({ msecs, seq: seq++, random });
}

function xor(digits: string, mask: string): string {
  // eslint-disable-next-line no-bitwise
  const value = BigInt(`0x${digits}`) ^ BigInt(`0x${mask}`);
  return value.toString(16).padStart(digits.length, '0');
}

/**
 * Derived too, so two planners who hand out the same door make one task. Each is its address's id
 * with both ends masked, so that tasks stay together wherever their addresses do.
 */
export function taskIdsIn(campaignId: string) {
  const masks: string[] = [];
  return (addressId: string, round: number): string => {
    const mask = (masks[round] ??= deriveId('task', campaignId, String(round)));
    return (
      xor(addressId.slice(0, 8), mask.slice(0, 8)) +
      addressId.slice(8, 26) +
      xor(addressId.slice(26), mask.slice(26))
    );
  };
}
