import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { AttemptResult } from '../../../../domain/attempt';
import { useAction, useDevice, useErrorToast } from '../../../shared/hooks';
import { useAttempts } from '../../attempts';
import { useStartVisit } from '../../visits';

/** The next door slides under the thumb, where a double tap would mark it too. */
const SETTLE_MS = 300;

export interface DoorActions {
  onOpen(taskId: string): void;
  onStart(taskId: string): void;
  onRecord(result: AttemptResult, taskIds: string[], place: string): void;
  onOtherResult(taskId: string): void;
}

/** What the rows do. `actions` never changes, so that a row draws again only when its task has. */
export function useDoorActions() {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const attempts = useAttempts();
  const [sheetTaskId, setSheetTaskId] = useState<string>();

  const start = useAction(useStartVisit());
  const record = useAction(
    async (result: AttemptResult, taskIds: string[], place: string) => {
      await attempts.record({ result, taskIds, place });
      await new Promise<void>(resolve => clock.after(SETTLE_MS, resolve));
    },
  );
  useErrorToast(start.error);
  useErrorToast(record.error);

  const latest = useRef({ start, record });
  useLayoutEffect(() => {
    latest.current = { start, record };
  });
  const actions = useMemo<DoorActions>(
    () => ({
      onOpen: taskId => navigation.navigate('TaskDetail', { taskId }),
      onStart: taskId => latest.current.start.run(taskId),
      onRecord: (...knock) => latest.current.record.run(...knock),
      onOtherResult: setSheetTaskId,
    }),
    [navigation],
  );

  return {
    actions,
    isSettling: record.isBusy,
    sheetTaskId,
    closeSheet: () => setSheetTaskId(undefined),
  };
}
