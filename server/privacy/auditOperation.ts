import type { AuditAction } from '../../domain/audit';
import type { Intent } from '../../domain/operations';
import type { User } from '../../domain/user';
import type { Store } from '../database/store';
import { recordAudit } from '../queries/audit.queries';

function entryOf(intent: Intent): [AuditAction, subjectId: string] | undefined {
  if (intent.action === 'withdrawConsent') {
    return ['consent_withdrawn', intent.payload.id];
  }
  if (intent.entity !== 'export') {
    return undefined;
  }
  const { id, customerId, campaignId } = intent.payload;
  if (customerId) {
    return ['customer_exported', customerId];
  }
  return campaignId
    ? ['campaign_exported', campaignId]
    : ['visits_exported', id];
}

/** The entry bears the time of the deed, which for a device that was offline lies further back. */
export function auditOperation(
  store: Store,
  applied: Intent,
  actor: User,
  at: number,
): void {
  const entry = entryOf(applied);
  if (entry) {
    recordAudit({ store, now: () => at }, actor, ...entry);
  }
}
