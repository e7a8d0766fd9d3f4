import * as z from 'zod';
import { ERRORS, Refusal, type ErrorCode } from '../../../domain/errors';
import { idField, instantField } from '../../../domain/fields';
import { unpack } from '../../../domain/packing';
import type { PullResponse, SocketMessage } from '../../../domain/protocol';
import { ROLES } from '../../../domain/user';
import type { HttpResponse } from '../device/network.types';
import { Failure } from '../failure';

/** A newer server may know codes that this app does not. */
const errorSchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]).catch('internal'),
  message: z.string(),
});
const refusalAnswer = z.object({ error: errorSchema });

export const sessionAnswer = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({
    id: idField,
    orgId: z.string(),
    role: z.enum(ROLES),
    displayName: z.string(),
    active: z.boolean(),
  }),
});

export const pushAnswer = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      through: z.string().optional(),
      status: z.int(),
      error: errorSchema.optional(),
      namesDeleted: z.boolean().optional(),
      proof: z.string().optional(),
    }),
  ),
  mark: z.string(),
});

/** The records themselves are not checked: the server has, and a page holds thousands. */
const holdsLists = (value: unknown) =>
  typeof value === 'object' &&
  value !== null &&
  Object.values(value).every(Array.isArray);

const packedChanges = z
  .object({
    values: z.custom<unknown[]>(Array.isArray),
    lists: z.record(z.string(), z.custom<Record<string, number[]>>(holdsLists)),
  })
  .transform(unpack);

export const pullAnswer = z.object({
  changes: packedChanges,
  removed: z.custom<PullResponse['removed']>(holdsLists),
  cursor: z.string(),
  more: z.boolean(),
  mark: z.string(),
  serverTime: instantField,
});
export type PulledPage = z.output<typeof pullAnswer>;

export const uploadAnswer = z.object({
  id: z.string(),
  remoteKey: z.string(),
  mark: z.string(),
});

export const healthAnswer = z.object({ serverTime: instantField });

const socketMessage = z.union([
  z.object({
    type: z.enum(['task.assigned', 'task.updated', 'task.cancelled']),
    taskId: z.string(),
  }),
  z.object({ type: z.enum(['changed', 'pong']) }),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * What the server said. Anything else that answers, such as a proxy or a hotel's login page,
 * counts as no answer. Only a proxy's limit on size is taken at its word.
 */
export function readAnswer<Answer>(
  { status, text }: HttpResponse,
  shape: z.ZodType<Answer> = z.custom<Answer>(),
): Answer {
  const body = status === 204 ? null : parseJson(text);
  if (status >= 400) {
    const code =
      refusalAnswer.safeParse(body).data?.error.code ??
      (status === 413 && 'too_large');
    if (code) {
      throw new Refusal(code);
    }
  } else if (body !== undefined) {
    const answer = shape.safeParse(body);
    if (answer.success) {
      return answer.data;
    }
  }
  throw new Failure('unreachable');
}

export function readSocketMessage(text: string): SocketMessage | undefined {
  return socketMessage.safeParse(parseJson(text)).data;
}
