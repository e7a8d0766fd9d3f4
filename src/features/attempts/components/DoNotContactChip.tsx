import { useTranslation } from '../../../i18n/language';
import { Chip } from '../../../shared/components';
import { ATTEMPT_ICONS } from '../attempt.utils';

export function DoNotContactChip() {
  const { t } = useTranslation();
  return (
    <Chip
      tone="danger"
      icon={ATTEMPT_ICONS.DoNotContact}
      label={t('terms.attemptResult.DoNotContact')}
    />
  );
}
