import type {
  Change,
  Collection,
  Records,
  RecordSource,
} from '../../domain/records';
import type { Tenant } from '../database/store';
import { findHead, moveHead } from '../queries/epoch.queries';
import {
  findChildIds,
  findRecord,
  saveChange,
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

export function openLedger(tenant: Tenant, now: number): Ledger {
  const known = new Map<string, Records[Collection] | undefined>();
  const revisions = new Map<string, Revision>();
  let { seq } = findHead(tenant.store);

  function get<C extends Collection>(collection: C, id: string) {
    const key = `${collection}/${id}`;
    if (!known.has(key)) {
      known.set(key, findRecord(tenant, collection, id));
    }
    return known.get(key) as Records[C] | undefined;
  }

  function writeOne(change: Change) {
    const { collection, id, record } = change;
    const key = `${collection}/${id}`;
    const { before } = revisions.get(key) ?? { before: get(collection, id) };
    revisions.set(key, { collection, id, record, before } as Revision);
    known.set(key, record);
    saveChange(tenant, change, ++seq);
  }

  return {
    ...tenant,
    now,
    get,
    children: (collection, parentId) =>
      findChildIds(tenant, collection, parentId)
        .map(id => get(collection, id))
        .filter(record => record !== undefined),
    write: changes => changes.forEach(writeOne),
    revisions: () => [...revisions.values()],
    nextSeq: () => ++seq,
    close: () => moveHead(tenant.store, seq),
  };
}
