import { useCallback, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../i18n/language';
import type { VisitRow } from '../../../services/database/queries/review.queries';
import {
  Button,
  EmptyState,
  NoMatch,
  RecordList,
  SkeletonRows,
} from '../../../shared/components';
import { ExportButton } from '../../export';
import { selectIsFirstSync } from '../../sync';
import type { Review } from '../hooks/useReview';
import { useVisitCard } from '../hooks/useVisitCard';
import { BulkAcceptBar } from './BulkAcceptBar';

interface VisitListProps {
  review: Review;
  banner?: ReactNode;
  controls?: ReactNode;
  currentId?: string;
  onOpen(visitId: string): void;
}

export function VisitList({ review, onOpen, ...frame }: VisitListProps) {
  const { t } = useTranslation();
  const isFirstSync = useSelector(selectIsFirstSync);
  const { selection } = review;
  const isQueue = review.filter.list === 'Pending';
  const emptyKey = isQueue ? 'emptyQueue' : 'emptyList';
  const toCard = useVisitCard(review);
  const handleOpen = useCallback(({ id }: VisitRow) => onOpen(id), [onOpen]);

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
          <>
            {isQueue && review.total > 1 && (
              <Button
                kind="plain"
                label={t('common.selectAll', { count: review.total })}
                onPress={selection.selectAll}
              />
            )}
            <ExportButton filter={review.filter} count={review.total} />
          </>
        }
        empty={isFirstSync ? <SkeletonRows /> : nothing}
        card={toCard}
        onOpen={handleOpen}
      />
      <BulkAcceptBar review={review} />
    </>
  );
}
