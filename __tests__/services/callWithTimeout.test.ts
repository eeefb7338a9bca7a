import {
  callWithTimeout,
  SERVICE_TIMEOUT_MS,
} from '../../src/services/callWithTimeout';

const createPendingCall = () =>
  jest.fn((_signal: AbortSignal) => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves with the result of the call', async () => {
  expect(await callWithTimeout(async () => 'result')).toBe('result');
});

test('rejects with a timeout when the call ignores its signal', async () => {
  const result = callWithTimeout(createPendingCall());

  jest.advanceTimersByTime(SERVICE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ kind: 'timeout' });
});

test('aborts the call when the parent signal aborts', async () => {
  const call = createPendingCall();
  const parent = new AbortController();
  const result = callWithTimeout(call, parent.signal);

  parent.abort();

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
  expect(call.mock.calls[0][0].aborted).toBe(true);
});
