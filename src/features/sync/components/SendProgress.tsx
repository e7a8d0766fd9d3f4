import { useSelector } from 'react-redux';
import { useTranslation } from '../../../i18n/language';
import { Banner, Card, ProgressBar, Text } from '../../../shared/components';
import { selectSyncStatus } from '../sync.slice';

interface SendProgressProps {
  /** What has been saved. */
  title: string;
  /** How many operations that took. */
  total: number;
}

/** Follows a large change from this device to the server. */
export function SendProgress({ title, total }: SendProgressProps) {
  const { t } = useTranslation();
  const { phase, pendingOperations, failedOperations } =
    useSelector(selectSyncStatus);

  if (pendingOperations === 0) {
    return failedOperations > 0 ? (
      <Banner
        tone="warning"
        title={title}
        message={t('sync.sending.refused')}
      />
    ) : (
      <Banner
        tone="success"
        title={title}
        message={t('sync.sending.arrived')}
      />
    );
  }
  if (phase === 'offline' || phase === 'paused') {
    return (
      <Banner tone="info" title={title} message={t('sync.sending.later')} />
    );
  }
  return (
    <Card>
      <Text>{t('sync.sending.now')}</Text>
      <ProgressBar
        label={t('sync.sending.now')}
        fraction={Math.max(0, 1 - pendingOperations / total)}
      />
    </Card>
  );
}
