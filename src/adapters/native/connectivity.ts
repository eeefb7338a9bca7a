import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, Connectivity } from '../../services/device';

export function createConnectivity(appLifecycle: AppLifecycle): Connectivity {
  const store = createStore<boolean>(() => true);

  // By default NetInfo polls a Google host. `configure` discards earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  // iOS sends no network events to a suspended app.
  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });

  return {
    isOnline: store.getState,
    subscribe: listener => store.subscribe(isOnline => listener(isOnline)),
  };
}
