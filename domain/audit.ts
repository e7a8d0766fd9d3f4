import type { Instant } from './time';

export type AuditAction =
  | 'user_added'
  | 'user_deactivated'
  | 'user_reactivated'
  | 'code_issued'
  | 'password_set'
  | 'password_changed'
  | 'devices_lost'
  | 'key_created'
  | 'key_revoked'
  | 'visits_exported'
  | 'campaign_exported'
  | 'customer_exported'
  | 'consent_withdrawn'
  | 'customer_erased';

/** Who did what to which record. It holds ids only, so it never needs erasing. */
export interface AuditEntry {
  id: number;
  at: Instant;
  action: AuditAction;
  /** Absent when the server's operator did it. */
  actorId?: string;
  subjectId: string;
  /** Where the subject is an API key, of which no device has a record. */
  keyName?: string;
}

export interface AuditPage {
  /** The newest first. */
  entries: AuditEntry[];
  more: boolean;
}
