import {
  applyErasure,
  coversTask,
  erasedAddress,
  eraseStoredWork,
  type Erasure,
} from '../../../domain/erasure';
import type { RecordSource } from '../../../domain/records';
import { redactPayload, redactVisit } from '../../../domain/redaction';
import { MINUTE } from '../../../domain/time';
import { submissionSchema } from '../../../domain/visit';
import type { AccountParts } from '../accountParts';
import { removeDraft } from '../database/queries/draft.queries';
import {
  holdsNothingYet,
  listOperationsOn,
  listOwedErasures,
  listStrandedDoors,
  markErasuresDone,
  redactOperation,
  rewriteFile,
} from '../database/queries/erasure.queries';
import {
  listNamedFiles,
  listVisitFiles,
} from '../database/queries/file.queries';
import {
  dropOperation,
  type QueuedOperation,
} from '../database/queries/outbox.queries';
import { putRecords } from '../database/queries/record.queries';
import { listShadows, putShadows } from '../database/queries/shadow.queries';
import {
  dropUploadsOf,
  dropUploadsOfVisits,
} from '../database/queries/upload.queries';
import type { Statement } from '../device/sql.types';
import { isDocumentCopy } from '../media/media.service';
import { lastVersions, writeVersions } from './changes.utils';
import { deleteUnnamedFiles } from './housekeeping';
import { createWorkspace } from './workspace';

function coveredTaskIds(erasure: Erasure, records: RecordSource): string[] {
  const here = records
    .children('tasks', erasure.addressId)
    .filter(task => coversTask(erasure, task));
  return [...new Set([...erasure.taskIds, ...here.map(({ id }) => id)])];
}

/** What is left of an operation still brings its outcome back to a restored server. */
function redact(
  operation: QueuedOperation,
  records: RecordSource,
): Statement[] {
  const { id, position, entity, action } = operation;
  const payload = JSON.parse(operation.payload);
  if (entity === 'customer') {
    return dropOperation(position);
  }
  if (action === 'submit') {
    const visit = redactVisit(submissionSchema.parse(payload), records);
    return [...redactOperation(operation, visit), dropUploadsOf(id)];
  }
  const rest = redactPayload({ entity, action, payload });
  return rest === payload ? [] : redactOperation(operation, rest);
}

async function planErasures(
  { database, user }: AccountParts,
  erasures: Erasure[],
): Promise<Statement[]> {
  const { records, run } = createWorkspace(database, user);
  const shadows = await listShadows(database);
  const { changes, taskIds, erasedShadows } = await run(() => ({
    changes: erasures.flatMap(erasure => eraseStoredWork(erasure, records)),
    taskIds: erasures.flatMap(erasure => coveredTaskIds(erasure, records)),
    erasedShadows: erasures.reduce(
      (rest, erasure) => applyErasure(erasure, rest, records),
      shadows,
    ),
  }));
  const concerned = new Set([
    ...erasures.flatMap(({ id, addressId, visitIds }) => [
      id,
      addressId,
      ...visitIds,
    ]),
    ...changes.map(({ id }) => id),
    ...taskIds,
  ]);
  // A visit is filed under its task, which may since have passed to another customer.
  const otherTaskIds = erasures.flatMap(erasure => erasure.otherTaskIds);
  const operations = (
    await listOperationsOn(database, [...concerned, ...otherTaskIds])
  ).filter(
    ({ targetId, payload }) =>
      taskIds.includes(targetId) || concerned.has(JSON.parse(payload).id),
  );
  return [
    ...[...lastVersions(changes)].flatMap(entry =>
      writeVersions(...entry, user.role),
    ),
    ...putRecords(
      'addresses',
      (await listStrandedDoors(database)).map(erasedAddress),
      user.role,
    ),
    ...putShadows('REPLACE', erasedShadows),
    ...taskIds.map(removeDraft),
    // A file that went up late is kept for longer than its visit's operation.
    ...dropUploadsOfVisits([...concerned]),
    ...(await run(() => operations.flatMap(each => redact(each, records)))),
  ];
}

async function eraseRowsAndFiles(parts: AccountParts, erasures: Erasure[]) {
  const { database, device, exclusively, folder } = parts;
  const named = await listNamedFiles(database);
  await exclusively(async () =>
    database.write(await planErasures(parts, erasures)),
  );
  const copies = (await device.files.list(folder)).filter(isDocumentCopy);
  await deleteUnnamedFiles(parts, [
    ...named,
    ...(await listVisitFiles(database)),
    ...copies,
  ]);
  await device.files.clearCaches();
  await rewriteFile(database);
}

/**
 * Runs a sync, then takes each household that it reported erased out of every byte on the device.
 * An erasure counts as done last of all, so one that is cut short is carried out again.
 */
export async function withErasures(
  parts: AccountParts,
  sync: () => Promise<void>,
): Promise<void> {
  const { database, device, status } = parts;
  const startedAt = device.clock.now();
  const wasEmpty =
    !status.get().lastSyncAt && (await holdsNothingYet(database));
  await sync();

  const owed = await listOwedErasures(database);
  // A new device never had the households that were erased before its first sync.
  const since = wasEmpty
    ? startedAt + status.get().clockOffsetMs - MINUTE
    : -Infinity;
  const known = owed.filter(({ at }) => Date.parse(at) >= since);
  if (known.length > 0) {
    await eraseRowsAndFiles(parts, known);
  }
  await database.write(markErasuresDone(owed));
}
