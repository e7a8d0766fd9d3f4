import { Refusal } from '../../domain/errors';
import type { Media } from '../../domain/media';
import { need, put, type Change } from '../../domain/records';
import type { Visit } from '../../domain/visit';
import {
  findClaimants,
  insertClaim,
  saveRemoteKey,
} from '../queries/media.queries';
import type { Ledger } from '../sync/ledger';

/** The visits that declare a file, each with its word on it. They all agree. */
export function findClaims(ledger: Ledger, id: string): [Visit, Media][] {
  return findClaimants(ledger, id).flatMap(visitId => {
    const visit = need(ledger, 'visits', visitId);
    return visit.media
      .filter(file => file.id === id)
      .map((file): [Visit, Media] => [visit, file]);
  });
}

function withArrival(visit: Visit, id: string, remoteKey: string): Visit {
  return {
    ...visit,
    media: visit.media.map(file =>
      file.id === id ? { ...file, uploadState: 'Done', remoteKey } : file,
    ),
  };
}

/**
 * Binds a new visit's file ids to its agent and their content, so that nobody can read or
 * replace a file by declaring its id.
 */
export function claimMedia(ledger: Ledger, change: Change): Change {
  const { collection, record } = change;
  if (collection !== 'visits' || !record || ledger.get('visits', record.id)) {
    return change;
  }
  let visit = record;
  for (const { id, sha256, mime } of record.media) {
    for (const [{ agentId }, file] of findClaims(ledger, id)) {
      if (
        agentId !== visit.agentId ||
        file.sha256 !== sha256 ||
        file.mime !== mime
      ) {
        throw new Refusal('id_taken', `media: ${id}`);
      }
      visit = file.remoteKey ? withArrival(visit, id, file.remoteKey) : visit;
    }
  }
  record.media.forEach(({ id }) => insertClaim(ledger, id, record.id));
  return put('visits', visit);
}

/** Marks a file as received in every visit that declares it. */
export function recordArrival(
  ledger: Ledger,
  id: string,
  remoteKey: string,
): void {
  saveRemoteKey(ledger, id, remoteKey);
  ledger.write(
    findClaims(ledger, id)
      .filter(([, file]) => !file.remoteKey)
      .map(([visit]) => put('visits', withArrival(visit, id, remoteKey))),
  );
}
