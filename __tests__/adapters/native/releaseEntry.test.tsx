import './support/mapboxStub';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { keyValueStore } from '../../../src/adapters/native/keyValueStore';
import {
  check,
  checkLocationAccuracy,
  request,
} from './support/permissionsStub';

// An empty .env, whatever the developer's own file holds.
jest.mock('../../../src/adapters/readBuildConfig', () => ({
  readBuildConfig: () => ({ overpass: {}, photon: {}, openMeteo: {} }),
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileSystemStub'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModulesStub'),
);
jest.mock('react-native-permissions', () =>
  require('./support/permissionsStub'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FIND_OPTIONS = { timeout: 20_000 };
const MIDSUMMER_NOON_MS = Date.UTC(2026, 5, 21, 12);
const POSITION = {
  coords: { latitude: 52, longitude: 0, accuracy: 5, speed: 0 },
  timestamp: MIDSUMMER_NOON_MS,
} as GeolocationResponse;

// Shadows load only in daylight. Fake timers would stall the SQLite driver's queue.
jest.spyOn(Date, 'now').mockReturnValue(MIDSUMMER_NOON_MS);
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [[registeredName, getRoot]] = registerComponent.mock.calls;

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }, FIND_OPTIONS));
}

/** Goes through first launch, grants location, and lays out the map on the first fix. */
async function startOnMap(): Promise<void> {
  const Root = getRoot();
  render(<Root />);
  await pressButton('Skip');
  await pressButton('Use my location');
  await screen.findByRole('tab', { name: 'Map' }, FIND_OPTIONS);
  const [emitPosition] = jest.mocked(Geolocation.watchPosition).mock.lastCall!;
  await act(async () => emitPosition(POSITION));
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

function findText(text: string) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

beforeEach(async () => {
  await keyValueStore.clear();
  check.mockResolvedValue('denied');
  request.mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue('full');
});

test('registers the component that the native projects render', () => {
  expect(registeredName).toBe(appName);
});

test('shows a notice and leaves Mapbox untouched without a token', async () => {
  await startOnMap();

  await findText('No street map, but routes still work');

  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('says that shadows are not set up, without any request', async () => {
  await startOnMap();

  await findText('Shadows aren’t set up in this version');

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('says that search is unavailable', async () => {
  await startOnMap();

  await pressButton('Where to?');
  fireEvent.changeText(screen.getByPlaceholderText('Where to?'), 'Town Hall');

  expect(await findText('Search isn’t available')).toBeOnTheScreen();
});

test('says that the store is unavailable', async () => {
  await startOnMap();

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/Sunny Route Premium/);

  expect(await findText('The store is unavailable')).toBeOnTheScreen();
});
