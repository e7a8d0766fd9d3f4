import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { NavigationContext } from '@react-navigation/native';
import {
  noteTablesRead,
  type Reader,
} from '../../services/database/database.service';
import { earlyAnswers } from './useReadAhead';
import { useAccount } from './useServices';

export interface LiveQuery<Data> {
  /** The last answer stays while the next one loads, so that lists do not flicker. */
  data: Data | undefined;
  isLoading: boolean;
  error: unknown;
  retry(): void;
}

interface Result<Data> {
  data?: Data;
  error?: unknown;
}

/**
 * Runs a query, and again whenever a table that it read has changed. A screen that is out of
 * sight catches up when it comes back. The arguments are compared as JSON.
 */
export function useLiveQuery<Args extends unknown[], Data>(
  query: (reader: Reader, ...args: Args) => Promise<Data>,
  ...args: Args
): LiveQuery<Data> {
  const { database } = useAccount();
  const navigation = useContext(NavigationContext);
  const argsKey = JSON.stringify(args);
  const [result, setResult] = useState<Result<Data> | undefined>(() => {
    const early = earlyAnswers.get(database);
    return early?.query === query && early.argsKey === argsKey
      ? { data: early.data as Data }
      : undefined;
  });
  const [round, setRound] = useState(0);
  // Not useEffectEvent, which React 19.2 never updates in a component that is wrapped in `memo`.
  const latest = useRef({ query, args });
  useLayoutEffect(() => {
    latest.current = { query, args };
  });
  const lastAnswer = useRef<Promise<unknown>>(undefined);

  useEffect(() => {
    earlyAnswers.delete(database);
    const watched = new Set<string>();
    const reader = noteTablesRead(database, watched);
    let isWanted = true;
    let isRunning = false;
    let isStale = true;

    const isOutOfSight = () => navigation?.isFocused() === false;

    async function refresh() {
      if (isRunning || !isStale || isOutOfSight()) {
        return;
      }
      isRunning = true;
      // Quick typing would otherwise queue a query for every letter.
      await lastAnswer.current;
      if (!isWanted) {
        return;
      }
      isStale = false;
      const answer = latest.current.query(reader, ...latest.current.args).then(
        data => ({ data }),
        (error: unknown) => ({ error }),
      );
      lastAnswer.current = answer;
      const next = await answer;
      isRunning = false;
      if (isOutOfSight()) {
        // Drawing it now would hold up the screen that has just opened.
        isStale = true;
      } else if (isWanted) {
        setResult(next);
        void refresh();
      }
    }

    const stopWatching = database.onChange(tables => {
      isStale ||= [...tables].some(table => watched.has(table));
      void refresh();
    });
    const stopListening = navigation?.addListener('focus', refresh);
    void refresh();
    return () => {
      isWanted = false;
      stopWatching();
      stopListening?.();
    };
  }, [database, navigation, argsKey, round]);

  const retry = useCallback(() => setRound(count => count + 1), []);
  return {
    data: result?.data,
    error: result?.error,
    isLoading: !result,
    retry,
  };
}
