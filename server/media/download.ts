import { Refusal } from '../../domain/errors';
import type { MediaType } from '../../domain/media';
import type { User } from '../../domain/user';
import { shortId } from '../database/shortId';
import { findViewers } from '../queries/feed.queries';
import { findPosition } from '../queries/record.queries';
import { openLedger } from '../sync/ledger';
import { sweepFeed, type RecordParts } from '../sync/writeRecords';
import { findClaims } from './claims';

export function mayReadVisit(
  parts: RecordParts,
  user: User,
  visitId: string,
): boolean {
  if (user.role === 'planner') {
    return true;
  }
  sweepFeed(parts, user);
  const tenant = { store: parts.store, orgId: user.orgId };
  return findViewers(tenant, [findPosition(tenant, 'visits', visitId)]).some(
    ({ agent }) => agent === shortId(user.id),
  );
}

/** A file is for those who may read a visit that declares it. To others it does not exist. */
export function needReadableFile(
  parts: RecordParts,
  user: User,
  id: string,
): { remoteKey: string; mime: MediaType } {
  const ledger = openLedger(
    { store: parts.store, orgId: user.orgId },
    parts.now(),
  );
  for (const { visit, file } of findClaims(ledger, id)) {
    const { remoteKey, mime } = file;
    if (remoteKey && mayReadVisit(parts, user, visit.id)) {
      return { remoteKey, mime };
    }
  }
  throw new Refusal('not_found');
}
