import type { Address } from '../../../../domain/address';
import type { Attempt } from '../../../../domain/attempt';
import type { Campaign } from '../../../../domain/campaign';
import type { Customer } from '../../../../domain/customer';
import type { Task } from '../../../../domain/task';
import type { User } from '../../../../domain/user';
import type { LateReason, ReviewState } from '../../../../domain/visit';
import type { Reader } from '../database.service';
import { countOf } from '../sql.utils';
import { findChildren, findRecord } from './record.queries';

/** A visit to the task's address. Of one that is only summed up here, the last three are null. */
export interface EarlierVisit {
  id: string;
  agentId: string;
  submittedAt: string;
  outcomeLabel: string;
  review: ReviewState | null;
  late: LateReason | null;
  hasWithdrawal: number | null;
}

export interface TaskDetail {
  task: Task;
  address: Address;
  campaign: Campaign;
  customer: Customer | undefined;
  attempts: Attempt[];
  visits: EarlierVisit[];
  /** Everyone's name, by their id. */
  names: Map<string, string>;
  hasDraft: boolean;
  isRemoved: boolean;
}

function listEarlierVisits(
  reader: Reader,
  addressId: string,
): Promise<EarlierVisit[]> {
  return reader.all(
    `SELECT id, agentId, submittedAt, outcomeLabel, review, late,
       instr(rest, '"withdrawals":[{') AS hasWithdrawal
     FROM visits WHERE addressId = ?
     UNION ALL
     SELECT id, agentId, submittedAt, outcomeLabel, NULL, NULL, NULL
     FROM visitSummaries WHERE addressId = ? AND id NOT IN (SELECT id FROM visits)
     ORDER BY submittedAt DESC`,
    [addressId, addressId],
  );
}

export async function findTaskDetail(
  reader: Reader,
  taskId: string,
): Promise<TaskDetail | undefined> {
  const task = await findRecord(reader, 'tasks', taskId);
  if (!task) {
    return undefined;
  }
  const [
    address,
    campaign,
    customer,
    attempts,
    visits,
    users,
    drafts,
    removals,
  ] = await Promise.all([
    findRecord(reader, 'addresses', task.addressId),
    findRecord(reader, 'campaigns', task.campaignId),
    findRecord(reader, 'customers', task.customerId),
    findChildren(reader, 'attempts', task.addressId),
    listEarlierVisits(reader, task.addressId),
    reader.all<Pick<User, 'id' | 'displayName'>>(
      'SELECT id, displayName FROM users',
    ),
    countOf(reader, 'drafts WHERE taskId = ?', [taskId]),
    countOf(reader, `removals WHERE collection = 'tasks' AND id = ?`, [taskId]),
  ]);
  return (
    address &&
    campaign && {
      task,
      address,
      campaign,
      customer,
      attempts: attempts.filter(attempt => attempt.taskId === taskId),
      visits,
      names: new Map(users.map(({ id, displayName }) => [id, displayName])),
      hasDraft: drafts > 0,
      isRemoved: removals > 0,
    }
  );
}
