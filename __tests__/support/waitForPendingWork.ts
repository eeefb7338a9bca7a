import { setImmediate } from 'node:timers/promises';

/** Resolves once the work that waits only on promises, as the fakes' work does, has finished. */
export function waitForPendingWork(): Promise<void> {
  return setImmediate();
}
