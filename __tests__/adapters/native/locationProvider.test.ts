import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { LocationMode } from '../../../src/services/location';

// The library's JavaScript runs for real, and reads its native module on import.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { locationProvider } = jest.requireActual<
  typeof import('../../../src/adapters/native/locationProvider')
>('../../../src/adapters/native/locationProvider');

const onFix = jest.fn();
let stopWatch = () => {};

function startWatch(mode: LocationMode): void {
  stopWatch = locationProvider.watchLocation(mode, onFix);
}

function emitPosition(accuracy: number): void {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 60.17, longitude: 24.94, accuracy, speed: 1.3 },
    timestamp: 1_000.4,
  });
}

afterEach(() => {
  stopWatch();
  jest.clearAllMocks();
});

test('converts a position to a fix', () => {
  startWatch('walk');

  emitPosition(8);

  expect(onFix.mock.calls).toEqual([
    [{ t: 1_000, lat: 60.17, lon: 24.94, accuracyM: 8, speedMps: 1.3 }],
  ]);
});

test('drops a position with a negative accuracy', () => {
  startWatch('walk');

  emitPosition(-1);

  expect(onFix).not.toHaveBeenCalled();
});

test('continues after a location error', () => {
  startWatch('walk');

  DeviceEventEmitter.emit('geolocationError', { code: 2 });
  emitPosition(8);

  expect(onFix).toHaveBeenCalledTimes(1);
});

test('applies the walk options after a map watch has stopped', () => {
  startWatch('map');
  stopWatch();

  startWatch('walk');

  expect(nativeModule.startObserving).toHaveBeenLastCalledWith(
    expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
  );
});

test.each([
  ['walk', true],
  ['map', false],
] as const)('a %s watch sets background updates to %s', (mode, expected) => {
  startWatch(mode);

  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ enableBackgroundLocationUpdates: expected }),
  );
});

test('leaves permission prompts to the Permissions adapter', () => {
  startWatch('map');

  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test('stops the receiver with the watch', () => {
  startWatch('map');

  stopWatch();

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});
