import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createAndroidBackgroundTracking } from '../../../src/adapters/native/androidBackgroundTracking';
import { createIosBackgroundTracking } from '../../../src/adapters/native/iosBackgroundTracking';
import { createNotifier } from '../../../src/adapters/native/notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = { channelName: 'Walks', title: 'Turn left', body: '3' };
const display = jest.mocked(notifee.displayNotification);

afterEach(() => jest.clearAllMocks());

describe('Android', () => {
  function arrangeTracking() {
    const appLifecycle = createFakeAppLifecycle();
    const permissions = createFakePermissions();
    permissions.setAccess('precise');
    const notifier = createNotifier();
    const tracking = createAndroidBackgroundTracking({
      appLifecycle,
      notifier,
      permissions,
    });
    const [runner] = jest.mocked(notifee.registerForegroundService).mock
      .calls[0];
    const runServiceTask = () => runner({});
    return { appLifecycle, notifier, permissions, runServiceTask, tracking };
  }

  test('starts a foreground service of the location type', async () => {
    await arrangeTracking().tracking.start(NOTIFICATION);

    expect(display.mock.calls[0][0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    });
  });

  test('does not start without location access', async () => {
    const { permissions, tracking } = arrangeTracking();
    permissions.setAccess('denied');

    expect(await tracking.start(NOTIFICATION)).toBe(false);
    expect(display).not.toHaveBeenCalled();
  });

  test('does not start from the background', async () => {
    const { appLifecycle, tracking } = arrangeTracking();
    appLifecycle.setForeground(false);

    expect(await tracking.start(NOTIFICATION)).toBe(false);
    expect(display).not.toHaveBeenCalled();
  });

  test('starts although notifications are refused', async () => {
    const { notifier, tracking } = arrangeTracking();
    jest.spyOn(notifier, 'hasPermission').mockResolvedValue(false);
    jest.spyOn(notifier, 'requestPermission').mockResolvedValue(false);

    expect(await tracking.start(NOTIFICATION)).toBe(true);
  });

  test('resolves to false when the system rejects the service', async () => {
    display.mockRejectedValueOnce(new Error('Simulated rejection'));

    expect(await arrangeTracking().tracking.start(NOTIFICATION)).toBe(false);
  });

  test('updates the notification of the running service', async () => {
    const { tracking } = arrangeTracking();
    await tracking.start(NOTIFICATION);

    await tracking.update({ ...NOTIFICATION, title: 'Turn right' });

    const [[first], [second]] = display.mock.calls;
    expect(second).toMatchObject({ id: first.id, title: 'Turn right' });
  });

  test('ignores an update that follows a pending stop', async () => {
    const { tracking } = arrangeTracking();
    await tracking.start(NOTIFICATION);

    await Promise.all([tracking.stop(), tracking.update(NOTIFICATION)]);

    expect(display).toHaveBeenCalledTimes(1);
  });

  test('keeps the service task pending while started', async () => {
    const { runServiceTask, tracking } = arrangeTracking();
    const onTaskEnd = jest.fn();
    await tracking.start(NOTIFICATION);

    runServiceTask().then(onTaskEnd);
    await tracking.update(NOTIFICATION);

    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  test('ends both the service and its task on stop', async () => {
    const { runServiceTask, tracking } = arrangeTracking();
    await tracking.start(NOTIFICATION);
    const task = runServiceTask();

    await tracking.stop();

    await expect(task).resolves.toBeUndefined();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('ends a service task that begins after stop', async () => {
    const { runServiceTask, tracking } = arrangeTracking();
    await tracking.start(NOTIFICATION);
    await tracking.stop();

    await expect(runServiceTask()).resolves.toBeUndefined();
  });
});

describe('iOS', () => {
  test.each([true, false])(
    'start resolves to isForeground (%s)',
    async isForeground => {
      const appLifecycle = createFakeAppLifecycle();
      appLifecycle.setForeground(isForeground);
      const tracking = createIosBackgroundTracking(appLifecycle);

      expect(await tracking.start(NOTIFICATION)).toBe(isForeground);
    },
  );
});
