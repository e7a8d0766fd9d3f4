import type { Address } from '../../../../domain/address';
import type { Campaign } from '../../../../domain/campaign';
import {
  draftLock,
  mediaIdsOf,
  type Draft,
  type DraftForm,
  type DraftLock,
} from '../../../../domain/draft';
import { signedAddress } from '../../../../domain/signature';
import type { Task } from '../../../../domain/task';
import { submissionSchema, type Submission } from '../../../../domain/visit';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { countOf } from '../sql.utils';
import { WHOLE_OPERATIONS } from './outbox.queries';
import { findRecord } from './record.queries';

/** The door at which a draft is filled in. */
export interface DraftSetting extends DraftForm {
  task: Task;
  address: Address;
  campaign: Campaign;
  lock?: DraftLock;
}

/** Without a `templateId`, the form is the campaign's current one. */
export async function findDraftSetting(
  reader: Reader,
  agentId: string,
  { taskId, templateId }: { taskId: string; templateId?: string },
): Promise<DraftSetting | undefined> {
  const task = await findRecord(reader, 'tasks', taskId);
  const [address, customer, campaign, removals] = await Promise.all([
    findRecord(reader, 'addresses', task?.addressId),
    findRecord(reader, 'customers', task?.customerId),
    findRecord(reader, 'campaigns', task?.campaignId),
    countOf(reader, `removals WHERE collection = 'tasks' AND id = ?`, [taskId]),
  ]);
  const template = await findRecord(
    reader,
    'templates',
    templateId ?? campaign?.templateId,
  );
  if (!task || !address || !campaign || !template) {
    return undefined;
  }
  return {
    task,
    address,
    customer,
    campaign,
    template,
    addressLine: signedAddress(address),
    lock: draftLock({ ...task, isRemoved: removals > 0 }, address, agentId),
  };
}

export async function findDraft(
  reader: Reader,
  taskId: string,
): Promise<Draft | undefined> {
  const [row] = await reader.all<{ content: string }>(
    'SELECT content FROM drafts WHERE taskId = ?',
    [taskId],
  );
  return row && JSON.parse(row.content);
}

export async function findRefusedVisit(
  reader: Reader,
  operationId: string,
): Promise<Submission | undefined> {
  const [row] = await reader.all<{ payload: string }>(
    `SELECT payload FROM ${WHOLE_OPERATIONS}
     WHERE id = ? AND entity = 'visit' AND action = 'submit' AND state = 'failed'`,
    [operationId],
  );
  return row && submissionSchema.parse(JSON.parse(row.payload));
}

function valuesOf(draft: Draft): string[] {
  return [
    JSON.stringify(draft),
    JSON.stringify(mediaIdsOf(draft)),
    draft.taskId,
  ];
}

/** Fails where the task has a draft already. */
export function insertDraft(draft: Draft): Statement {
  return [
    'INSERT INTO drafts (content, mediaIds, taskId, templateId) VALUES (?, ?, ?, ?)',
    [...valuesOf(draft), draft.templateId],
  ];
}

/** Never an insert, so that a late save cannot bring back a submitted or deleted draft. */
export function updateDraft(draft: Draft): Statement {
  return [
    'UPDATE drafts SET content = ?, mediaIds = ? WHERE taskId = ?',
    valuesOf(draft),
  ];
}

export function removeDraft(taskId: string): Statement {
  return ['DELETE FROM drafts WHERE taskId = ?', [taskId]];
}
