import { SECOND_MS } from '../lib/time/durations';
import { ServiceError } from './ServiceError';

export const SERVICE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Runs `call` with a signal that aborts after SERVICE_TIMEOUT_MS, or when
 * `parentSignal` aborts. Rejects at that moment even if `call` ignores the signal.
 */
export async function callWithTimeout<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  if (parentSignal?.aborted) {
    throw new ServiceError('cancelled', 'parentSignal was already aborted');
  }
  const controller = new AbortController();
  let abortCall: (error: ServiceError) => void;
  const abortion = new Promise<never>((_resolve, reject) => {
    abortCall = error => {
      reject(error);
      controller.abort();
    };
  });
  const handleParentAbort = () =>
    abortCall(new ServiceError('cancelled', 'parentSignal was aborted'));
  const timer = setTimeout(
    () =>
      abortCall(
        new ServiceError('timeout', `No response in ${SERVICE_TIMEOUT_MS} ms`),
      ),
    SERVICE_TIMEOUT_MS,
  );
  parentSignal?.addEventListener('abort', handleParentAbort);
  try {
    return await Promise.race([abortion, call(controller.signal)]);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', handleParentAbort);
  }
}
