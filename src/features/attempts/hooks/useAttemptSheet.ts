import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { doorLine } from '../../../../domain/address';
import type { AttemptResult } from '../../../../domain/attempt';
import { Refusal } from '../../../../domain/errors';
import { findAddressOfTask } from '../../../services/database/queries/taskDetail.queries';
import {
  useAccount,
  useAction,
  useDayName,
  useDevice,
  useFormat,
  useLiveQuery,
  useToday,
} from '../../../shared/hooks';
import { toCalendarDate } from '../../../shared/utils/date.utils';
import { comeBackTimes } from '../attempt.utils';
import { useAttempts } from './useAttempts';

const ANY_TIME = 'any';

export function useAttemptSheet(
  taskId: string,
  onRecorded: (result: AttemptResult) => void,
) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayName = useDayName(useToday());
  const { clock } = useDevice();
  const { database } = useAccount();
  const attempts = useAttempts();
  const address = useLiveQuery(findAddressOfTask, taskId).data;
  const [note, setNote] = useState('');
  const [time, setTime] = useState(ANY_TIME);

  const record = useAction(async (result: AttemptResult) => {
    // A practised thumb is quicker than the query.
    const door = address ?? (await findAddressOfTask(database, taskId));
    if (!door) {
      throw new Refusal('not_found');
    }
    await attempts.record({
      taskIds: [taskId],
      place: doorLine(door),
      result,
      note: note.trim() || undefined,
      comeBackAt:
        time === ANY_TIME || result === 'DoNotContact' ? undefined : time,
    });
    onRecorded(result);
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

  return { address, note, setNote, time, setTime, listTimes, record };
}
