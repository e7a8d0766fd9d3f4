import { DAY, type CalendarDate } from '../../../domain/time';
import { useTranslation } from '../../i18n/language';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Names a day as people do: "Tomorrow", "Fri, 8 Jan", and with the year only if it is another. */
export function useDayName(today: CalendarDate): (day: CalendarDate) => string {
  const { t, format } = useTranslation();
  return day => {
    const near = NEAR_DAYS[(Date.parse(day) - Date.parse(today)) / DAY + 1];
    if (near) {
      return t(`common.${near}`);
    }
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? format.day(day) : format.date(day);
  };
}
