import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../services/device';

/** Uses the default store: unlike a named one, it is excluded from iOS backups. */
export const keyValueStore: KeyValueStore = AsyncStorage;
