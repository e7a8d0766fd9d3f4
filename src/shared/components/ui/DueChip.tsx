import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import { useDayName } from '../../hooks/useDayName';
import { Chip } from './Chip';

interface DueChipProps {
  dueDate: CalendarDate;
  today: CalendarDate;
  /** Work that is done cannot be late. */
  isOpen?: boolean;
}

export function DueChip({ dueDate, today, isOpen = true }: DueChipProps) {
  const { t } = useTranslation();
  const day = useDayName(today)(dueDate);
  return isOpen && dueDate < today ? (
    <Chip
      tone="danger"
      icon="calendar-alert"
      label={t('tasks.wasDue', { day })}
    />
  ) : (
    <Chip icon="calendar-blank-outline" label={t('tasks.due', { day })} />
  );
}
