import { entryOf } from '../../../domain/entryOf';
import { orRefusal, Refusal } from '../../../domain/errors';
import { applyOperation } from '../../../domain/operations';
import type { Operation } from '../../../domain/protocol';
import {
  PARENT_FIELD,
  parentOf,
  type Change,
  type ChildCollection,
  type Collection,
  type Records,
  type RecordSource,
} from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { User } from '../../../domain/user';
import type { Reader } from '../database/database.service';
import { findByField } from '../database/queries/record.queries';
import { lastVersions, type Versions } from './changes.utils';

/** How many operations run between two trips to the database, during which the screen draws. */
export const OPERATIONS_PER_RUN = 500;

export interface Effect {
  changes: Change[];
  /** What each change replaced. */
  before: Change[];
}

export interface Workspace {
  records: RecordSource;
  apply(
    operation: Pick<Operation, 'entity' | 'action' | 'payload'>,
    at: Instant,
  ): Effect;
  /**
   * The rules read synchronously and the database does not answer so. This runs `work`, loads
   * what it missed, undoes it and runs it again, until it misses nothing.
   */
  run<Result>(work: () => Result): Promise<Result>;
}

/** The device's records in memory, with `overrides` in place of the stored ones. It writes nothing. */
export function createWorkspace(
  reader: Reader,
  actor: User,
  overrides: readonly Change[] = [],
): Workspace {
  const known = new Map<Collection, Versions>();
  /** The ids that have been seen under each parent, and the parents whose children all have. */
  const childIds = new Map<string, Set<string>>();
  const loadedParents = new Map<Collection, Set<string>>();
  /** What the current run has changed and missed. */
  let tentative = new Map<Collection, Versions>();
  const missedIds = new Map<Collection, Set<string>>();
  const missedParents = new Map<ChildCollection, Set<string>>();

  function place(
    layer: typeof known,
    collection: Collection,
    id: string,
    record: Change['record'],
  ) {
    entryOf(layer, collection, Map).set(id, record);
    const parentId = parentOf(collection, record);
    if (parentId) {
      entryOf(childIds, parentId, Set).add(id);
    }
  }

  function keep(layer: typeof known) {
    layer.forEach((versions, collection) =>
      versions.forEach((record, id) => place(known, collection, id, record)),
    );
  }

  function holderOf(collection: Collection, id: string) {
    const changed = tentative.get(collection);
    return changed?.has(id) ? changed : entryOf(known, collection, Map);
  }

  const records: RecordSource = {
    get<C extends Collection>(collection: C, id: string) {
      const versions = holderOf(collection, id);
      if (!versions.has(id)) {
        entryOf(missedIds, collection, Set).add(id);
      }
      return versions.get(id) as Records[C] | undefined;
    },
    children<C extends ChildCollection>(collection: C, parentId: string) {
      if (!loadedParents.get(collection)?.has(parentId)) {
        entryOf(missedParents, collection, Set).add(parentId);
      }
      return [...(childIds.get(parentId) ?? [])]
        .map(id => holderOf(collection, id).get(id))
        .filter(
          (record): record is Records[C] =>
            parentOf(collection, record) === parentId,
        );
    },
  };

  async function loadMisses() {
    for (const [collection, ids] of missedIds) {
      const found = await findByField(reader, collection, 'id', [...ids]);
      ids.forEach(id => place(known, collection, id, undefined));
      found.forEach(record => place(known, collection, record.id, record));
    }
    for (const [collection, ids] of missedParents) {
      const field = PARENT_FIELD[collection];
      const found = await findByField(reader, collection, field, [...ids]);
      ids.forEach(id => entryOf(loadedParents, collection, Set).add(id));
      found
        .filter(({ id }) => !known.get(collection)?.has(id))
        .forEach(record => place(known, collection, record.id, record));
    }
    missedIds.clear();
    missedParents.clear();
  }

  keep(lastVersions(overrides));

  return {
    records,

    apply(operation, at) {
      const context = { actor, records, at, deviceAt: at, now: at };
      const changes = applyOperation(operation, {
        ...context,
        clockOffsetMs: 0,
      });
      const before = changes.map(({ collection, id, record }) => {
        const replaced = records.get(collection, id);
        place(tentative, collection, id, record);
        return { collection, id, record: replaced } as Change;
      });
      return { changes, before };
    },

    async run(work) {
      for (;;) {
        await loadMisses();
        const result = orRefusal(work);
        const changed = tentative;
        tentative = new Map();
        if (missedIds.size + missedParents.size === 0) {
          if (result instanceof Refusal) {
            throw result;
          }
          keep(changed);
          return result;
        }
      }
    },
  };
}
