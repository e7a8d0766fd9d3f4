import { StackActions, useNavigation } from '@react-navigation/native';
import { findProgress } from '../../../services/database/queries/progress.queries';
import { useLiveQuery, useParams, useToday } from '../../../shared/hooks';
import type { TabParams } from '../../../shared/routes';
import { useStreets } from './useStreets';

export interface ProgressLinks {
  openTasks(filter: TabParams['Tasks']): void;
  openVisits(filter: TabParams['Review']): void;
  open(screen: 'CampaignEditor' | 'HandOut' | 'TaskEditor'): void;
}

export function useCampaignProgress() {
  const navigation = useNavigation();
  const { campaignId } = useParams<'CampaignProgress'>();
  const query = useLiveQuery(findProgress, campaignId, useToday());
  const streets = useStreets(campaignId);

  // Fresh tabs hold no earlier search that would change the count, and Back returns here.
  const openList = (screen: keyof TabParams, filter: object | undefined) =>
    navigation.dispatch(
      StackActions.push('Home', { screen, params: { campaignId, ...filter } }),
    );

  const links: ProgressLinks = {
    openTasks: filter => openList('Tasks', filter),
    openVisits: filter => openList('Review', { list: 'Counted', ...filter }),
    open: screen => navigation.navigate(screen, { campaignId }),
  };
  return { query, streets, links };
}
