import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { dequal } from 'dequal/lite';
import type { Review } from './useReview';

/**
 * Which visit stands open beside the list, and the steps from there. Only the planner changes it:
 * it stays when another arrives ahead of it, and when a colleague's verdict takes it off the list.
 */
export function useOpenVisit(review: Review) {
  const { filter, visits, visitId, selection, setParams } = review;
  const rows = visits.data?.rows ?? [];
  const openId = visitId ?? rows[0]?.id;
  const place = rows.findIndex(({ id }) => id === openId);
  const open = useCallback(
    (id: string | undefined) => setParams({ visitId: id }),
    [setParams],
  );

  const listed = useRef(filter);
  const followList = useEffectEvent(() => {
    const isFilteredOut = place < 0 && !dequal(listed.current, filter);
    listed.current = filter;
    if (isFilteredOut || openId !== visitId) {
      open(rows[0]?.id);
    }
  });
  useEffect(() => followList(), [visits.data]);

  function step(by: number) {
    if (place + by >= rows.length - 1) {
      visits.loadMore();
    }
    open(rows[place + by]?.id ?? openId);
  }

  /** Leaves a visit that has just been decided. */
  function moveOn() {
    if (openId && selection.picked.exceptions.includes(openId)) {
      selection.toggle(openId);
    }
    if (rows.every(({ id }) => id === openId)) {
      open(undefined);
    } else {
      step(place + 1 < rows.length ? 1 : -1);
    }
  }

  return { openId, place, open, step, moveOn };
}
