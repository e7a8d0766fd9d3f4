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
import { findChildren } from '../queries/record.queries';
import type { Ledger, Revision } from './ledger';
import { viewsOfDoor } from './scope';

/** The address whose views a revision can change. */
function doorOf({ collection, record, before }: Revision): string[] {
  const work = record ?? before;
  return collection !== 'customers' && work && 'addressId' in work
    ? [work.addressId]
    : [];
}

function toShift(userId: string, sight: Sight): Shift {
  const [collection, id, form] = sight.split('/') as [
    Collection,
    string,
    string?,
  ];
  return { userId, collection, id, isAbridged: Boolean(form), holds: 0 };
}

function reviewDoors(ledger: Ledger, addressIds: Set<string>): Shift[] {
  const shifts = new Map<string, Shift>();
  function countMissing(
    views: Map<string, DoorView>,
    from: Map<string, DoorView>,
    step: 1 | -1,
  ) {
    for (const [userId, { sights }] of views) {
      for (const sight of sights) {
        if (!from.get(userId)?.sights.has(sight)) {
          const key = `${userId}/${sight}`;
          const shift = shifts.get(key) ?? toShift(userId, sight);
          shift.holds += step;
          shifts.set(key, shift);
        }
      }
    }
  }

  for (const addressId of addressIds) {
    const before = findDoorViews(ledger, addressId);
    const after = viewsOfDoor(ledger, addressId, ledger.now);
    countMissing(after, before, 1);
    countMissing(before, after, -1);
    for (const userId of new Set([...before.keys(), ...after.keys()])) {
      const view = after.get(userId);
      if (view) {
        saveDoorView(ledger, addressId, userId, view);
      } else {
        deleteDoorView(ledger, addressId, userId);
      }
    }
  }
  return [...shifts.values()];
}

function withTemplates(ledger: Ledger, shift: Shift): Shift[] {
  const children =
    shift.collection === 'campaigns' ? findChildren(ledger, shift.id) : [];
  return [
    ...children
      .filter(({ collection }) => collection === 'templates')
      .map(template => ({ ...shift, ...template })),
    shift,
  ];
}

/** A new template goes wherever its campaign is, and a new agent sees themself. */
function firstHolds(ledger: Ledger, revision: Revision): Shift[] {
  const { collection, id, record, before } = revision;
  if (before || !record) {
    return [];
  }
  if (collection === 'templates') {
    return findViewers(ledger, 'campaigns', record.campaignId).map(viewer => ({
      ...viewer,
      collection,
      id,
      isAbridged: false,
    }));
  }
  return collection === 'users' && record.role === 'agent'
    ? [{ userId: id, collection, id, isAbridged: false, holds: 1 }]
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
  const revisions = ledger.revisions();
  const doors = new Set([...revisions.flatMap(doorOf), ...expiredDoors]);
  const shifts = [
    ...revisions.flatMap(revision => firstHolds(ledger, revision)),
    ...reviewDoors(ledger, doors).flatMap(shift =>
      withTemplates(ledger, shift),
    ),
  ];
  const edits = revisions
    .filter(({ before }) => before)
    .flatMap(({ collection, id }) =>
      findViewers(ledger, collection, id).map(({ userId }) => ({
        userId,
        collection,
        id,
      })),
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
