import { useTranslation } from '../../../i18n/language';
import { Banner, Button } from '../../../shared/components';
import { useDevice } from '../../../shared/hooks';

interface PermissionBannerProps {
  title: string;
  reason: string;
}

/** Says what a refused permission is for, and how to give it after all. */
export function PermissionBanner({ title, reason }: PermissionBannerProps) {
  const { t } = useTranslation();
  const { openSettings } = useDevice().lifecycle;
  const way = t(`visits.permission.${openSettings ? 'inApp' : 'inBrowser'}`);
  return (
    <Banner tone="warning" title={title} message={`${reason} ${way}`}>
      {openSettings && (
        <Button
          kind="outline"
          icon="cog-outline"
          label={t('visits.permission.open')}
          onPress={openSettings}
        />
      )}
    </Banner>
  );
}
