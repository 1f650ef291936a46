import { setImmediate } from 'node:timers/promises';

/** Time that moves only when it is told to. */
export function fakeClock(start = Date.now()) {
  let now = start;
  const timers = new Set<{ at: number; run(): void }>();
  return {
    now: () => now,
    after(delayMs, run) {
      const timer = { at: now + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs each timer that falls due, and lets `settle` finish what it started. */
    async advance(ms, settle: () => Promise<unknown> = setImmediate) {
      const end = now + ms;
      for (;;) {
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = next.at;
        next.run();
        await settle();
      }
      now = end;
    },
  };
}
