import { iosPermissions } from '../../../src/adapters/native/iosPermissions';
import {
  check,
  checkLocationAccuracy,
  request,
} from './support/permissionsStub';

jest.mock('react-native-permissions', () =>
  require('./support/permissionsStub'),
);

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the status %s to %s', async (status, expectedAccess) => {
  check.mockResolvedValue(status);
  checkLocationAccuracy.mockRejectedValue(new Error('No grant'));

  expect(await iosPermissions.checkLocationAccess()).toBe(expectedAccess);
});

test.each([
  ['full', 'precise'],
  ['reduced', 'approximate'],
])('maps a grant with %s accuracy to %s', async (accuracy, expectedAccess) => {
  request.mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue(accuracy);

  expect(await iosPermissions.requestLocationAccess()).toBe(expectedAccess);
});
