import { put } from '../../domain/records';
import type { User } from '../../domain/user';
import type { Notice } from '../realtime/notices';
import { writeRecords, type RecordParts } from './writeRecords';

/** Syncs an account's public fields, and no other that the object may carry. */
export function publishUser(
  parts: RecordParts,
  { id, orgId, role, displayName, active }: User,
): Notice[] {
  return writeRecords(parts, orgId, ledger =>
    ledger.write([put('users', { id, orgId, role, displayName, active })]),
  );
}
