import { useMemo, useState } from 'react';
import type { Reader } from '../../services/database/database.service';
import type { Page } from '../../services/database/sql.utils';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

/** A little more than a desk shows, since all of them are drawn before a new filter appears. */
const FIRST_ROWS = 12;

export interface PagedQuery<Item> extends LiveQuery<Page<Item>> {
  loadMore(): void;
}

/** Holds only as many rows as the user has scrolled to, and starts over when the filter changes. */
export function usePagedQuery<Filter, Item>(
  query: (reader: Reader, filter: Filter, limit: number) => Promise<Page<Item>>,
  filter: Filter,
): PagedQuery<Item> {
  const filterKey = JSON.stringify(filter);
  const [reach, setReach] = useState({ filterKey, limit: FIRST_ROWS });
  const limit = reach.filterKey === filterKey ? reach.limit : FIRST_ROWS;
  const { data, error, isLoading, retry } = useLiveQuery(query, filter, limit);

  return useMemo(() => {
    function loadMore() {
      if (data?.rows.length === limit) {
        setReach({ filterKey, limit: limit * 2 });
      }
    }
    return { data, error, isLoading, retry, loadMore };
  }, [data, error, isLoading, retry, filterKey, limit]);
}
