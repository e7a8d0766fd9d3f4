import { useToday } from '../../../shared/hooks';
import { useOpenFollowUps } from '../hooks/useOpenFollowUps';
import { FollowUpList, type FollowUpListProps } from './FollowUpList';
import { FollowUpSheet } from './FollowUpSheet';
import { SettleButtons } from './SettleButtons';

export function OpenFollowUps(
  props: Pick<FollowUpListProps, 'banner' | 'controls'>,
) {
  const today = useToday();
  const {
    query,
    search,
    setSearch,
    order,
    setOrder,
    opened,
    setOpenId,
    openTask,
    settle,
  } = useOpenFollowUps();

  return (
    <>
      <FollowUpList
        {...props}
        query={query}
        search={search}
        order={order}
        onSearch={setSearch}
        onOrder={setOrder}
        onOpen={setOpenId}
        onSettle={settle}
      />
      {opened && (
        <FollowUpSheet
          followUp={opened}
          today={today}
          onOpenTask={openTask}
          onClose={() => setOpenId(undefined)}
        >
          <SettleButtons followUp={opened} onSettle={settle} />
        </FollowUpSheet>
      )}
    </>
  );
}
