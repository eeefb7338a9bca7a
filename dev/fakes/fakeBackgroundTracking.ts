import { createStore } from 'zustand/vanilla';
import type {
  BackgroundTracking,
  TrackingNotification,
} from '../../src/services/location';

interface TrackingState {
  isAllowed: boolean;
  /** Null unless tracking is started. */
  notification: TrackingNotification | null;
}

export function createFakeBackgroundTracking() {
  const store = createStore<TrackingState>(() => ({
    isAllowed: true,
    notification: null,
  }));
  const backgroundTracking: BackgroundTracking = {
    async start(notification) {
      const { isAllowed } = store.getState();
      store.setState({ notification: isAllowed ? notification : null });
      return isAllowed;
    },
    async update(notification) {
      if (store.getState().notification !== null) {
        store.setState({ notification });
      }
    },
    stop: async () => store.setState({ notification: null }),
  };
  return {
    ...backgroundTracking,
    store,
    /** Applies from the next start. */
    setAllowed: (isAllowed: boolean) => store.setState({ isAllowed }),
  };
}
