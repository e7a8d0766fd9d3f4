import type { AuditEntry, AuditPage } from '../../domain/audit';
import { toInstant, type Instant } from '../../domain/time';
import type { Store } from '../database/store';
import type { Parts } from '../parts';

const PAGE_SIZE = 100;

/** A user, or without an id the server's operator. */
export interface Actor {
  orgId: string;
  id?: string;
}

export function recordAudit(
  { store, now }: Pick<Parts, 'store' | 'now'>,
  actor: Actor,
  action: AuditEntry['action'],
  subjectId: string,
): void {
  store.run(
    `INSERT INTO audit_entries (org_id, id, at, action, actor_id, subject_id)
     SELECT id, (SELECT coalesce(max(id), 0) + 1 FROM audit_entries WHERE org_id = organisations.id),
       ?, ?, ?, ?
     FROM organisations WHERE id = ?`,
    toInstant(now()),
    action,
    actor.id ?? null,
    subjectId,
    actor.orgId,
  );
}

export function readAuditPage(
  store: Store,
  orgId: string,
  before = Number.MAX_SAFE_INTEGER,
): AuditPage {
  const rows = store.all<AuditEntry>(
    `SELECT id, at, action, actor_id AS actorId, subject_id AS subjectId,
       (SELECT name FROM api_keys WHERE id = subject_id AND org_id = entry.org_id) AS keyName
     FROM audit_entries AS entry WHERE org_id = ? AND id < ? ORDER BY id DESC LIMIT ?`,
    orgId,
    before,
    PAGE_SIZE + 1,
  );
  return {
    entries: rows.slice(0, PAGE_SIZE).map(row => ({
      ...row,
      actorId: row.actorId ?? undefined,
      keyName: row.keyName ?? undefined,
    })),
    more: rows.length > PAGE_SIZE,
  };
}

/** The oldest first. */
export function listErasures(
  store: Store,
  orgId: string,
): { customerId: string; erasedAt: Instant }[] {
  return store.all(
    `SELECT subject_id AS customerId, at AS erasedAt FROM audit_entries
     WHERE org_id = ? AND action = 'customer_erased' ORDER BY id`,
    orgId,
  );
}
