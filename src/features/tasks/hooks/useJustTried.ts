import { useMemo, useState } from 'react';
import { toInstant, type Instant } from '../../../../domain/time';
import type { OwnTask } from '../../../services/database/queries/ownTask.queries';
import { useDevice } from '../../../shared/hooks';

interface JustTried {
  taskIds: string[];
  at: Instant;
  /** The list as it was at the tap. */
  before: OwnTask[];
}

/** Shows doors as tried from the tap on, until the attempt is stored and the list read again. */
export function useJustTried(stored: OwnTask[]) {
  const { clock } = useDevice();
  const [last, setLast] = useState<JustTried>();
  const [isStoring, setIsStoring] = useState(false);
  const tried = isStoring || last?.before === stored ? last : undefined;

  const doors = useMemo(
    () =>
      stored.map(task =>
        tried?.taskIds.includes(task.id)
          ? { ...task, lastAttemptAt: tried.at, comeBackAt: undefined }
          : task,
      ),
    [stored, tried],
  );

  async function foldAwayDuring(taskIds: string[], storing: Promise<unknown>) {
    setLast({ taskIds, at: toInstant(clock.now()), before: stored });
    setIsStoring(true);
    try {
      await storing;
    } catch (error) {
      setLast(undefined);
      throw error;
    } finally {
      setIsStoring(false);
    }
  }

  return [doors, foldAwayDuring] as const;
}
