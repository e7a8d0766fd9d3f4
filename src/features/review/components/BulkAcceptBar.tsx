import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ProgressBar,
  SelectionBar,
  Text,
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
  const stage = t(`review.bulk.${accept.progress.stage}`);
  return (
    <>
      <Banner tone="danger" message={accept.error} />
      {accept.isBusy && (
        <Card>
          <Text variant="label">{stage}</Text>
          <ProgressBar label={stage} fraction={accept.progress.fraction} />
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
