import { orRefusal, Refusal } from '../../../domain/errors';
import type { Intent } from '../../../domain/operations';
import { namedRecords } from '../../../domain/operations/namedRecords';
import type { Change } from '../../../domain/records';
import { toInstant, type Instant } from '../../../domain/time';
import type { Role } from '../../../domain/user';
import type { AccountParts } from '../accountParts';
import { noteVisitFiles } from '../database/queries/file.queries';
import {
  queueOperations,
  type NewOperation,
} from '../database/queries/outbox.queries';
import { putShadows } from '../database/queries/shadow.queries';
import { queueUploads } from '../database/queries/upload.queries';
import { chunks } from '../database/sql.utils';
import type { Statement } from '../device/sql.types';
import { lastVersions, writeVersions } from './changes.utils';
import { replacedBy, subjectOf } from './intent.utils';
import { checkSize, toPayloadText } from './payloadText';
import {
  createWorkspace,
  OPERATIONS_PER_RUN,
  type Effect,
  type Workspace,
} from './workspace';

interface Deed extends Effect {
  operation: NewOperation;
}

function carryOut(
  { records, apply }: Workspace,
  given: Intent,
  id: string,
  at: Instant,
): Deed {
  // The rules see the payload as the server will: JSON drops a field that is `undefined`.
  const json = toPayloadText(given.payload);
  const intent: Intent = { ...given, payload: JSON.parse(json) };
  const { entity, action, payload } = intent;
  const replaces = replacedBy(intent, records);
  const formerSubject = subjectOf(intent, records);
  const { changes, before } = apply(intent, at);
  const operation = {
    id,
    entity,
    action,
    payload: json,
    replaces: replaces ? JSON.stringify(replaces) : null,
    updatedAt: at,
    subject: subjectOf(intent, records) ?? formerSubject ?? null,
    targetId: 'taskId' in payload ? payload.taskId : payload.id,
  };
  checkSize(operation);
  return { operation, changes, before };
}

function queueFiles({ operation, changes }: Deed): Statement[] {
  const visit = changes.find(
    (change): change is Change<'visits'> => change.collection === 'visits',
  );
  const media = visit?.record?.media ?? [];
  const unsent = media.filter(({ uploadState }) => uploadState !== 'Done');
  return [...queueUploads(unsent, operation), ...noteVisitFiles(media)];
}

function toStatements(deeds: Deed[], role: Role): Statement[] {
  const versions = lastVersions(deeds.flatMap(({ changes }) => changes));
  return [
    ...putShadows(
      'IGNORE',
      deeds.flatMap(({ before }) => before),
    ),
    ...[...versions].flatMap(entry => writeVersions(...entry, role)),
    ...queueOperations(deeds.map(({ operation }) => operation)),
    ...deeds
      .filter(({ operation }) => operation.action === 'submit')
      .flatMap(queueFiles),
  ];
}

/** The writes that apply the intents and queue them. It rejects with the first refusal. */
export async function planCommit(
  { database, user, device: { clock, random } }: AccountParts,
  intents: Intent[],
  onProgress?: (fraction: number) => void,
): Promise<Statement[]> {
  const workspace = createWorkspace(database, user);
  const at = toInstant(clock.now());
  const statements: Statement[] = [];
  let done = 0;

  for (const chunk of chunks(intents, OPERATIONS_PER_RUN)) {
    namedRecords(chunk).forEach((ids, collection) =>
      ids.forEach(id => workspace.records.get(collection, id)),
    );
    const named = chunk.map(intent => ({ intent, id: random.uuid() }));
    // Going on after a refusal gathers the misses of the whole chunk in one run.
    const outcomes = await workspace.run(() =>
      named.map(({ intent, id }) =>
        orRefusal(() => carryOut(workspace, intent, id, at)),
      ),
    );
    const deeds = outcomes.map(outcome => {
      if (outcome instanceof Refusal) {
        throw outcome;
      }
      return outcome;
    });
    statements.push(...toStatements(deeds, user.role));
    done += chunk.length;
    onProgress?.(done / intents.length);
  }
  return statements;
}
