import {
  parentOf,
  type Change,
  type ChildCollection,
  type Collection,
  type Records,
  type RecordSource,
} from '../../domain/records';
import type { Tenant } from '../database/store';
import { findHead, moveHead } from '../queries/epoch.queries';
import {
  findChildren,
  findPosition,
  findPositions,
  findRecordAt,
  findStamps,
  saveRecord,
  saveStamps,
  type Position,
  type Revision,
  type Stamp,
} from '../queries/record.queries';

/** One organisation's records, for the length of one transaction. Each is read and stored once. */
export interface Ledger extends Tenant, RecordSource {
  now: number;
  /** Finds many records with one query, before they are asked for one by one. */
  locate(collection: Collection, ids: Iterable<string>): void;
  locateChildren(parentIds: Iterable<string>): void;
  write(changes: Change[]): void;
  positionOf(collection: Collection, id: string): Position;
  stampsOf(collection: Collection, id: string): Stamp[];
  stamp(collection: Collection, id: string, stamps: Stamp[]): void;
  revisions: readonly Revision[];
  /** Until then, only the ledger knows what was written: a query does not. */
  storeRevisions(): void;
  nextSeq(): number;
  close(): void;
}

/** Until it is read, nothing but its position is known. Until it is written, its `seq` is 0. */
type Entry = Revision & { isRead: boolean };

export function openLedger({ store, orgId }: Tenant, now: number): Ledger {
  const tenant = { store, orgId };
  const known: { [C in Collection]?: Map<string, Entry> } = {};
  const revisions: Revision[] = [];
  /** By parent. A child that has gone stays listed, since it may come back. */
  const families = new Map<string, Entry[]>();
  let { seq } = findHead(store);

  function enter(collection: Collection, id: string, position: Position = 0) {
    const entry: Entry = known[collection]?.get(id) ?? {
      collection,
      id,
      position,
      isRead: false,
      record: undefined,
      before: undefined,
      seq: 0,
      stamps: undefined,
    };
    (known[collection] ??= new Map()).set(id, entry);
    return entry;
  }

  function locate(collection: Collection, wanted: Iterable<string>) {
    const ids = [...wanted].filter(id => !known[collection]?.has(id));
    const positions = findPositions(tenant, collection, ids);
    ids.forEach((id, index) => enter(collection, id, positions[index]));
  }

  function locateChildren(wanted: Iterable<string>) {
    const ids = [...wanted].filter(id => !families.has(id));
    const found = findChildren(tenant, ids);
    ids.forEach((id, index) =>
      families.set(id, found[index]?.map(child => enter(...child)) ?? []),
    );
  }

  function entryOf(collection: Collection, id: string): Entry {
    return (
      known[collection]?.get(id) ??
      enter(collection, id, findPosition(tenant, collection, id))
    );
  }

  function read(entry: Entry): Entry {
    if (!entry.isRead) {
      entry.record = entry.before = findRecordAt(tenant, entry.position);
      entry.isRead = true;
    }
    return entry;
  }

  function familyOf(parentId: string): Entry[] {
    if (!families.has(parentId)) {
      locateChildren([parentId]);
    }
    return families.get(parentId) ?? [];
  }

  function children<C extends ChildCollection>(
    collection: C,
    parentId: string,
  ) {
    const found: Records[C][] = [];
    for (const child of familyOf(parentId)) {
      if (
        child.collection === collection &&
        parentOf(collection, read(child).record) === parentId
      ) {
        found.push(child.record as Records[C]);
      }
    }
    return found;
  }

  function writeOne({ collection, id, record }: Change) {
    const entry = read(entryOf(collection, id));
    const parentId = parentOf(collection, record);
    if (parentId && !familyOf(parentId).includes(entry)) {
      familyOf(parentId).push(entry);
    }
    if (entry.seq === 0) {
      revisions.push(entry);
    }
    entry.record = record;
    entry.seq = ++seq;
  }

  return {
    store,
    orgId,
    now,
    get: <C extends Collection>(collection: C, id: string) =>
      read(entryOf(collection, id)).record as Records[C] | undefined,
    children,
    locate,
    locateChildren,
    write: changes => changes.forEach(writeOne),
    positionOf: (collection, id) => entryOf(collection, id).position,
    stampsOf(collection, id) {
      const { stamps, position } = entryOf(collection, id);
      return stamps ?? findStamps(tenant, position);
    },
    stamp(collection, id, stamps) {
      const entry = entryOf(collection, id);
      entry.stamps = stamps;
      // A save that changed nothing must still beat an earlier one.
      if (entry.seq === 0) {
        saveStamps(tenant, entry.position, stamps);
      }
    },
    revisions,
    storeRevisions() {
      for (const revision of revisions) {
        revision.position = saveRecord(tenant, revision);
      }
    },
    nextSeq: () => ++seq,
    close: () => moveHead(store, seq),
  };
}
