import { clearTimeout, setTimeout } from 'node:timers';

interface Alarm {
  dueAt: number;
  run(): void;
  timeout?: NodeJS.Timeout;
}

export type TestClock = ReturnType<typeof createTestClock>;

/** Runs with real time, and can be pushed ahead or set wrong. */
export function createTestClock() {
  const alarms = new Set<Alarm>();
  let skipped = 0;
  let error = 0;
  const trueTime = () => Date.now() + skipped;

  function cancel(alarm: Alarm) {
    clearTimeout(alarm.timeout);
    return alarms.delete(alarm);
  }

  function ring(alarm: Alarm) {
    if (cancel(alarm)) {
      alarm.run();
    }
  }

  function arm(alarm: Alarm) {
    clearTimeout(alarm.timeout);
    alarms.add(alarm);
    const wait = Math.max(0, alarm.dueAt - trueTime());
    alarm.timeout = setTimeout(() => ring(alarm), wait).unref();
  }

  return {
    now: () => trueTime() + error,

    after(milliseconds: number, run: () => void) {
      const alarm = { dueAt: trueTime() + milliseconds, run };
      arm(alarm);
      return () => {
        cancel(alarm);
      };
    },

    /** Lets time pass at once. The timers that fall due run, in order. */
    advance(milliseconds: number) {
      skipped += milliseconds;
      alarms.forEach(arm);
      [...alarms]
        .filter(({ dueAt }) => dueAt <= trueTime())
        .sort((one, other) => one.dueAt - other.dueAt)
        .forEach(ring);
    },

    /** Sets the wall clock forward or back. Timers do not notice. */
    jump(milliseconds: number) {
      error += milliseconds;
    },
  };
}
