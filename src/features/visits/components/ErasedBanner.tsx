import { useTranslation } from 'react-i18next';
import type { Instant } from '../../../../domain/time';
import { Banner } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';

interface ErasedBannerProps {
  erasedAt: Instant | undefined;
}

export function ErasedBanner({ erasedAt }: ErasedBannerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return erasedAt ? (
    <Banner
      tone="info"
      title={t('privacy.erased.title')}
      message={t('privacy.erased.message', { when: format.moment(erasedAt) })}
    />
  ) : null;
}
