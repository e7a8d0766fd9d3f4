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
  findRow,
  findStamps,
  recordIn,
  saveRecord,
  saveStamps,
  type Child,
  type Placing,
  type Position,
  type Stamp,
} from '../queries/record.queries';

/** A record before and after one transaction. */
export type Revision = {
  [C in Collection]: Change<C> & Placing & { before?: Records[C] };
}[Collection];

/** One organisation's records, for the length of one transaction. Each is read and stored once. */
export interface Ledger extends Tenant, RecordSource {
  now: number;
  write(changes: Change[]): void;
  positionOf(collection: Collection, id: string): Position;
  stampsOf(collection: Collection, id: string): Stamp[];
  stamp(collection: Collection, id: string, stamps: Stamp[]): void;
  revisions(): Revision[];
  /** Until then, only the ledger knows what was written: a query does not. */
  storeRevisions(): void;
  nextSeq(): number;
  close(): void;
}

export function openLedger({ store, orgId }: Tenant, now: number): Ledger {
  const tenant = { store, orgId };
  const known: { [C in Collection]?: Map<string, Revision> } = {};
  const revised = new Set<Revision>();
  /** By parent. A child that has gone stays listed, since it may come back. */
  const families = new Map<string, Child[]>();
  let { seq } = findHead(store);

  function revisionOf(collection: Collection, id: string): Revision {
    const revisions = (known[collection] ??= new Map());
    if (!revisions.has(id)) {
      const row = findRow(tenant, collection, id);
      const record = recordIn(row);
      revisions.set(id, {
        collection,
        id,
        record,
        before: record,
        position: row?.position ?? null,
        seq: 0,
        stamps: undefined,
      });
    }
    return revisions.get(id);
  }

  function familyOf(parentId: string): Child[] {
    const family = families.get(parentId) ?? findChildren(tenant, parentId);
    families.set(parentId, family);
    return family;
  }

  function children<C extends ChildCollection>(
    collection: C,
    parentId: string,
  ) {
    const found: Records[C][] = [];
    for (const child of familyOf(parentId)) {
      const revision =
        child.collection === collection && revisionOf(collection, child.id);
      if (revision && parentOf(collection, revision.record) === parentId) {
        found.push(revision.record as Records[C]);
      }
    }
    return found;
  }

  function writeOne(change: Change) {
    const { collection, id, record } = change;
    const revision = revisionOf(collection, id);
    const parentId = parentOf(collection, record);
    const family = parentId ? familyOf(parentId) : undefined;
    if (!family?.some(one => one.id === id && one.collection === collection)) {
      family?.push({ collection, id });
    }
    revision.record = record;
    revision.seq = ++seq;
    revised.add(revision);
  }

  return {
    store,
    orgId,
    now,
    get: <C extends Collection>(collection: C, id: string) =>
      revisionOf(collection, id).record as Records[C] | undefined,
    children,
    write: changes => changes.forEach(writeOne),
    positionOf: (collection, id) => revisionOf(collection, id).position,
    stampsOf(collection, id) {
      const { stamps, position } = revisionOf(collection, id);
      return stamps ?? findStamps(tenant, position);
    },
    stamp(collection, id, stamps) {
      const revision = revisionOf(collection, id);
      revision.stamps = stamps;
      // A save that changed nothing must still beat an earlier one.
      if (!revised.has(revision)) {
        saveStamps(tenant, revision.position, stamps);
      }
    },
    revisions: () => [...revised],
    storeRevisions() {
      for (const revision of revised) {
        revision.position = saveRecord(tenant, revision);
      }
    },
    nextSeq: () => ++seq,
    close: () => moveHead(store, seq),
  };
}
