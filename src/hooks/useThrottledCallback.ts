import { useCallback, useEffect, useRef } from 'react';

/** Calls `callback` at most once per `intervalMs`, at the end of it, with the latest value. */
export function useThrottledCallback<Value>(
  callback: (value: Value) => void,
  intervalMs: number,
) {
  const pending = useRef<{
    value: Value;
    timer: ReturnType<typeof setTimeout>;
  } | null>(null);

  const cancelCall = useCallback(() => {
    clearTimeout(pending.current?.timer);
    pending.current = null;
  }, []);
  useEffect(() => cancelCall, [cancelCall]);

  function scheduleCall(value: Value): void {
    if (pending.current) {
      pending.current.value = value;
      return;
    }
    const call = {
      value,
      timer: setTimeout(() => {
        pending.current = null;
        callback(call.value);
      }, intervalMs),
    };
    pending.current = call;
  }

  return { scheduleCall, cancelCall };
}
