import { useState } from 'react';
import type { AttemptResult } from '../../../../domain/attempt';
import { useTranslation } from '../../../i18n/language';
import {
  useAction,
  useDayName,
  useDevice,
  useToday,
} from '../../../shared/hooks';
import { toCalendarDate } from '../../../shared/utils/date.utils';
import { comeBackTimes } from '../attempt.utils';
import { useAttempts, type AttemptedDoor } from './useAttempts';

const ANY_TIME = 'any';

export function useAttemptSheet(door: AttemptedDoor, onRecorded: () => void) {
  const { t, format } = useTranslation();
  const dayName = useDayName(useToday());
  const { clock } = useDevice();
  const attempts = useAttempts();
  const [note, setNote] = useState('');
  const [time, setTime] = useState(ANY_TIME);

  const record = useAction(async (result: AttemptResult) => {
    await attempts.record({
      ...door,
      result,
      note: note.trim() || undefined,
      comeBackAt:
        time === ANY_TIME || result === 'DoNotContact' ? undefined : time,
    });
    onRecorded();
  });

  function listTimes() {
    return [
      { value: ANY_TIME, label: t('attempts.anyTime') },
      ...comeBackTimes(clock.now()).map(value => ({
        value,
        label: `${dayName(toCalendarDate(value))}, ${format.time(value)}`,
      })),
    ];
  }

  return { note, setNote, time, setTime, listTimes, record };
}
