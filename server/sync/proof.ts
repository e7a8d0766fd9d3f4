import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Intent, Precedent } from '../../domain/operations';
import type { Operation } from '../../domain/protocol';
import { need } from '../../domain/records';
import { wasEverHeldBy } from '../../domain/task';
import { readIdSeed } from '../queries/member.queries';
import type { Ledger } from './ledger';

/** 96 bits, in base64. */
const SEAL_LENGTH = 16;

/** What a proof vouches for: when the person acted, and what came of it. */
export interface Proven {
  at: number;
  precedent: Precedent;
}

function verdictPrecedent(ledger: Ledger, id: string): Precedent {
  const { late, taskId } = need(ledger, 'visits', id);
  const { history = [] } = need(ledger, 'tasks', taskId);
  const visitIds = history.flatMap(event =>
    event.kind === 'Submitted' ? [event.visitId] : [],
  );
  return late
    ? { late }
    : { visitIds: visitIds.slice(0, visitIds.indexOf(id) + 1) };
}

/** Only an operation whose outcome depends on the order of arrival has one. */
function precedentOf(
  ledger: Ledger,
  { entity, action, payload }: Intent,
): Precedent | undefined {
  if (entity === 'campaign' && action === 'save') {
    const { template } = payload;
    return { template: template && ledger.get('templates', template.id) };
  }
  if (entity === 'task' && action === 'save') {
    const { id, assigneeId = '' } = payload;
    return wasEverHeldBy(need(ledger, 'tasks', id), assigneeId)
      ? { holderId: assigneeId }
      : {};
  }
  if (action === 'accept' || action === 'return' || action === 'dismiss') {
    return verdictPrecedent(ledger, payload.id);
  }
  return action === 'convert' || entity === 'campaign' ? {} : undefined;
}

/** The key is as old as the organisation, so every backup has it. */
function sealOf({ store, orgId }: Ledger, ...parts: string[]): string {
  return createHmac('sha256', readIdSeed(store, orgId))
    .update(parts.join(' '))
    .digest('base64url')
    .slice(0, SEAL_LENGTH);
}

/** A receipt for the device to keep, since a restore takes the server's own with it. */
export function issueProof(
  ledger: Ledger,
  accepted: Operation,
  digest: string,
  at: number,
): string | undefined {
  const precedent = precedentOf(ledger, accepted as Intent);
  if (!precedent) {
    return undefined;
  }
  const text = JSON.stringify({ at, precedent } satisfies Proven);
  return sealOf(ledger, accepted.id, digest, text) + text;
}

/** A proof counts only for the very operation, and the user, that it was issued for. */
export function readProof(
  ledger: Ledger,
  { id, proof }: Operation,
  digest: string,
): Proven | undefined {
  if (!proof) {
    return undefined;
  }
  const text = proof.slice(SEAL_LENGTH);
  const seal = Buffer.from(sealOf(ledger, id, digest, text));
  return timingSafeEqual(Buffer.alloc(SEAL_LENGTH, proof), seal)
    ? JSON.parse(text)
    : undefined;
}
