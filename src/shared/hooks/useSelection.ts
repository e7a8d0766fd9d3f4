import { useCallback, useState } from 'react';
import type { Picked } from '../../services/database/sql.utils';
import { toggled } from '../utils/list.utils';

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
