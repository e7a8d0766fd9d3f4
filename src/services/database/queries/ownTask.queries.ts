import type { Address } from '../../../../domain/address';
import type { Campaign } from '../../../../domain/campaign';
import {
  officeDecisionOn,
  type OfficeDecision,
} from '../../../../domain/doorState';
import type { Task } from '../../../../domain/task';
import type { CalendarDate, Instant } from '../../../../domain/time';
import type { Reader } from '../database.service';
import { allOf, countOf } from '../sql.utils';

export type OwnCampaign = Pick<
  Campaign,
  'id' | 'name' | 'type' | 'maxAttempts'
>;

type Flag = 0 | 1 | null;

/** The values that SQL gives in another form than the rules take them. */
interface Stored {
  attemptCount: number | null;
  lastAttemptAt: Instant | null;
  comeBackAt: Instant | null;
  declined: Flag;
  doNotContact: Flag;
  hasDraft: Flag;
}

interface OwnTaskRow
  extends
    Stored,
    Pick<
      Task,
      | 'id'
      | 'campaignId'
      | 'assigneeId'
      | 'dueDate'
      | 'priority'
      | 'status'
      | 'updatedAt'
    >,
    Pick<Address, 'street' | 'number' | 'postcode' | 'city'> {
  unit: string | null;
  customerName: string | null;
  isRemoved: Flag;
}

/** One door of an agent's list. */
export type OwnTask = ReturnType<typeof toOwnTask>;

function toOwnTask(row: OwnTaskRow, campaign: OwnCampaign, agentId: string) {
  const { status, assigneeId } = row;
  const decision: OfficeDecision | undefined = officeDecisionOn(
    { status, assigneeId, isRemoved: row.isRemoved === 1 },
    agentId,
  );
  // In place, since copying thousands of rows is a good part of a list's cost.
  return Object.assign(row as Omit<OwnTaskRow, keyof Stored>, {
    campaign,
    decision,
    maxAttempts: campaign.maxAttempts,
    attemptCount: row.attemptCount ?? undefined,
    lastAttemptAt: row.lastAttemptAt ?? undefined,
    comeBackAt: row.comeBackAt ?? undefined,
    declined: row.declined === 1,
    doNotContact: row.doNotContact === 1,
    hasDraft: row.hasDraft === 1,
  });
}

/** The agent's tasks, of one day or of all, and those taken from them that still hold a draft. */
export async function listOwnTasks(
  reader: Reader,
  agentId: string,
  day?: CalendarDate,
): Promise<{ tasks: OwnTask[]; campaigns: OwnCampaign[]; isWhole: boolean }> {
  const [isWanted, values] = allOf(
    ['t.assigneeId = ? AND r.id IS NULL', [agentId]],
    day && ['t.dueDate = ?', [day]],
  );
  const [campaigns, rows] = await Promise.all([
    reader.all<OwnCampaign>(
      `SELECT c.id, c.name, c.type, c.maxAttempts
       FROM campaigns c JOIN templates f ON f.id = c.templateId ORDER BY c.search`,
    ),
    reader.all<OwnTaskRow>(
      `SELECT t.id, t.campaignId, t.assigneeId, t.dueDate, t.priority, t.status, t.updatedAt,
         t.attemptCount, t.lastAttemptAt, t.comeBackAt, t.declined,
         a.street, a.number, a.unit, a.postcode, a.city, a.doNotContact, u.name AS customerName,
         d.taskId IS NOT NULL AS hasDraft, r.id IS NOT NULL AS isRemoved
       FROM tasks t
       LEFT JOIN drafts d ON d.taskId = t.id
       LEFT JOIN removals r ON r.collection = 'tasks' AND r.id = t.id
       CROSS JOIN addresses a ON a.id = t.addressId
       LEFT JOIN customers u ON u.id = t.customerId
       WHERE d.taskId IS NOT NULL OR (${isWanted})`,
      values,
    ),
  ]);
  const campaignsById = new Map(
    campaigns.map(campaign => [campaign.id, campaign]),
  );
  const tasks = rows.flatMap(row => {
    const campaign = campaignsById.get(row.campaignId);
    return campaign ? toOwnTask(row, campaign, agentId) : [];
  });
  return { tasks, campaigns, isWhole: !day };
}

export function countDoorsVisited(
  reader: Reader,
  agentId: string,
  since: Instant,
): Promise<number> {
  return countOf(
    reader,
    '(SELECT DISTINCT taskId FROM visits WHERE agentId = ? AND submittedAt >= ?)',
    [agentId, since],
  );
}
