import { memo, useCallback, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { doorLine } from '../../../../domain/address';
import type { FollowUpType } from '../../../../domain/followUp';
import { useTranslation } from '../../../i18n/language';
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
import { useAccount, useToday, type PagedQuery } from '../../../shared/hooks';
import { selectIsFirstSync } from '../../sync';
import type { Settlement } from '../hooks/useOpenFollowUps';
import { FollowUpMarks } from './FollowUpMarks';
import { SettleButtons } from './SettleButtons';

const ICONS: Record<FollowUpType, IconName> = {
  Call: 'phone-outline',
  Revisit: 'walk',
  Install: 'tools',
  Other: 'note-text-outline',
};

export interface FollowUpListProps {
  banner: ReactNode;
  /** Above the list's own search and order. */
  controls?: ReactNode;
  query: PagedQuery<OpenFollowUp>;
  search: string;
  order: FollowUpOrder;
  onSearch(search: string): void;
  onOrder(order: FollowUpOrder): void;
  onOpen(id: string): void;
  onSettle(action: Settlement, followUp: OpenFollowUp): void;
}

function FollowUpListView({
  banner,
  controls,
  query,
  search,
  order,
  onSearch,
  onOrder,
  onOpen,
  onSettle,
}: FollowUpListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isFirstSync = useSelector(selectIsFirstSync);
  const { role } = useAccount().user;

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
      footer: <SettleButtons followUp={item} onSettle={onSettle} />,
    }),
    [today, onSettle],
  );
  const handleOpen = useCallback(
    ({ id }: OpenFollowUp) => onOpen(id),
    [onOpen],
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
    <RecordList
      query={query}
      banner={banner}
      controls={
        <>
          {controls}
          <SearchBar
            label={t('tasks.search')}
            value={search}
            onChangeText={onSearch}
          />
          <FilterPills<FollowUpOrder>
            label={t('followUps.sort')}
            options={FOLLOW_UP_ORDERS.map(value => ({
              value,
              label: t(`followUps.order.${value}`),
            }))}
            value={order}
            onChange={onOrder}
          />
        </>
      }
      countLine={count => t('followUps.count', { count })}
      empty={search ? <NoMatch onClear={() => onSearch('')} /> : nothingYet}
      columns={columns}
      card={card}
      onOpen={handleOpen}
    />
  );
}

/** A sheet that opens or closes does not draw the list again. */
export const FollowUpList = memo(FollowUpListView);
