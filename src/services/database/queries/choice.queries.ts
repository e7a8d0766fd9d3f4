import type { Campaign } from '../../../../domain/campaign';
import type { User } from '../../../../domain/user';
import type { Reader } from '../database.service';
import { findRecords } from './record.queries';

export type CampaignChoice = Pick<
  Campaign,
  'id' | 'name' | 'type' | 'status' | 'startDate' | 'endDate'
>;

export function listCampaignChoices(reader: Reader): Promise<CampaignChoice[]> {
  return reader.all(
    'SELECT id, name, type, status, startDate, endDate FROM campaigns ORDER BY search',
  );
}

export function listAgents(reader: Reader): Promise<User[]> {
  return findRecords(reader, 'users', [
    `role = 'agent' ORDER BY displayName COLLATE NOCASE`,
  ]);
}
