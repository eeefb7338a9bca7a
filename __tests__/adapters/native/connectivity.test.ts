import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createConnectivity } from '../../../src/adapters/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected: boolean | null): void {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  // iOS always reports isInternetReachable as false while the probe is off.
  listener({ isConnected, isInternetReachable: false } as NetInfoState);
}

afterEach(() => jest.clearAllMocks());

test('turns off the reachability probe', () => {
  createConnectivity(createFakeAppLifecycle());

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const connectivity = createConnectivity(createFakeAppLifecycle());

  emitState(isConnected);

  expect(connectivity.isOnline()).toBe(expected);
});

test('notifies only of changes', () => {
  const listener = jest.fn();
  createConnectivity(createFakeAppLifecycle()).subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reads the network again on return to the foreground', () => {
  const appLifecycle = createFakeAppLifecycle();
  createConnectivity(appLifecycle);

  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
