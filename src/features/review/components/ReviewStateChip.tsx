import type { ReviewState } from '../../../../domain/visit';
import { useTranslation } from '../../../i18n/language';
import { Chip } from '../../../shared/components';
import type { Tone } from '../../../theme';

const TONES: Record<ReviewState, Tone> = {
  Pending: 'info',
  Accepted: 'success',
  Returned: 'danger',
  Dismissed: 'ended',
};

interface ReviewStateChipProps {
  state: ReviewState;
}

export function ReviewStateChip({ state }: ReviewStateChipProps) {
  const { t } = useTranslation();
  return <Chip label={t(`terms.reviewState.${state}`)} tone={TONES[state]} />;
}
