import { useCallback, useRef } from 'react';
import type { ViewToken } from 'react-native';
import { useIsDesk } from './useIsDesk';

const IN_FULL = { itemVisiblePercentThreshold: 100 };

/** How far down a FlatList is in view, so that the rows beyond can be `Deferred`. */
export function useRowsInView(firstRowsOnPhone: number) {
  const firstRows = useIsDesk() ? 15 : firstRowsOnPhone;
  const lastInFull = useRef<number>(undefined);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      lastInFull.current = viewableItems.at(-1)?.index ?? lastInFull.current;
    },
    [],
  );
  const isReached = useCallback(
    (index: number) =>
      index < firstRows || index <= (lastInFull.current ?? 0) + 1,
    [firstRows],
  );

  return {
    viewProps: { viewabilityConfig: IN_FULL, onViewableItemsChanged },
    lastInFull,
    isReached,
  };
}
