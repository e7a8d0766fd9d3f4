import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useSelector } from 'react-redux';
import { MINUTE, toInstant, type CalendarDate } from '../../../../domain/time';
import { inWalkOrder } from '../../../../domain/walkOrder';
import {
  countDoorsVisited,
  listOwnTasks,
} from '../../../services/database/queries/ownTask.queries';
import {
  useAccount,
  useClockReading,
  useLiveQuery,
} from '../../../shared/hooks';
import { startOfDate, toCalendarDate } from '../../../shared/utils/date.utils';
import { selectIsFirstSync } from '../../sync';
import { filterTasks } from '../filter.utils';
import { countDay, layOutWalk, type Present } from '../walk.utils';
import { useJustTried } from './useJustTried';
import { useListView } from './useListView';

const toMinute = (now: number) => now - (now % MINUTE);

function usePresent(): Present {
  const minute = useClockReading(toMinute);
  return useMemo(() => {
    const today = toCalendarDate(minute);
    return {
      today,
      dayStart: startOfDate(today).toISOString(),
      now: toInstant(minute),
    };
  }, [minute]);
}

/** Today's doors head the list, so they are read and shown before all the others. */
function useOwnTasks(agentId: string, today: CalendarDate) {
  const [hasOpened, setHasOpened] = useState(false);
  const query = useLiveQuery(
    listOwnTasks,
    agentId,
    hasOpened ? undefined : today,
  );
  const hasAnswer = query.data !== undefined;
  useEffect(() => {
    if (hasAnswer) {
      startTransition(() => setHasOpened(true));
    }
  }, [hasAnswer]);
  return query;
}

export function useMyTasks() {
  const { user } = useAccount();
  const isFirstSync = useSelector(selectIsFirstSync);
  const present = usePresent();
  const query = useOwnTasks(user.id, present.today);
  const visited = useLiveQuery(
    countDoorsVisited,
    user.id,
    present.dayStart,
  ).data;
  const [storedView, changeView] = useListView();
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const search = typed.trim();

  const { tasks, campaigns = [], isWhole } = query.data ?? {};
  const { status, isBySide } = storedView ?? {};
  // A remembered campaign may have left the device since.
  const campaignId = campaigns.find(
    ({ id }) => id === storedView?.campaignId,
  )?.id;

  const storedWalk = useMemo(
    () => inWalkOrder(tasks ?? [], { isBySide }),
    [tasks, isBySide],
  );
  const [walk, foldAwayDuring] = useJustTried(storedWalk);
  const shown = useMemo(
    () => filterTasks(walk, { status, campaignId, search }, present.today),
    [walk, status, campaignId, search, present.today],
  );
  const lines = useMemo(
    () =>
      layOutWalk(
        shown,
        present,
        (key, byDefault) => opened[key] ?? (byDefault || search !== ''),
      ),
    [shown, present, opened, search],
  );
  const day = useMemo(
    () => (isWhole ? countDay(walk, present) : undefined),
    [isWhole, walk, present],
  );

  const setOpen = useCallback(
    (key: string, isOpen: boolean) =>
      setOpened(before => ({ ...before, [key]: isOpen })),
    [],
  );

  // What a search finds must not hide under a closed heading.
  function setSearch(text: string) {
    setTyped(text);
    setOpened(before => (Object.keys(before).length > 0 ? {} : before));
  }

  function clearFilters() {
    setSearch('');
    changeView({ status: undefined, campaignId: undefined });
  }

  const isReady = tasks !== undefined && storedView !== undefined;
  return {
    query,
    lines: isReady ? lines : [],
    isLoading: !isReady || !isWhole || isFirstSync,
    shownCount: shown.length,
    hasTasks: walk.length > 0,
    isFiltered: Boolean(status ?? campaignId ?? search),
    counts: { ...day, visited },
    today: present.today,
    campaigns,
    view: { status, campaignId, isBySide },
    changeView,
    clearFilters,
    search: typed,
    setSearch,
    setOpen,
    foldAwayDuring,
  };
}

export type MyTasks = ReturnType<typeof useMyTasks>;
