import type { KeyValueStore } from '../../src/services/device';

export function createFakeKeyValueStore(
  initialEntries: [string, string][] = [],
) {
  const entries = new Map(initialEntries);
  const keyValueStore: KeyValueStore = {
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    clear: async () => entries.clear(),
  };
  return { ...keyValueStore, entries };
}
