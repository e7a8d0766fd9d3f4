import { dequal } from 'dequal';
import type { Address } from '../../../../domain/address';
import type { Campaign } from '../../../../domain/campaign';
import { officeDecisionOn } from '../../../../domain/doorState';
import type { Task } from '../../../../domain/task';
import type { CalendarDate, Instant } from '../../../../domain/time';
import type { Reader } from '../database.service';
import { rowText } from '../rowText';
import { allOf, countOf } from '../sql.utils';

export type OwnCampaign = Pick<
  Campaign,
  'id' | 'name' | 'type' | 'maxAttempts'
>;

type Flag = '0' | '1' | undefined;

interface OwnTaskRow
  extends
    Pick<
      Task,
      | 'id'
      | 'campaignId'
      | 'assigneeId'
      | 'dueDate'
      | 'priority'
      | 'status'
      | 'updatedAt'
      | 'lastAttemptAt'
      | 'comeBackAt'
    >,
    Pick<Address, 'street' | 'number' | 'unit' | 'postcode' | 'city'> {
  attemptCount?: string;
  customerName?: string;
  declined: Flag;
  doNotContact: Flag;
  hasDraft: Flag;
  isRemoved: Flag;
}

const ROW = rowText<OwnTaskRow>({
  id: 't.id',
  campaignId: 't.campaignId',
  assigneeId: 't.assigneeId',
  dueDate: 't.dueDate',
  priority: 't.priority',
  status: 't.status',
  updatedAt: 't.updatedAt',
  attemptCount: 't.attemptCount',
  lastAttemptAt: 't.lastAttemptAt',
  comeBackAt: 't.comeBackAt',
  declined: 't.declined',
  street: 'a.street',
  number: 'a.number',
  unit: 'a.unit',
  postcode: 'a.postcode',
  city: 'a.city',
  doNotContact: 'a.doNotContact',
  customerName: 'u.name',
  hasDraft: 'd.taskId IS NOT NULL',
  isRemoved: 'r.id IS NOT NULL',
});

/** One door of an agent's list. */
export type OwnTask = ReturnType<typeof toOwnTask>;

function toOwnTask(row: OwnTaskRow, campaign: OwnCampaign, agentId: string) {
  const { status, assigneeId } = row;
  const isRemoved = row.isRemoved === '1';
  return {
    ...row,
    campaign,
    decision: officeDecisionOn({ status, assigneeId, isRemoved }, agentId),
    maxAttempts: campaign.maxAttempts,
    attemptCount: row.attemptCount ? Number(row.attemptCount) : undefined,
    declined: row.declined === '1',
    doNotContact: row.doNotContact === '1',
    hasDraft: row.hasDraft === '1',
  };
}

/** Each reader's last answer. A change to one door then costs one new task, not thousands. */
const lastAnswers = new WeakMap<
  Reader,
  { basis: unknown; tasks: Map<string, OwnTask> }
>();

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
       FROM campaigns c JOIN templates f ON f.id = c.templateId ORDER BY c.name COLLATE NOCASE`,
    ),
    reader.all<{ text: string }>(
      `SELECT ${ROW.sql} AS text
       FROM tasks t
       LEFT JOIN drafts d ON d.taskId = t.id
       LEFT JOIN removals r ON r.collection = 'tasks' AND r.id = t.id
       CROSS JOIN addresses a ON a.id = t.addressId
       LEFT JOIN customers u ON u.id = t.customerId
       WHERE d.taskId IS NOT NULL OR (${isWanted})`,
      values,
    ),
  ]);

  const basis = { agentId, campaigns };
  const last = lastAnswers.get(reader);
  const known = dequal(last?.basis, basis) ? last?.tasks : undefined;

  function build(text: string) {
    const row = ROW.read(text);
    const campaign = campaigns.find(({ id }) => id === row.campaignId);
    return campaign && toOwnTask(row, campaign, agentId);
  }

  const tasks = new Map<string, OwnTask>();
  for (const { text } of rows) {
    const task = known?.get(text) ?? build(text);
    if (task) {
      tasks.set(text, task);
    }
  }
  lastAnswers.set(reader, { basis, tasks });
  return { tasks: [...tasks.values()], campaigns, isWhole: !day };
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
