import { Refusal } from '../../domain/errors';
import type { MediaType } from '../../domain/media';
import type { User } from '../../domain/user';
import { findViewers } from '../queries/feed.queries';
import { findMediaClaim } from '../queries/media.queries';
import { sweepFeed, type RecordParts } from '../sync/writeRecords';

export function mayReadVisit(
  parts: RecordParts,
  user: User,
  visitId: string,
): boolean {
  const tenant = { store: parts.store, orgId: user.orgId };
  sweepFeed(parts, user);
  return (
    user.role === 'planner' ||
    findViewers(tenant, 'visits', visitId).some(
      ({ userId }) => userId === user.id,
    )
  );
}

/** A file is for those who may read a visit that declares it. To others it does not exist. */
export function needReadableFile(
  parts: RecordParts,
  user: User,
  id: string,
): { remoteKey: string; mime: MediaType } {
  const tenant = { store: parts.store, orgId: user.orgId };
  const mayRead = (visitId: string) => mayReadVisit(parts, user, visitId);
  const claim = findMediaClaim(tenant, id);
  if (!claim?.remoteKey || !claim.visitIds.some(mayRead)) {
    throw new Refusal('not_found');
  }
  return { remoteKey: claim.remoteKey, mime: claim.mime };
}
