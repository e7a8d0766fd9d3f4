import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { canKnock } from '../../../../domain/doorState';
import type { OwnTask } from '../../../services/database/queries/ownTask.queries';
import type { WalkLine } from '../walk.utils';

/** After a submit the list stays where it was, unless that leaves the next door out of reach. */
export function useNextDoor(
  lines: readonly WalkLine[],
  lastInFull: RefObject<number | undefined>,
) {
  const ref = useRef<FlatList<WalkLine>>(null);
  const enteredId = useRef<string>(undefined);

  useEffect(() => {
    const place = lines.findIndex(({ key }) => key === enteredId.current);
    const entered = lines[place];
    if (entered?.kind !== 'door' || entered.task.status !== 'Submitted') {
      return;
    }
    enteredId.current = undefined;
    const index = lines.findIndex(
      (line, at) => at > place && line.kind === 'door' && canKnock(line.task),
    );
    // The last line in view lies under the toast.
    if (index >= (lastInFull.current ?? Infinity)) {
      ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [lines, lastInFull]);

  return {
    listProps: {
      ref,
      // A door too far down to have been drawn is not the next one of this walk.
      onScrollToIndexFailed() {},
    },
    onEnter(task: OwnTask) {
      enteredId.current = canKnock(task) ? task.id : undefined;
    },
  };
}
