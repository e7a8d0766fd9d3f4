import type { LateReason } from '../../../../domain/visit';
import { useTranslation } from '../../../i18n/language';
import { Banner } from '../../../shared/components';

interface OfficeDecisionBannerProps {
  reason: LateReason;
}

export function OfficeDecisionBanner({ reason }: OfficeDecisionBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={t(`visits.decision.${reason}.title`)}
      message={t(`visits.decision.${reason}.message`)}
    />
  );
}
