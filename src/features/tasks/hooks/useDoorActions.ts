import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import type { OwnTask } from '../../../services/database/queries/ownTask.queries';
import { findTaskDetail } from '../../../services/database/queries/taskDetail.queries';
import {
  useAction,
  useDevice,
  useErrorToast,
  useReadAhead,
  useToast,
} from '../../../shared/hooks';
import { useAttempts, type AttemptedDoor, type Knock } from '../../attempts';
import { useStartVisit } from '../../visits';
import type { MyTasks } from './useMyTasks';

/** The next door slides under the thumb, where a double tap would mark it too. */
const SETTLE_MS = 300;

export interface DoorActions {
  onOpen(task: OwnTask): Promise<void>;
  onStart(task: OwnTask): Promise<void>;
  onRecord(knock: Knock): void;
  onOtherResult(door: AttemptedDoor): void;
}

interface ListParts
  extends Pick<DoorActions, 'onOtherResult'>, Pick<MyTasks, 'foldAwayDuring'> {
  onEnter(task: OwnTask): void;
}

/** What the rows do. `actions` never changes, so that a row draws again only when its task has. */
export function useDoorActions({
  onEnter,
  onOtherResult,
  foldAwayDuring,
}: ListParts) {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const toast = useToast();
  const readAhead = useReadAhead();
  const attempts = useAttempts();
  const startVisit = useStartVisit();

  const record = useAction((knock: Knock) =>
    foldAwayDuring(
      knock.taskIds,
      Promise.all([
        attempts.record(knock),
        new Promise<void>(resolve => clock.after(SETTLE_MS, resolve)),
      ]),
    ),
  );
  useErrorToast(record.error);

  // The last door's Undo has no place at the next one.
  function enter(task: OwnTask) {
    toast(undefined);
    onEnter(task);
  }

  const onOpen = useLatestCallback(async (task: OwnTask) => {
    enter(task);
    await readAhead(findTaskDetail, task.id);
    navigation.navigate('TaskDetail', { taskId: task.id });
  });
  const onStart = useLatestCallback((task: OwnTask) => {
    enter(task);
    return startVisit(task.id);
  });
  const onRecord = useLatestCallback(record.run);
  const actions = useMemo<DoorActions>(
    () => ({ onOpen, onStart, onRecord, onOtherResult }),
    [onOpen, onStart, onRecord, onOtherResult],
  );

  return { actions, isSettling: record.isBusy };
}
