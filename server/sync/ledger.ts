import type {
  Change,
  ChildCollection,
  Collection,
  Records,
  RecordSource,
} from '../../domain/records';
import type { Tenant } from '../database/store';
import { findHead, moveHead } from '../queries/epoch.queries';
import {
  findChildren,
  findRecord,
  parentIdOf,
  saveChange,
  type Child,
} from '../queries/record.queries';

/** A record before and after one transaction. */
export type Revision = {
  [C in Collection]: Change<C> & { before?: Records[C] };
}[Collection];

/** One organisation's records, for the length of one transaction. */
export interface Ledger extends Tenant, RecordSource {
  now: number;
  write(changes: Change[]): void;
  revisions(): Revision[];
  nextSeq(): number;
  close(): void;
}

export function openLedger({ store, orgId }: Tenant, now: number): Ledger {
  const tenant = { store, orgId };
  const known: { [C in Collection]?: Map<string, Revision> } = {};
  const revised = new Set<Revision>();
  /** By parent. A child that has gone stays listed, since it may come back. */
  const families = new Map<string | null, Child[]>();
  let { seq } = findHead(store);

  function revisionOf(collection: Collection, id: string): Revision {
    const revisions = (known[collection] ??= new Map());
    if (!revisions.has(id)) {
      const record = findRecord(tenant, collection, id);
      revisions.set(id, { collection, id, record, before: record });
    }
    return revisions.get(id);
  }

  function children<C extends ChildCollection>(
    collection: C,
    parentId: string,
  ) {
    const family = families.get(parentId) ?? findChildren(tenant, parentId);
    families.set(parentId, family);
    return family
      .filter(child => child.collection === collection)
      .map(({ id }) => revisionOf(collection, id))
      .filter(revision => parentIdOf(revision) === parentId)
      .map(({ record }) => record as Records[C]);
  }

  function writeOne(change: Change) {
    const { collection, id, record } = change;
    const revision = revisionOf(collection, id);
    const family = families.get(parentIdOf(change));
    if (!family?.some(one => one.id === id && one.collection === collection)) {
      family?.push(change);
    }
    revision.record = record;
    revised.add(revision);
    saveChange(tenant, change, ++seq);
  }

  return {
    store,
    orgId,
    now,
    get: <C extends Collection>(collection: C, id: string) =>
      revisionOf(collection, id).record as Records[C] | undefined,
    children,
    write: changes => changes.forEach(writeOne),
    revisions: () => [...revised],
    nextSeq: () => ++seq,
    close: () => moveHead(store, seq),
  };
}
