import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { doorLine } from '../../../../domain/address';
import type { FollowUpType } from '../../../../domain/followUp';
import {
  FOLLOW_UP_ORDERS,
  type FollowUpOrder,
  type OpenFollowUp,
} from '../../../services/database/queries/followUp.queries';
import {
  DueChip,
  EmptyState,
  FilterPills,
  NoMatch,
  RecordList,
  SearchBar,
  SkeletonRows,
  type Column,
  type IconName,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { selectIsFirstSync } from '../../sync';
import { useOpenFollowUps } from '../hooks/useOpenFollowUps';
import { FollowUpMarks } from './FollowUpMarks';
import { FollowUpSheet } from './FollowUpSheet';
import { SettleButtons } from './SettleButtons';

const ICONS: Record<FollowUpType, IconName> = {
  Call: 'phone-outline',
  Revisit: 'walk',
  Install: 'tools',
  Other: 'note-text-outline',
};

interface OpenFollowUpsProps {
  banner: ReactNode;
  /** Above the list's own search and order. */
  controls?: ReactNode;
}

export function OpenFollowUps({ banner, controls }: OpenFollowUpsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isFirstSync = useSelector(selectIsFirstSync);
  const {
    role,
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

  const columns: Column<OpenFollowUp>[] = [
    { title: t('tasks.address.title'), weight: 3, render: doorLine },
    {
      title: t('tasks.customer.title'),
      weight: 3,
      render: item => item.customerName,
    },
    {
      title: t('followUps.type'),
      weight: 2,
      render: item => t(`terms.followUpType.${item.type}`),
    },
    { title: t('followUps.note'), weight: 4, render: item => item.note },
    role === 'planner'
      ? {
          title: t('terms.role.agent'),
          weight: 2,
          render: item => item.agentName,
        }
      : {
          title: t('tasks.campaign'),
          weight: 2,
          render: item => item.campaignName,
        },
    {
      title: t('followUps.dueDate'),
      weight: 3,
      render: item => <DueChip dueDate={item.dueDate} today={today} />,
    },
  ];

  const card = useCallback(
    (item: OpenFollowUp) => ({
      icon: ICONS[item.type],
      title: doorLine(item),
      detail: [item.customerName, item.note || item.campaignName]
        .filter(Boolean)
        .join(' · '),
      marks: <FollowUpMarks followUp={item} today={today} />,
      footer: <SettleButtons followUp={item} onSettle={settle} />,
    }),
    [today, settle],
  );
  const handleOpen = useCallback(
    ({ id }: OpenFollowUp) => setOpenId(id),
    [setOpenId],
  );

  const nothingYet = isFirstSync ? (
    <SkeletonRows />
  ) : (
    <EmptyState
      icon="calendar-check-outline"
      title={t('followUps.empty.title')}
      hint={t(`followUps.empty.${role}`)}
    />
  );

  return (
    <>
      <RecordList
        query={query}
        banner={banner}
        controls={
          <>
            {controls}
            <SearchBar
              label={t('tasks.search')}
              value={search}
              onChangeText={setSearch}
            />
            <FilterPills<FollowUpOrder>
              label={t('followUps.sort')}
              options={FOLLOW_UP_ORDERS.map(value => ({
                value,
                label: t(`followUps.order.${value}`),
              }))}
              value={order}
              onChange={setOrder}
            />
          </>
        }
        countLine={count => t('followUps.count', { count })}
        empty={search ? <NoMatch onClear={() => setSearch('')} /> : nothingYet}
        columns={columns}
        card={card}
        onOpen={handleOpen}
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
