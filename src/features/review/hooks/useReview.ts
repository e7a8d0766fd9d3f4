import { useCallback, useState } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  countForReview,
  listVisits,
} from '../../../services/database/queries/review.queries';
import {
  useLiveQuery,
  usePagedQuery,
  useParams,
  useSelection,
} from '../../../shared/hooks';
import { FOLLOW_UPS, toVisitFilter, type ReviewParams } from '../reviewFilter';

export type Review = ReturnType<typeof useReview>;

export function useReview() {
  const navigation = useNavigation();
  const params = useParams<'Review'>();
  const [search, setSearch] = useState('');
  const filter = toVisitFilter(params, search);
  const visits = usePagedQuery(listVisits, filter);
  const total = visits.data?.total ?? 0;
  const { list, ...narrowing } = filter;
  const setParams = useCallback(
    (change: ReviewParams) =>
      navigation.dispatch(CommonActions.setParams(change)),
    [navigation],
  );

  return {
    filter,
    visits,
    total,
    visitId: params.visitId,
    showsFollowUps: params.list === FOLLOW_UPS,
    isFiltered: Object.values(narrowing).some(Boolean),
    counts: useLiveQuery(countForReview).data,
    selection: useSelection(filter, total),
    setSearch,
    setParams,
    clearFilter() {
      setSearch('');
      navigation.dispatch(CommonActions.replaceParams({ list }));
    },
  };
}
