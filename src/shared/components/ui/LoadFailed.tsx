import { useTranslation } from '../../../i18n/language';
import { errorCodeOf } from '../../../services/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadFailedProps {
  error: unknown;
  onRetry(): void;
}

export function LoadFailed({ error, onRetry }: LoadFailedProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      hint={t(`errors.${errorCodeOf(error)}`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
