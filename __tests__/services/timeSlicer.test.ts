import { createFakeAppLifecycle } from '../../dev/fakes/fakeAppLifecycle';
import { createTimeSlicer } from '../../src/services/timeSlicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp() {
  const appLifecycle = createFakeAppLifecycle();
  return { appLifecycle, ...createTimeSlicer(appLifecycle) };
}

function exhaustSlice(): void {
  jest.setSystemTime(Date.now() + 100);
}

test('continues without a timer within a slice', async () => {
  await expect(setUp().runStep(() => 'done')).resolves.toBe('done');
});

test('lets timers run between two long steps of different callers', async () => {
  const { runStep } = setUp();
  const events: string[] = [];
  runStep(() => {
    setTimeout(() => events.push('timer'), 0);
    exhaustSlice();
  });
  runStep(() => events.push('second step'));

  await jest.runAllTimersAsync();

  expect(events).toEqual(['timer', 'second step']);
});

test('needs no timer in the background', async () => {
  const { appLifecycle, yieldIfDue } = setUp();
  appLifecycle.setForeground(false);
  exhaustSlice();

  await expect(yieldIfDue()).resolves.toBeUndefined();
});

test('resumes when the app leaves the foreground before the timer fires', async () => {
  const { appLifecycle, yieldIfDue } = setUp();
  exhaustSlice();
  const resumption = yieldIfDue();

  appLifecycle.setForeground(false);

  await expect(resumption).resolves.toBeUndefined();
});
