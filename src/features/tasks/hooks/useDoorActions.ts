import { useLayoutEffect, useMemo, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { OwnTask } from '../../../services/database/queries/ownTask.queries';
import {
  useAction,
  useDevice,
  useErrorToast,
  useToast,
} from '../../../shared/hooks';
import { useAttempts, type AttemptedDoor, type Knock } from '../../attempts';
import { useStartVisit } from '../../visits';
import type { MyTasks } from './useMyTasks';

/** The next door slides under the thumb, where a double tap would mark it too. */
const SETTLE_MS = 300;

export interface DoorActions {
  onOpen(task: OwnTask): void;
  onStart(task: OwnTask): void;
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

  const latest = useRef({ enter, startVisit, record });
  useLayoutEffect(() => {
    latest.current = { enter, startVisit, record };
  });
  const actions = useMemo<DoorActions>(
    () => ({
      onOpen(task) {
        latest.current.enter(task);
        navigation.navigate('TaskDetail', { taskId: task.id });
      },
      onStart(task) {
        latest.current.enter(task);
        void latest.current.startVisit(task.id);
      },
      onRecord: knock => latest.current.record.run(knock),
      onOtherResult,
    }),
    [navigation, onOtherResult],
  );

  return { actions, isSettling: record.isBusy };
}
