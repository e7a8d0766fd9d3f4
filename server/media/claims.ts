import { Refusal } from '../../domain/errors';
import type { Media } from '../../domain/media';
import { need, put, type Change } from '../../domain/records';
import {
  findMediaClaim,
  saveMediaClaim,
  type MediaClaim,
} from '../queries/media.queries';
import type { Ledger } from '../sync/ledger';

function withArrivals(media: Media[], claims: MediaClaim[]): Media[] {
  return media.map(item => {
    const remoteKey = claims.find(({ id }) => id === item.id)?.remoteKey;
    return remoteKey ? { ...item, uploadState: 'Done', remoteKey } : item;
  });
}

/**
 * Binds a new visit's file ids to its agent and their content, so that nobody can read or
 * replace a file by declaring its id.
 */
export function claimMedia(ledger: Ledger, change: Change): Change {
  const { collection, record: visit } = change;
  if (collection !== 'visits' || !visit || ledger.get('visits', visit.id)) {
    return change;
  }
  const { agentId } = visit;
  const claims = visit.media.map(({ id, sha256, mime }) => {
    const claim = findMediaClaim(ledger, id) ?? {
      id,
      agentId,
      sha256,
      mime,
      visitIds: [],
      remoteKey: null,
    };
    if (
      claim.agentId !== agentId ||
      claim.sha256 !== sha256 ||
      claim.mime !== mime
    ) {
      throw new Refusal('id_taken', `media: ${id}`);
    }
    return { ...claim, visitIds: [...claim.visitIds, visit.id] };
  });
  claims.forEach(claim => saveMediaClaim(ledger, claim));
  return put('visits', { ...visit, media: withArrivals(visit.media, claims) });
}

/** Marks a file as received in every visit that declares it. */
export function recordArrival(
  ledger: Ledger,
  id: string,
  remoteKey: string,
): void {
  const claim = findMediaClaim(ledger, id);
  if (!claim) {
    throw new Refusal('not_found');
  }
  if (claim.remoteKey) {
    return;
  }
  const arrived = { ...claim, remoteKey };
  saveMediaClaim(ledger, arrived);
  ledger.write(
    claim.visitIds
      .map(visitId => need(ledger, 'visits', visitId))
      .map(visit =>
        put('visits', {
          ...visit,
          media: withArrivals(visit.media, [arrived]),
        }),
      ),
  );
}
