import type { Campaign, CampaignStatus } from '../../../../domain/campaign';
import type { Question } from '../../../../domain/question';
import type { Reader } from '../database.service';
import { IS_LIVE } from '../plannerIndexes';
import { allOf, countOf, matchesSearch, type Page } from '../sql.utils';
import { findRecord } from './record.queries';
import { TASK_STATE_SQL } from './workList.queries';

export interface CampaignFilter {
  search: string;
  status?: CampaignStatus;
  /** Counts would be too low, and slow without their index, so they are left out. */
  isFirstSync?: boolean;
}

export interface CampaignRow extends Pick<
  Campaign,
  'id' | 'name' | 'type' | 'status' | 'startDate' | 'endDate'
> {
  doors?: number;
  done?: number;
}

export async function listCampaigns(
  reader: Reader,
  { search, status, isFirstSync }: CampaignFilter,
  limit: number,
): Promise<Page<CampaignRow>> {
  const [where, values] = allOf(
    matchesSearch(search, 'campaigns.search'),
    status && ['campaigns.status = ?', [status]],
  );
  const tasks = `SELECT count(*) FROM tasks WHERE campaignId = campaigns.id AND ${IS_LIVE}`;
  const counts = `, (${tasks}) AS doors, (${tasks} AND ${TASK_STATE_SQL.Done}) AS done`;
  const [rows, total] = await Promise.all([
    reader.all<CampaignRow>(
      `SELECT id, name, type, status, startDate, endDate ${isFirstSync ? '' : counts}
       FROM campaigns WHERE ${where}
       ORDER BY status = 'Closed', status = 'Draft', startDate DESC, search LIMIT ?`,
      [...values, limit],
    ),
    countOf(reader, `campaigns WHERE ${where}`, values),
  ]);
  return { rows, total };
}

export function countCampaigns(
  reader: Reader,
): Promise<{ status: CampaignStatus; total: number }[]> {
  return reader.all(
    'SELECT status, count(*) AS total FROM campaigns GROUP BY status',
  );
}

export interface CampaignWithForm {
  campaign: Campaign;
  questions: Question[];
}

export async function findCampaignWithForm(
  reader: Reader,
  id: string | undefined,
): Promise<CampaignWithForm | undefined> {
  const campaign = await findRecord(reader, 'campaigns', id);
  const template = await findRecord(reader, 'templates', campaign?.templateId);
  return campaign && template && { campaign, questions: template.questions };
}
