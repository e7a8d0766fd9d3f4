import { useTranslation } from '../../../i18n/language';
import {
  Banner,
  Button,
  Card,
  SaveProgress,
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
  const { progress } = accept;
  return (
    <>
      <Banner tone="danger" message={accept.error} />
      {accept.isBusy && progress && (
        <Card>
          <SaveProgress
            label={t(`review.bulk.${progress.stage}`)}
            fraction={progress.fraction}
          />
        </Card>
      )}
      <SelectionBar count={count} onClear={clear}>
        <Button
          kind="confirm"
          label={t('review.bulk.accept')}
          isBusy={accept.isBusy}
          onPress={accept.run}
        />
      </SelectionBar>
    </>
  );
}
