import { SECOND_MS } from '../lib/time/durations';
import type { Clock } from '../services/device';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  subscribe(listener) {
    const timer = setInterval(listener, SECOND_MS);
    return () => clearInterval(timer);
  },
};
