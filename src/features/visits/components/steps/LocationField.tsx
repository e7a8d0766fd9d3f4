import { useState } from 'react';
import { SECOND } from '../../../../../domain/time';
import { useTranslation } from '../../../../i18n/language';
import { Banner, Button, IconButton } from '../../../../shared/components';
import { useAction, useDevice } from '../../../../shared/hooks';
import { useDraftValue, useEditDraft } from '../../hooks/useDraft';
import { PermissionBanner } from '../PermissionBanner';

const TIME_LIMIT = 15 * SECOND;

/** The agent can walk on while the device searches; the position joins the draft when it comes. */
export function LocationField() {
  const { t, format } = useTranslation();
  const device = useDevice();
  const edit = useEditDraft();
  const geo = useDraftValue('geo');
  const [setback, setSetback] = useState<'refused' | 'unavailable'>();

  const locate = useAction(async () => {
    setSetback(undefined);
    const result = await device.locate(TIME_LIMIT);
    if (typeof result === 'string') {
      setSetback(result);
    } else {
      edit({ geo: result });
    }
  });

  if (geo) {
    return (
      <Banner
        tone="success"
        title={t('visits.location.recorded')}
        message={t('visits.location.accuracy', {
          metres: format.number(Math.ceil(geo.accuracyM)),
        })}
      >
        <IconButton
          icon="close"
          label={t('visits.location.remove')}
          onPress={() => edit({ geo: undefined })}
        />
      </Banner>
    );
  }
  return (
    <>
      <Button
        kind="outline"
        icon="crosshairs-gps"
        label={t('visits.location.record')}
        isBusy={locate.isBusy}
        onPress={locate.run}
      />
      {setback === 'refused' && (
        <PermissionBanner
          title={t('visits.location.refused')}
          reason={t('visits.location.optional')}
        />
      )}
      {(setback === 'unavailable' || locate.error) && (
        <Banner
          tone="info"
          title={t('visits.location.unavailable')}
          message={t('visits.location.optional')}
        />
      )}
    </>
  );
}
