import { dateField } from '../../../domain/fields';
import {
  VISIT_LIST_SQL,
  type VisitFilter,
  type VisitList,
} from '../../services/database/queries/review.queries';
import type { TabParams } from '../../shared/routes';

export type ReviewParams = NonNullable<TabParams['Review']>;

export const FOLLOW_UPS = 'FollowUps';

function isVisitList(list: string): list is VisitList {
  return Object.hasOwn(VISIT_LIST_SQL, list);
}

/** The URL may hold anything. What names no list or no day is passed over. */
export function toVisitFilter(
  { list = '', day, campaignId, agentId, outcome, tier }: ReviewParams,
  search: string,
): VisitFilter {
  return {
    list: isVisitList(list) ? list : 'Pending',
    day: dateField.safeParse(day).data,
    search,
    campaignId,
    agentId,
    outcome,
    tier,
  };
}
