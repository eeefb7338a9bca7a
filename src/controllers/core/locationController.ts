import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../lib/walk/locationFix';
import type { AppLifecycle, Unsubscribe } from '../../services/device';
import type {
  LocationAccess,
  LocationMode,
  LocationProvider,
  Permissions,
} from '../../services/location';
import type { Lifetime } from '../lifetime';

export interface LocationState {
  access: LocationAccess;
  /** The latest raw fix. Null before the first one, and without access. */
  fix: LocationFix | null;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  lifetime: Lifetime;
  locationProvider: LocationProvider;
  permissions: Permissions;
}

export function isLocationGranted(access: LocationAccess): boolean {
  return access === 'precise' || access === 'approximate';
}

/** Creates the one owner of the one location watch. */
export async function createLocationController({
  appLifecycle,
  lifetime,
  locationProvider,
  permissions,
}: Dependencies) {
  const store = createStore<LocationState>(() => ({
    access: 'undetermined',
    fix: null,
  }));
  let isWalkTracking = false;
  let watch: { mode: LocationMode; stop: Unsubscribe } | null = null;

  function getRequiredMode(): LocationMode | null {
    const { access } = store.getState();
    if (!isLocationGranted(access)) {
      return null;
    }
    if (isWalkTracking) {
      return 'walk';
    }
    return appLifecycle.isForeground() ? 'map' : null;
  }

  function stopWatch(): void {
    watch?.stop();
    watch = null;
  }

  function synchronizeWatch(): void {
    const mode = getRequiredMode();
    if (mode === watch?.mode) {
      return;
    }
    stopWatch();
    if (mode !== null) {
      const stop = locationProvider.watchLocation(mode, fix =>
        store.setState({ fix }),
      );
      watch = { mode, stop };
    }
  }

  function applyAccess(access: LocationAccess): LocationAccess {
    if (access !== store.getState().access) {
      // A watch keeps the precision that it started with, and never retries a failed start.
      stopWatch();
    }
    store.setState(
      isLocationGranted(access) ? { access } : { access, fix: null },
    );
    synchronizeWatch();
    return access;
  }

  async function refreshAccess(): Promise<void> {
    applyAccess(await permissions.checkLocationAccess());
  }

  await refreshAccess();
  lifetime.addCleanup(stopWatch);
  lifetime.addCleanup(
    appLifecycle.subscribe(isForeground =>
      // Access can change in the system settings while the app is in the background.
      isForeground ? refreshAccess() : synchronizeWatch(),
    ),
  );

  return {
    store,
    requestAccess: async () =>
      applyAccess(await permissions.requestLocationAccess()),
    openSystemSettings: () => permissions.openSystemSettings(),
    /** While `isEnabled`, the watch uses high accuracy and continues in the background. */
    setWalkTracking(isEnabled: boolean): void {
      isWalkTracking = isEnabled;
      synchronizeWatch();
    },
  };
}

export type LocationController = Awaited<
  ReturnType<typeof createLocationController>
>;
