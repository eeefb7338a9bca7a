import { readFileSync } from 'node:fs';

const PACKAGE_DIRECTORY = 'node_modules/@react-native-community/geolocation';
const iosSource = readFileSync(
  `${PACKAGE_DIRECTORY}/ios/RNCGeolocation.mm`,
  'utf8',
);
const androidSource = readFileSync(
  `${PACKAGE_DIRECTORY}/android/src/main/java/com/reactnativecommunity/geolocation/PlayServicesLocationManager.java`,
  'utf8',
);

test('iOS reads enableBackgroundLocationUpdates from the configuration', () => {
  expect(iosSource).toContain('options[@"enableBackgroundLocationUpdates"]');
});

test('iOS enables background updates after the manager exists', () => {
  expect(iosSource.indexOf('[CLLocationManager new]')).toBeLessThan(
    iosSource.indexOf('[self enableBackgroundLocationUpdates]'),
  );
});

test('iOS does not pause updates automatically', () => {
  expect(iosSource).toContain('pausesLocationUpdatesAutomatically = NO');
});

test('Android does not start a watch that was already cleared', () => {
  expect(androidSource).toContain('locationCallback != mLocationCallback');
});
