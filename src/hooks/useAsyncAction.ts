import { useCallback, useRef, useState } from 'react';

/**
 * Tracks the latest run of `action`, whose outcome is 'failed' when it rejects.
 * `run` does nothing while an earlier run is pending, so a double tap acts once.
 */
export function useAsyncAction<Parameters extends unknown[], Outcome>(
  action: (...parameters: Parameters) => Promise<Outcome>,
) {
  const isLocked = useRef(false);
  const [isPending, setPending] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | 'failed' | null>(null);

  async function run(...parameters: Parameters): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setPending(true);
    setOutcome(null);
    setOutcome(await action(...parameters).catch(() => 'failed' as const));
    setPending(false);
    isLocked.current = false;
  }

  const clearOutcome = useCallback(() => setOutcome(null), []);
  return { run, isPending, outcome, clearOutcome };
}
