import { createObservable } from '../../../observable';

const TAB_LOCK = 'running-tab';

/** `taken`: this tab gets the app when the other one closes, or on `takeOver`. */
export type TabState = 'running' | 'taken' | 'handedOver';

/**
 * Lets one tab at a time run the app, since only one can have the database open. The next tab
 * starts only once `stop` has finished.
 */
export function takeTurns(stop: () => Promise<void>) {
  const state = createObservable<TabState>('taken');
  const takeovers = new BroadcastChannel(TAB_LOCK);
  let endTurn: (() => void) | undefined;

  async function runTurn() {
    // A tab that was waiting when a third one took over lets its turn pass.
    if (state.get() !== 'handedOver') {
      state.set('running');
      await new Promise<void>(resolve => (endTurn = resolve));
      await stop();
    }
  }

  function getInLine() {
    state.set('taken');
    void navigator.locks.request(TAB_LOCK, runTurn);
  }

  takeovers.onmessage = () => {
    state.set('handedOver');
    endTurn?.();
  };

  void navigator.locks.request(TAB_LOCK, { ifAvailable: true }, lock =>
    lock ? runTurn() : getInLine(),
  );

  return {
    onChange: state.subscribe,
    takeOver() {
      if (state.get() === 'handedOver') {
        getInLine();
      }
      takeovers.postMessage(null);
    },
  };
}
