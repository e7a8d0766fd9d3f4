import { Refusal } from '../../domain/errors';
import type { Media } from '../../domain/media';
import { need, put, type Change } from '../../domain/records';
import type { Visit } from '../../domain/visit';
import {
  findClaimants,
  insertClaims,
  saveRemoteKey,
} from '../queries/media.queries';
import type { Ledger } from '../sync/ledger';

/** A visit that declares a file, and what it says of it. The claims on one file all agree. */
interface Claim {
  visit: Visit;
  file: Media;
}

export type Claims = ReturnType<typeof openClaims>;

export function findClaims(ledger: Ledger, id: string): Claim[] {
  return findClaimants(ledger, id).flatMap(visitId => {
    const visit = need(ledger, 'visits', visitId);
    const file = visit.media.find(each => each.id === id);
    return file ? { visit, file } : [];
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

/** A file that an earlier visit declared may have arrived already. */
function agreeWith(earlier: Claim, { visit, file }: Claim): Visit {
  const { id, sha256, mime, remoteKey } = earlier.file;
  if (
    earlier.visit.agentId !== visit.agentId ||
    file.sha256 !== sha256 ||
    file.mime !== mime
  ) {
    throw new Refusal('id_taken', `media: ${id}`);
  }
  return remoteKey ? withArrival(visit, id, remoteKey) : visit;
}

/**
 * Binds each new visit's file ids to its agent and their content, so that nobody can read or
 * replace a file by declaring its id.
 */
export function openClaims(ledger: Ledger) {
  const staked: [id: string, visitId: string][] = [];
  const latest = new Map<string, Claim>();

  function stake(change: Change): Change {
    const { collection, record } = change;
    if (collection !== 'visits' || !record || ledger.get('visits', record.id)) {
      return change;
    }
    let visit = record;
    for (const file of record.media) {
      const earlier = latest.get(file.id) ?? findClaims(ledger, file.id)[0];
      visit = earlier ? agreeWith(earlier, { visit, file }) : visit;
    }
    for (const file of visit.media) {
      staked.push([file.id, visit.id]);
      latest.set(file.id, { visit, file });
    }
    return put('visits', visit);
  }

  return {
    stake,
    store: () => insertClaims(ledger, staked),
  };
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
      .filter(({ file }) => !file.remoteKey)
      .map(({ visit }) => put('visits', withArrival(visit, id, remoteKey))),
  );
}
