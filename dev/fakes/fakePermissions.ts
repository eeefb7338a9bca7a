import { createStore } from 'zustand/vanilla';
import type { LocationAccess, Permissions } from '../../src/services/location';

interface PermissionState {
  access: LocationAccess;
  /** The answer to the system prompt while `access` is undetermined. */
  promptAnswer: LocationAccess;
  settingsOpenCount: number;
}

export function createFakePermissions() {
  const store = createStore<PermissionState>(() => ({
    access: 'undetermined',
    promptAnswer: 'precise',
    settingsOpenCount: 0,
  }));
  const permissions: Permissions = {
    checkLocationAccess: async () => store.getState().access,
    async requestLocationAccess() {
      const { access, promptAnswer } = store.getState();
      if (access === 'undetermined') {
        store.setState({ access: promptAnswer });
      }
      return store.getState().access;
    },
    openSystemSettings: async () =>
      store.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      })),
  };
  return {
    ...permissions,
    store,
    setAccess: (access: LocationAccess) => store.setState({ access }),
    setPromptAnswer: (promptAnswer: LocationAccess) =>
      store.setState({ promptAnswer }),
  };
}

export type FakePermissions = ReturnType<typeof createFakePermissions>;
