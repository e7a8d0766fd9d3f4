import { setImmediate } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

/** The true time. One event runs at a time, with all that follows from it, so nothing races. */
export function createTimeline() {
  const events: { dueAt: number; run(): unknown }[] = [];
  let now = Date.UTC(2027, 2, 1, 8);

  async function runNext() {
    const { dueAt, run } = events.shift()!;
    now = Math.max(now, dueAt);
    await run();
    await setImmediate();
  }

  function after(milliseconds: number, run: () => unknown) {
    const event = { dueAt: now + milliseconds, run };
    const place = events.findLastIndex(({ dueAt }) => dueAt <= event.dueAt);
    events.splice(place + 1, 0, event);
    return () => {
      if (events.includes(event)) {
        events.splice(events.indexOf(event), 1);
      }
    };
  }

  return {
    now: () => now,
    after,
    sleep: (milliseconds: number) =>
      new Promise<void>(resolve => after(milliseconds, resolve)),

    async advance(milliseconds: number) {
      const end = now + milliseconds;
      await setImmediate();
      while (events[0]?.dueAt <= end) {
        await runNext();
      }
      now = end;
    },

    /** Time passes with every app suspended. Overdue timers fire afterwards, once. */
    skip(milliseconds: number) {
      now += milliseconds;
    },

    /** Lets time run until the work has ended. */
    async finish<Result>(work: Promise<Result>): Promise<Result> {
      let hasEnded = false;
      const noteEnd = () => (hasEnded = true);
      work.then(noteEnd, noteEnd);
      await setImmediate();
      for (const deadline = now + 60 * MINUTE; !hasEnded; await runNext()) {
        if (now > deadline || events.length === 0) {
          throw new Error('The app hangs.');
        }
      }
      return work;
    },
  };
}
