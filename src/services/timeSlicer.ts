import pLimit from 'p-limit';
import type { AppLifecycle } from './device';

/** How long work may hold the JS thread before touches and frames get a turn. */
const SLICE_DURATION_MS = 25;

export interface TimeSlicer {
  /** Yields to the event loop when the slice is used up. Await it between steps of long work. */
  yieldIfDue(): Promise<void>;
  /** Runs `step` after yieldIfDue, one at a time, so concurrent callers cannot form one long block. */
  runStep<Result>(step: () => Result): Promise<Result>;
}

export function createTimeSlicer(appLifecycle: AppLifecycle): TimeSlicer {
  const enqueue = pLimit(1);
  // Elapsed real time, which the app's Clock does not have to follow.
  let sliceStartMs = Date.now();

  /** Also resolves on leaving the foreground, where a pending timer may never fire. */
  function waitForNextTask(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(finish, 0);
      const unsubscribe = appLifecycle.subscribe(finish);
      function finish() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function yieldIfDue(): Promise<void> {
    const isDue = Math.abs(Date.now() - sliceStartMs) >= SLICE_DURATION_MS;
    if (isDue && appLifecycle.isForeground()) {
      await waitForNextTask();
      sliceStartMs = Date.now();
    }
  }

  return {
    yieldIfDue,
    runStep: step => enqueue(() => yieldIfDue().then(step)),
  };
}
