import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useNavigation } from '@react-navigation/native';
import {
  countCampaigns,
  listCampaigns,
  type CampaignFilter,
  type CampaignRow,
} from '../../../services/database/queries/campaign.queries';
import { useLiveQuery, usePagedQuery } from '../../../shared/hooks';
import { selectIsFirstSync } from '../../sync';

const NO_FILTER: CampaignFilter = { search: '' };

export function useCampaignList() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const isFirstSync = useSelector(selectIsFirstSync);

  return {
    filter,
    isFirstSync,
    campaigns: usePagedQuery(listCampaigns, { ...filter, isFirstSync }),
    counts: useLiveQuery(countCampaigns).data,
    narrow: (change: Partial<CampaignFilter>) =>
      setFilter({ ...filter, ...change }),
    clearFilter: () => setFilter(NO_FILTER),
    create: () => navigation.navigate('CampaignEditor'),
    // A draft has no progress to show yet.
    open: ({ id, status }: CampaignRow) =>
      navigation.navigate(
        status === 'Draft' ? 'CampaignEditor' : 'CampaignProgress',
        { campaignId: id },
      ),
  };
}
