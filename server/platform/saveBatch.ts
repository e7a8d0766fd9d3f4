import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { parseOrRefuse } from '../../domain/fields';
import { OPERATIONS } from '../../domain/operations';
import { toInstant } from '../../domain/time';
import type { Tenant } from '../database/store';
import type { Caller, Parts } from '../parts';
import type { ApiKey } from '../queries/apiKey.queries';
import { findRecord } from '../queries/record.queries';
import type { SyncHub } from '../sync/hub';
import { BATCH_NAMES, batchSchema, type BatchEntity } from './endpoints';
import type { batchAnswerSchema } from './schemas';

const namedSchema = z.object({ id: z.string() });

function asPlanner({ id, orgId, name }: ApiKey): Caller {
  return {
    user: { id, orgId, role: 'planner', displayName: name, active: true },
    sessionId: id,
  };
}

/** A platform may send its whole list every night, which must not make every device pull it again. */
function isStoredAlready(tenant: Tenant, entity: BatchEntity, item: unknown) {
  const edit = OPERATIONS[entity].save.payload.safeParse(item).data;
  const stored = edit && findRecord(tenant, BATCH_NAMES[entity], edit.id);
  return (
    stored &&
    Object.entries(edit).every(
      ([field, value]) => Reflect.get(stored, field) === value,
    )
  );
}

/** Pushes each record as a planner's save, so one that is refused holds up no other. */
export async function saveBatch(
  { store, now, push }: Parts & Pick<SyncHub, 'push'>,
  key: ApiKey,
  entity: BatchEntity,
  body: unknown,
): Promise<z.input<typeof batchAnswerSchema>> {
  const batch = parseOrRefuse(batchSchema(entity, z.unknown()), body);
  const tenant = { store, orgId: key.orgId };
  const sentAt = toInstant(now());
  const seen = new Set<string | undefined>();

  const saves = Object.values(batch)
    .flat()
    .map(payload => {
      const id = namedSchema.safeParse(payload).data?.id;
      const isNews = seen.has(id) || !isStoredAlready(tenant, entity, payload);
      seen.add(id);
      return { id, payload, isNews };
    });
  const { results } = await push(asPlanner(key), {
    sentAt,
    operations: saves
      .filter(({ isNews }) => isNews)
      .map(({ payload }) => ({
        id: randomUUID(),
        entity,
        action: 'save',
        payload,
        updatedAt: sentAt,
      })),
  });
  return {
    results: saves.map(({ id, isNews }) => {
      const result = isNews ? results.shift() : undefined;
      return { id, status: result?.status ?? 200, error: result?.error };
    }),
  };
}
