import type { Instant } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import { Banner } from '../../../shared/components';

interface ErasedBannerProps {
  erasedAt: Instant | undefined;
}

export function ErasedBanner({ erasedAt }: ErasedBannerProps) {
  const { t, format } = useTranslation();
  return erasedAt ? (
    <Banner
      tone="info"
      title={t('privacy.erased.title')}
      message={t('privacy.erased.message', { when: format.moment(erasedAt) })}
    />
  ) : null;
}
