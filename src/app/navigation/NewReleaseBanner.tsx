import { useEffect, useState } from 'react';
import { useTranslation } from '../../i18n/language';
import { Banner, Button } from '../../shared/components';
import { useAction, useServices } from '../../shared/hooks';

export function NewReleaseBanner() {
  const { t } = useTranslation();
  const services = useServices();
  const [release, setRelease] = useState<{ restart(): void }>();

  useEffect(
    () =>
      services.device.lifecycle.onNewRelease(restart =>
        setRelease({ restart }),
      ),
    [services],
  );

  const update = useAction(async () => {
    // Stopping waits for the writes under way, a draft's last keystroke among them.
    await services.stop();
    release?.restart();
  });

  return (
    release && (
      <Banner
        tone="info"
        message={update.error ?? t('common.newRelease.message')}
      >
        <Button
          kind="outline"
          label={t('common.newRelease.update')}
          isBusy={update.isBusy}
          onPress={update.run}
        />
      </Banner>
    )
  );
}
