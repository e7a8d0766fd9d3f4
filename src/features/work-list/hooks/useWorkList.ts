import { useState } from 'react';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { WorkSelection } from '../../../services/database/queries/bulkChange.queries';
import {
  countWork,
  listWork,
  TASK_STATES,
  type WorkFilter,
} from '../../../services/database/queries/workList.queries';
import {
  useLiveQuery,
  usePagedQuery,
  useParams,
  useSelection,
  useToday,
} from '../../../shared/hooks';
import type { TabParams } from '../../../shared/routes';

export type FilterParams = NonNullable<TabParams['Tasks']>;

export type BulkKind =
  'reassign' | 'reschedule' | 'prioritise' | 'sendAgain' | 'cancel';

const USUAL_KINDS: BulkKind[] = [
  'reassign',
  'reschedule',
  'prioritise',
  'cancel',
];
const WAITING_KINDS: BulkKind[] = [
  'sendAgain',
  'reassign',
  'reschedule',
  'cancel',
];

export interface BulkRequest extends WorkSelection {
  kind: BulkKind;
}

export function useWorkList() {
  const navigation = useNavigation<NavigationProp<TabParams, 'Tasks'>>();
  const params = useParams<'Tasks'>();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [bulk, setBulk] = useState<BulkRequest>();

  const { status, ...rest } = params;
  const filter: WorkFilter = {
    ...rest,
    state: TASK_STATES.find(state => state === status),
    today,
    search,
  };
  const list = usePagedQuery(listWork, filter);
  // The banner's counts read every task, so they wait for the first rows.
  const counts = useLiveQuery(
    async (reader, day) => (day ? countWork(reader, day) : undefined),
    !list.isLoading && today,
  ).data;
  const total = list.data?.total ?? 0;
  const selection = useSelection(filter, total);

  return {
    filter,
    isFiltered: search !== '' || Object.values(params).some(Boolean),
    list,
    counts,
    total,
    selection,
    bulk,
    bulkKinds: filter.state === 'Waiting' ? WAITING_KINDS : USUAL_KINDS,
    setSearch,
    setFilter: (changes: FilterParams) => navigation.setParams(changes),
    clearFilter() {
      setSearch('');
      navigation.replaceParams({});
    },
    startBulk: (kind: BulkKind) =>
      setBulk({ kind, filter, picked: selection.picked }),
    handOverToday: () =>
      setBulk({
        kind: 'reassign',
        filter: { today, search: '', agentId: filter.agentId, state: 'Today' },
        picked: { isAll: true, exceptions: [] },
      }),
    closeBulk: () => setBulk(undefined),
  };
}
