import { entryOf } from '../../domain/entryOf';
import { shortId, type ShortId } from '../database/shortId';
import {
  deleteDoorView,
  findDoorViews,
  saveDoorView,
  type DoorView,
} from '../queries/doorView.queries';
import {
  findViewers,
  holdEntry,
  moveEntry,
  releaseEntry,
  type FeedEntry,
  type Shift,
} from '../queries/feed.queries';
import {
  findTemplatePositions,
  type Position,
  type Revision,
} from '../queries/record.queries';
import type { Ledger } from './ledger';
import { doorOf, viewsOfDoor } from './scope';
import { formOf, FORMS, positionIn, toSight, type Sight } from './sight';

/** By agent: how many more, or fewer, of their door views have each sight. */
type Tally = Map<ShortId, Map<Sight, number>>;

function count(tally: Tally, agent: ShortId, sight: Sight, step: number) {
  const counts = entryOf(tally, agent, Map);
  counts.set(sight, (counts.get(sight) ?? 0) + step);
}

function countMissing(
  tally: Tally,
  { agent, sights }: DoorView,
  from: DoorView[],
  step: 1 | -1,
) {
  const others = from.find(view => view.agent === agent)?.sights;
  for (const sight of sights) {
    if (!others?.includes(sight)) {
      count(tally, agent, sight, step);
    }
  }
}

function reviewDoors(ledger: Ledger, tally: Tally, addressIds: string[]) {
  ledger.locate('addresses', addressIds);
  const addressOf = (id: string) => ledger.positionOf('addresses', id);
  const stored = findDoorViews(ledger, addressIds.map(addressOf));
  // Step by step for all doors, as in `takeTurn`, which is quicker than door by door.
  const doors = addressIds.map((id, index) => ({
    address: addressOf(id),
    before: stored[index] ?? [],
    after: viewsOfDoor(ledger, id),
  }));
  for (const { before, after } of doors) {
    after.forEach(view => countMissing(tally, view, before, 1));
    before.forEach(view => countMissing(tally, view, after, -1));
  }
  for (const { address, before, after } of doors) {
    after.forEach(view => saveDoorView(ledger, address, view));
    for (const { agent } of before) {
      if (!after.some(view => view.agent === agent)) {
        deleteDoorView(ledger, address, agent);
      }
    }
  }
}

function toShifts(ledger: Ledger, tally: Tally): Shift[] {
  const shifts: Shift[] = [];
  function add(agent: ShortId, sight: Sight, holds: number) {
    const position = positionIn(sight);
    const form = formOf(sight);
    if (form === FORMS.withTemplates) {
      for (const template of findTemplatePositions(ledger, position)) {
        add(agent, toSight(template, FORMS.whole), holds);
      }
    }
    const isSummary = form === FORMS.summary;
    const isAbridged = isSummary || form === FORMS.abridged;
    shifts.push({ position, agent, holds, isSummary, isAbridged });
  }
  tally.forEach((counts, agent) =>
    counts.forEach((holds, sight) => add(agent, sight, holds)),
  );
  return shifts;
}

/** A new template goes wherever its campaign is, and a new agent sees themself. */
function firstViewers(ledger: Ledger, { collection, id, record }: Revision) {
  if (collection === 'templates' && record) {
    const campaign = ledger.positionOf('campaigns', record.campaignId);
    return findViewers(ledger, [campaign]);
  }
  return collection === 'users' && record?.role === 'agent'
    ? [{ agent: shortId(id), holds: 1 }]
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
  const doors = new Set(expiredDoors);
  const tally: Tally = new Map();
  const edited: Position[] = [];
  for (const revision of ledger.revisions) {
    const { collection, position, record, before } = revision;
    const door = doorOf({ collection, record: record ?? before });
    if (door) {
      doors.add(door);
    }
    if (before) {
      edited.push(position);
    } else {
      for (const { agent, holds } of firstViewers(ledger, revision)) {
        count(tally, agent, toSight(position, FORMS.whole), holds);
      }
    }
  }
  const edits = findViewers(ledger, edited);
  reviewDoors(ledger, tally, [...doors]);
  const shifts = toShifts(ledger, tally);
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
