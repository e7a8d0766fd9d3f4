import { dequal } from 'dequal';
import { orRefusal, Refusal } from '../../../domain/errors';
import type { Change, Collection } from '../../../domain/records';
import type { AccountParts } from '../accountParts';
import type { Reader } from '../database/database.service';
import { listDraftClaims } from '../database/queries/file.queries';
import {
  listOperations,
  type OutboxState,
} from '../database/queries/outbox.queries';
import { findByField } from '../database/queries/record.queries';
import { noteRemovals } from '../database/queries/removal.queries';
import {
  DELETE_SHADOWS,
  listShadows,
  putShadows,
} from '../database/queries/shadow.queries';
import {
  readSyncState,
  updateSyncState,
} from '../database/queries/syncState.queries';
import { chunks } from '../database/sql.utils';
import type { Statement } from '../device/sql.types';
import { lastVersions, writeVersions, type Versions } from './changes.utils';
import { createWorkspace, OPERATIONS_PER_RUN, type Effect } from './workspace';

/** An operation that a rule now refuses is left out. Only the server's word fails it. */
async function replay(
  { database, user }: AccountParts,
  shadows: Change[],
  states: OutboxState[],
): Promise<Effect[]> {
  const workspace = createWorkspace(database, user, shadows);
  const operations = await listOperations(database, states);
  const outcomes: (Effect | Refusal)[] = [];
  for (const chunk of chunks(operations, OPERATIONS_PER_RUN)) {
    const parsed = chunk.map(row => ({
      ...row,
      payload: JSON.parse(row.payload),
    }));
    const applyAll = () =>
      parsed.map(operation =>
        orRefusal(() => workspace.apply(operation, operation.updatedAt)),
      );
    outcomes.push(...(await workspace.run(applyAll)));
  }
  return outcomes.filter(
    (outcome): outcome is Effect => !(outcome instanceof Refusal),
  );
}

/** A task from a refused conversion never reached the server, but its draft needs it. */
async function spareDraftedTasks(
  reader: Reader,
  tasks: Versions = new Map(),
): Promise<Statement[]> {
  const ids = (await listDraftClaims(reader))
    .map(({ taskId }) => taskId)
    .filter(id => tasks.has(id) && !tasks.get(id));
  ids.forEach(id => tasks.delete(id));
  return noteRemovals('tasks', ids);
}

/** Rows that stay as they are go unwritten, so that screens do not read them again. */
async function writeDifferences(
  { database, user }: AccountParts,
  collection: Collection,
  versions: Versions,
): Promise<Statement[]> {
  const shown = await findByField(database, collection, 'id', [
    ...versions.keys(),
  ]);
  for (const record of shown) {
    // By way of JSON, since a rule clears a field by setting it to `undefined`.
    const next = JSON.parse(JSON.stringify(versions.get(record.id) ?? null));
    if (dequal(record, next)) {
      versions.delete(record.id);
    }
  }
  return writeVersions(collection, versions, user.role);
}

/** The writes that make the record tables the server's rows plus the operations in these states. */
export async function planRebase(
  parts: AccountParts,
  states: OutboxState[],
): Promise<Statement[]> {
  const { database } = parts;
  const shadows = await listShadows(database);
  const effects = await replay(parts, shadows, states);
  const view = lastVersions(
    shadows.concat(effects.flatMap(({ changes }) => changes)),
  );
  const spared = await spareDraftedTasks(database, view.get('tasks'));
  const differences = await Promise.all(
    [...view].map(entry => writeDifferences(parts, ...entry)),
  );
  return [
    DELETE_SHADOWS,
    ...putShadows(
      'IGNORE',
      effects.flatMap(({ before }) => before),
    ),
    ...differences.flat(),
    ...spared,
    updateSyncState({ isViewStale: 0 }),
  ];
}

/** Rebases after a refusal or a retry. Half a pull is nothing to replay on: its end rebases. */
export function refreshView(parts: AccountParts): Promise<void> {
  const { database, exclusively } = parts;
  return exclusively(async () => {
    const { isViewStale, isMidPull } = await readSyncState(database);
    if (isViewStale && !isMidPull) {
      await database.write(await planRebase(parts, ['pending', 'sent']));
    }
  });
}
