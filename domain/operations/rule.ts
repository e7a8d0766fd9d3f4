import * as z from 'zod';
import { idField, parseOrRefuse } from '../fields';
import type { Change, RecordSource } from '../records';
import type { FormTemplate } from '../template';
import type { Instant } from '../time';
import type { Role, User } from '../user';
import type { LateReason } from '../visit';

/** How an operation turned out in the history that a restore has since wiped. */
export interface Precedent {
  /** The snapshot that a campaign's save made. */
  template?: FormTemplate;
  /** The agent to whom a task's save gave it. */
  holderId?: string;
  /** Why the visit of a verdict was late. */
  late?: LateReason;
  /** The visits that had moved the task, up to that one. */
  visitIds?: string[];
}

export interface Context {
  actor: User;
  records: RecordSource;
  /** When the person acted. The server corrects this for the device's clock. */
  at: Instant;
  /** The same moment as the device's own clock had it. */
  deviceAt: Instant;
  /** When the operation is being applied. */
  now: Instant;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** Set by the server alone, for an operation that it can prove it has accepted before. */
  precedent?: Precedent;
}

/** Who may do a thing, what they must say, and what it changes. A no is a thrown `Refusal`. */
export interface Rule<Payload extends z.ZodType = z.ZodType> {
  roles: readonly Role[];
  payload: Payload;
  apply(payload: z.output<Payload>, context: Context): Change[];
}

export function defineRule<Payload extends z.ZodType>(
  rule: Rule<Payload>,
): Rule<Payload> {
  return rule;
}

export const idPayload = z.object({ id: idField });

/** Lays an edit over the stored record, or over a new one's defaults, and checks the whole. */
export function mergeEdit<Schema extends z.ZodObject>(
  schema: Schema,
  current: object | undefined,
  edit: object,
  defaults: Partial<z.output<Schema>> = {},
): z.output<Schema> {
  const merged = { ...(current ?? defaults), ...edit };
  return parseOrRefuse(
    schema,
    merged,
    current ? 'invalid_input' : 'record_incomplete',
  );
}
