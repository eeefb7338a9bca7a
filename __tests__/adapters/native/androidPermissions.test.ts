import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import { createAndroidPermissions } from '../../../src/adapters/native/androidPermissions';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from './support/permissionsStub';

jest.mock('react-native-permissions', () =>
  require('./support/permissionsStub'),
);
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));

function arrangeDevice({
  fine = 'denied',
  coarse = 'denied',
  isSwitchedOn = true,
  keyValueStore = createFakeKeyValueStore(),
} = {}) {
  checkMultiple.mockResolvedValue({ fine, coarse });
  jest.mocked(isLocationEnabled).mockResolvedValue(isSwitchedOn);
  return createAndroidPermissions(keyValueStore);
}

afterEach(() => jest.clearAllMocks());

test.each([
  [{ fine: 'granted', coarse: 'granted' }, 'precise'],
  [{ coarse: 'granted' }, 'approximate'],
  [{}, 'undetermined'],
  [{ fine: 'granted', coarse: 'granted', isSwitchedOn: false }, 'denied'],
])('maps %j to %s', async (device, expectedAccess) => {
  expect(await arrangeDevice(device).checkLocationAccess()).toBe(
    expectedAccess,
  );
});

test('requests fine and coarse location together', async () => {
  await arrangeDevice().requestLocationAccess();

  expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
});

test('remembers a refusal across launches', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await arrangeDevice({ keyValueStore }).requestLocationAccess();

  const access = await arrangeDevice({ keyValueStore }).checkLocationAccess();

  expect(access).toBe('denied');
});

test('is undetermined again after a one-time grant expires', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const grantedDevice = { keyValueStore, fine: 'granted', coarse: 'granted' };
  await arrangeDevice(grantedDevice).requestLocationAccess();

  const access = await arrangeDevice({ keyValueStore }).checkLocationAccess();

  expect(access).toBe('undetermined');
});

test('a check during the prompt sees its answer', async () => {
  const permissions = arrangeDevice();

  permissions.requestLocationAccess();

  expect(await permissions.checkLocationAccess()).toBe('denied');
});

test('opens the settings of the app when access is refused', async () => {
  await arrangeDevice({ isSwitchedOn: false }).openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('opens the location settings when only the switch is off', async () => {
  const permissions = arrangeDevice({ fine: 'granted', isSwitchedOn: false });

  await permissions.openSystemSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
