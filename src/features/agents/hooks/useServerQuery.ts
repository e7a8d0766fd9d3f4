import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsFocused } from '@react-navigation/native';
import type { Api } from '../../../services/services.types';
import { useAccount, type LiveQuery } from '../../../shared/hooks';
import { selectSyncStatus } from '../../sync';

/** Reads what only the server holds: when the screen comes into view, and after each sync. */
export function useServerQuery<Data>(
  ask: (api: Api) => Promise<Data>,
): LiveQuery<Data> {
  const { api } = useAccount();
  const isFocused = useIsFocused();
  const { lastSyncAt } = useSelector(selectSyncStatus);
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>();
  const [round, setRound] = useState(0);

  useEffect(() => {
    let isWanted = isFocused;
    if (isWanted) {
      ask(api).then(
        data => isWanted && setResult({ data }),
        (error: unknown) => isWanted && setResult(last => ({ ...last, error })),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [api, ask, isFocused, lastSyncAt, round]);

  return {
    data: result?.data,
    error: result?.error,
    isLoading: !result,
    retry: () => setRound(count => count + 1),
  };
}
