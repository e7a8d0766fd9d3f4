import type { Clock, Unsubscribe } from './device/device.types';
import { errorCodeOf } from './failure';
import { createLock, type Lock } from './lock';
import { createEmitter } from './observable';

export interface Timer {
  /** Replaces whatever the timer was set to. */
  set(milliseconds: number, run: () => void): void;
  clear(): void;
}

/** Owns work that runs in the background, so that one call ends all of it. */
export interface Lifetime {
  hasEnded(): boolean;
  onEnd(listener: () => void): Unsubscribe;
  timer(): Timer;
  lock(): Lock;
  /**
   * Work that runs once at a time. All calls made during a run share one more run, and resolve
   * when that has ended. They never reject.
   */
  job(work: () => Promise<void>): () => Promise<void>;
  /** Resolves once the work under way has ended. */
  end(): Promise<void>;
}

export function createLifetime(clock: Clock): Lifetime {
  const ending = createEmitter();
  const locks: Lock[] = [];
  let hasEnded = false;

  function timer(): Timer {
    let cancel: Unsubscribe | undefined;
    const clear = () => cancel?.();
    ending.subscribe(clear);
    return {
      clear,
      set(milliseconds, run) {
        clear();
        cancel = hasEnded ? undefined : clock.after(milliseconds, run);
      },
    };
  }

  function lock(): Lock {
    const exclusively = createLock();
    locks.push(exclusively);
    return exclusively;
  }

  function job(work: () => Promise<void>) {
    const exclusively = lock();
    let waiting: Promise<void> | undefined;
    return () =>
      (waiting ??= exclusively(async () => {
        waiting = undefined;
        if (!hasEnded) {
          await work().catch(errorCodeOf);
        }
      }));
  }

  return {
    hasEnded: () => hasEnded,
    onEnd: ending.subscribe,
    timer,
    lock,
    job,
    async end() {
      if (!hasEnded) {
        hasEnded = true;
        ending.emit();
      }
      await Promise.all(locks.map(exclusively => exclusively(async () => {})));
    },
  };
}
