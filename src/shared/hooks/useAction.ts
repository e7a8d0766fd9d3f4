import { useRef, useState } from 'react';
import { useTranslation } from '../../i18n/language';
import { errorCodeOf } from '../../services/failure';

interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, in the user's words. */
  error: string | undefined;
}

/** Runs what a press starts: once however often it is tapped, and never failing in silence. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error?: string }>({
    isBusy: false,
  });

  async function run(...args: Args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await work(...args);
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error: t(`errors.${errorCodeOf(error)}`) });
    } finally {
      isRunning.current = false;
    }
  }

  return { run, isBusy: state.isBusy, error: state.error };
}
