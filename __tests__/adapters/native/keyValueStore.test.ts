import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStore } from '../../../src/adapters/native/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('writes to the default store, which iOS excludes from backup', async () => {
  await keyValueStore.setItem('units', 'metric');

  expect(await AsyncStorage.getItem('units')).toBe('metric');
});

test('returns null for a cleared key', async () => {
  await keyValueStore.setItem('units', 'metric');

  await keyValueStore.clear();

  expect(await keyValueStore.getItem('units')).toBeNull();
});
