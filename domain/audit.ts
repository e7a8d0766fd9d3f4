import type { Instant } from './time';

export type AuditAction =
  | 'user_added'
  | 'user_deactivated'
  | 'user_reactivated'
  | 'code_issued'
  | 'password_set'
  | 'password_changed'
  | 'devices_lost';

/** Who did what to which record. It holds ids only, so it never needs erasing. */
export interface AuditEntry {
  id: number;
  at: Instant;
  action: AuditAction;
  /** Absent when the server's operator did it. */
  actorId?: string;
  subjectId: string;
}

export interface AuditPage {
  /** The newest first. */
  entries: AuditEntry[];
  more: boolean;
}
