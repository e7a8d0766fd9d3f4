import { useCallback, useState } from 'react';
import { toggled } from '../utils/list.utils';

/** Either the ticked rows, or all that match except the unticked ones, so no list is held whole. */
export interface Picked {
  isAll: boolean;
  exceptions: string[];
}

const NOTHING: Picked = { isAll: false, exceptions: [] };

export function isPicked({ isAll, exceptions }: Picked, id: string): boolean {
  return isAll !== exceptions.includes(id);
}

/** The chosen rows of a list. Another filter starts with none. */
export function useSelection(filter: unknown, total: number) {
  const filterKey = JSON.stringify(filter);
  const [state, setState] = useState({ filterKey, picked: NOTHING });
  const set = (next: Picked) => setState({ filterKey, picked: next });
  if (state.filterKey !== filterKey) {
    set(NOTHING);
  }
  const { picked } = state;
  const toggle = useCallback(
    (id: string) =>
      setState(current => ({
        ...current,
        picked: { ...picked, exceptions: toggled(picked.exceptions, id) },
      })),
    [picked],
  );

  return {
    picked,
    count: picked.isAll
      ? total - picked.exceptions.length
      : picked.exceptions.length,
    toggle,
    selectAll: () => set({ isAll: true, exceptions: [] }),
    clear: () => set(NOTHING),
  };
}
