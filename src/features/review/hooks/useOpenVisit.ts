import { useEffect, useEffectEvent } from 'react';
import type { Review } from './useReview';

/** Which of the list's visits stands open beside it, and the steps from there. */
export function useOpenVisit({ visits, visitId, setParams }: Review) {
  const rows = visits.data?.rows ?? [];
  const place = Math.max(
    0,
    rows.findIndex(({ id }) => id === visitId),
  );
  const openId = rows[place]?.id;
  const open = (id: string | undefined) => id && setParams({ visitId: id });

  // Named in the URL, the visit stays open when another arrives ahead of it.
  const hold = useEffectEvent(open);
  useEffect(() => {
    if (openId !== visitId) {
      hold(openId);
    }
  }, [openId, visitId]);

  function step(by: number) {
    if (place + by >= rows.length - 1) {
      visits.loadMore();
    }
    open(rows[place + by]?.id);
  }

  return {
    openId,
    place,
    open,
    step,
    /** Leaves a visit that has just been decided. */
    moveOn: () => step(place + 1 < rows.length ? 1 : -1),
  };
}
