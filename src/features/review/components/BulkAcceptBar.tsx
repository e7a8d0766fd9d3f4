import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ProgressBar,
  SelectionBar,
} from '../../../shared/components';
import { useBulkAccept } from '../hooks/useBulkAccept';
import type { Review } from '../hooks/useReview';

interface BulkAcceptBarProps {
  review: Review;
}

export function BulkAcceptBar({ review }: BulkAcceptBarProps) {
  const { t } = useTranslation();
  const accept = useBulkAccept(review);
  const { count, clear } = review.selection;
  const label = t('review.bulk.accept');
  return (
    <>
      <Banner tone="danger" message={accept.error} />
      {accept.isBusy && (
        <ProgressBar label={label} fraction={accept.progress} />
      )}
      <SelectionBar count={count} onClear={clear}>
        <Button
          kind="confirm"
          label={label}
          isBusy={accept.isBusy}
          onPress={accept.run}
        />
      </SelectionBar>
    </>
  );
}
