import type { Collection } from '../../domain/records';
import {
  deleteDoorView,
  findDoorViews,
  saveDoorView,
  type DoorView,
  type Sight,
} from '../queries/doorView.queries';
import {
  findViewers,
  holdEntry,
  moveEntry,
  releaseEntry,
  type FeedEntry,
  type Shift,
} from '../queries/feed.queries';
import type { Ledger, Revision } from './ledger';
import { doorOf, viewsOfDoor } from './scope';

function toShift(
  ledger: Ledger,
  userId: string,
  sight: Sight,
  holds = 0,
): Shift {
  const [collection, id, form] = sight.split('/') as [
    Collection,
    string,
    string?,
  ];
  const position = ledger.positionOf(
    collection === 'visitSummaries' ? 'visits' : collection,
    id,
  );
  return {
    userId,
    collection,
    id,
    position,
    isAbridged: Boolean(form),
    holds,
  };
}

function reviewDoors(ledger: Ledger, addressIds: Set<string>): Shift[] {
  const shifts = new Map<string, Shift>();
  function countMissing(
    views: Map<string, DoorView>,
    from: Map<string, DoorView>,
    step: 1 | -1,
  ) {
    views.forEach(({ sights }, userId) => {
      const others = from.get(userId)?.sights;
      for (const sight of sights) {
        if (!others?.has(sight)) {
          const key = `${userId}/${sight}`;
          const shift = shifts.get(key) ?? toShift(ledger, userId, sight);
          shift.holds += step;
          shifts.set(key, shift);
        }
      }
    });
  }

  // Step by step for all doors, as in `takeTurn`, which is quicker than door by door.
  const doors = [...addressIds]
    .map(id => ({ id, address: ledger.positionOf('addresses', id) }))
    .map(({ id, address }) => ({
      id,
      address,
      before: findDoorViews(ledger, address),
    }))
    .map(({ id, address, before }) => ({
      address,
      before,
      after: viewsOfDoor(ledger, id, ledger.now),
    }));
  for (const { before, after } of doors) {
    countMissing(after, before, 1);
    countMissing(before, after, -1);
  }
  for (const { address, before, after } of doors) {
    after.forEach((view, userId) =>
      saveDoorView(ledger, address, userId, view),
    );
    for (const userId of before.keys()) {
      if (!after.has(userId)) {
        deleteDoorView(ledger, address, userId);
      }
    }
  }
  return [...shifts.values()];
}

function withTemplates(ledger: Ledger, shift: Shift): Shift | Shift[] {
  if (shift.collection !== 'campaigns') {
    return shift;
  }
  const { userId, id: campaignId, holds } = shift;
  return [
    ...ledger
      .children('templates', campaignId)
      .map(({ id }) => toShift(ledger, userId, `templates/${id}`, holds)),
    shift,
  ];
}

/** A new template goes wherever its campaign is, and a new agent sees themself. */
function firstViewers(ledger: Ledger, { collection, id, record }: Revision) {
  if (collection === 'templates' && record) {
    const campaign = ledger.positionOf('campaigns', record.campaignId);
    return findViewers(ledger, 'campaigns', campaign);
  }
  return collection === 'users' && record?.role === 'agent'
    ? [{ userId: id, holds: 1 }]
    : [];
}

/**
 * Brings the agents' feeds in line with a transaction's revisions, and returns the entries
 * concerned. Arrivals come before edits and removals last, so that a pull that is cut off never
 * leaves a record without those that it needs.
 */
export function updateFeeds(
  ledger: Ledger,
  expiredDoors: string[] = [],
): FeedEntry[] {
  const doors = new Set<string>();
  const firstHolds: Shift[] = [];
  const edits: FeedEntry[] = [];
  for (const revision of ledger.revisions()) {
    const { collection, id, position, record, before } = revision;
    const door = doorOf({ collection, record: record ?? before });
    if (door) {
      doors.add(door);
    }
    if (before) {
      for (const { userId } of findViewers(ledger, collection, position)) {
        edits.push({ userId, collection, id, position });
      }
    } else {
      for (const { userId, holds } of firstViewers(ledger, revision)) {
        firstHolds.push(toShift(ledger, userId, `${collection}/${id}`, holds));
      }
    }
  }
  expiredDoors.forEach(door => doors.add(door));
  const shifts = firstHolds.concat(
    reviewDoors(ledger, doors).flatMap(shift => withTemplates(ledger, shift)),
  );
  const arrivals = shifts.filter(({ holds }) => holds > 0);
  const removals = shifts.filter(({ holds }) => holds < 0).reverse();

  for (const shift of arrivals) {
    holdEntry(ledger, shift, ledger.nextSeq());
  }
  for (const entry of edits) {
    moveEntry(ledger, entry, ledger.nextSeq());
  }
  for (const shift of removals) {
    releaseEntry(ledger, shift, ledger.nextSeq());
  }
  return [...arrivals, ...edits, ...removals];
}
