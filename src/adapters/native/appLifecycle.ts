import { AppState } from 'react-native';
import type { AppLifecycle } from '../../services/device';

/** iOS reports 'inactive' under a system dialog, where the app is still visible. */
function isForegroundState(state: string | null | undefined): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasForeground = appLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
