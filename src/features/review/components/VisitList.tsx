import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { doorLine } from '../../../../domain/address';
import type { VisitRow } from '../../../services/database/queries/review.queries';
import {
  Button,
  CAMPAIGN_ICONS,
  Chip,
  EmptyState,
  NoMatch,
  RecordList,
  SkeletonRows,
  Toggle,
  type ListCardContent,
} from '../../../shared/components';
import { isPicked, useFormat } from '../../../shared/hooks';
import { selectIsFirstSync } from '../../sync';
import { FLAG_WORDS } from '../flagWords';
import type { Review } from '../hooks/useReview';
import { BulkAcceptBar } from './BulkAcceptBar';
import { ReviewStateChip } from './ReviewStateChip';

interface VisitListProps {
  review: Review;
  banner?: ReactNode;
  controls?: ReactNode;
  currentId?: string;
  onOpen(visitId: string): void;
}

export function VisitList({ review, onOpen, ...frame }: VisitListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isFirstSync = useSelector(selectIsFirstSync);
  const { selection } = review;
  const isQueue = review.filter.list === 'Pending';
  const emptyKey = isQueue ? 'emptyQueue' : 'emptyList';

  function toCard(row: VisitRow): ListCardContent {
    const { visit, address, agent, campaign, flags } = row;
    const outcome = [visit.outcomeLabel, visit.serviceTier];
    const origin = [agent?.displayName, format.moment(visit.submittedAt)];
    const marks = [
      !isQueue && <ReviewStateChip key="state" state={visit.review} />,
      visit.afterReturnOf && (
        <Chip
          key="again"
          tone="info"
          icon="replay"
          label={t('review.resubmitted')}
        />
      ),
      ...flags.map(flag => (
        <Chip
          key={flag}
          tone="warning"
          icon="alert-outline"
          label={FLAG_WORDS[flag](row, t).title}
        />
      )),
    ].filter(Boolean);
    return {
      icon: CAMPAIGN_ICONS[campaign?.type ?? 'Survey'],
      title: doorLine(address),
      detail: [outcome, origin]
        .map(parts => parts.filter(Boolean).join(' · '))
        .join('\n'),
      marks: marks.length > 0 && marks,
      leading: isQueue && (
        <Toggle
          isBare
          label={t('common.selectRow', { name: doorLine(address) })}
          isChecked={isPicked(selection.picked, row.id)}
          onChange={() => selection.toggle(row.id)}
        />
      ),
    };
  }

  const nothing = review.isFiltered ? (
    <NoMatch onClear={review.clearFilter} />
  ) : (
    <EmptyState
      icon="clipboard-check-outline"
      title={t(`review.${emptyKey}.title`)}
      hint={t(`review.${emptyKey}.hint`)}
    />
  );

  return (
    <>
      <RecordList
        {...frame}
        query={review.visits}
        countLine={count => t('review.count', { count })}
        countActions={
          isQueue &&
          review.total > 1 && (
            <Button
              kind="plain"
              label={t('common.selectAll', { count: review.total })}
              onPress={selection.selectAll}
            />
          )
        }
        empty={isFirstSync ? <SkeletonRows /> : nothing}
        card={toCard}
        onOpen={({ id }) => onOpen(id)}
      />
      <BulkAcceptBar review={review} />
    </>
  );
}
