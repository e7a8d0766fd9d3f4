import { useState } from 'react';
import { countDoorsPerStreet } from '../../../services/database/queries/progress.queries';
import { useLiveQuery } from '../../../shared/hooks';
import { FIRST_ROWS } from '../components/CountTable';

export type Streets = ReturnType<typeof useStreets>;

/** The screen asks for these itself, so that they are counted while the totals are drawn. */
export function useStreets(campaignId: string) {
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(FIRST_ROWS);
  const query = useLiveQuery(
    countDoorsPerStreet,
    campaignId,
    search,
    limit + 1,
  );
  return { search, limit, query, setSearch, setLimit };
}
