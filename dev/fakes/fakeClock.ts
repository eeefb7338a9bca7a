import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../src/services/device';

/** Creates a clock that moves only when told to. The preview advances it on a timer. */
export function createFakeClock(startMs: number) {
  const store = createStore(() => ({ nowMs: startMs, speedFactor: 1 }));
  const clock: Clock = {
    getNowMs: () => store.getState().nowMs,
    subscribe: listener => store.subscribe(listener),
  };
  return {
    ...clock,
    store,
    setNowMs: (nowMs: number) => store.setState({ nowMs }),
    advanceBy: (durationMs: number) =>
      store.setState({ nowMs: clock.getNowMs() + durationMs }),
    /** Sets the simulated seconds per real second in the preview. 0 stops the clock. */
    setSpeedFactor: (speedFactor: number) => store.setState({ speedFactor }),
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
