import type { Tries } from '../../../../domain/doorState';
import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import { Chip } from '../../../shared/components';
import { useDayName } from '../../../shared/hooks';
import { toCalendarDate } from '../../../shared/utils/date.utils';
import { ATTEMPT_ICONS } from '../attempt.utils';

interface TriesChipsProps {
  tries: Tries;
  today: CalendarDate;
}

/** How the knocking has gone so far, and when to come back. */
export function TriesChips({ tries, today }: TriesChipsProps) {
  const { t, format } = useTranslation();
  const dayName = useDayName(today);
  const { attemptCount = 0, maxAttempts, declined, comeBackAt } = tries;
  return (
    <>
      {declined ? (
        <Chip
          tone="warning"
          icon={ATTEMPT_ICONS.Declined}
          label={t('terms.attemptResult.Declined')}
        />
      ) : (
        <Chip
          icon={ATTEMPT_ICONS.NoAnswer}
          label={t('attempts.tries', {
            made: attemptCount,
            count: Math.max(attemptCount, maxAttempts),
          })}
        />
      )}
      {comeBackAt && (
        <Chip
          tone="info"
          icon="clock-outline"
          label={t('attempts.comeBackAt', {
            when: `${dayName(toCalendarDate(comeBackAt))}, ${format.time(comeBackAt)}`,
          })}
        />
      )}
    </>
  );
}
