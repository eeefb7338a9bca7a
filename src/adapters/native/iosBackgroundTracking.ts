import type { AppLifecycle } from '../../services/device';
import type { BackgroundTracking } from '../../services/location';

/**
 * iOS has no service to run: a 'walk' watch that starts in the foreground
 * continues in the background, and the system shows its own indicator.
 */
export function createIosBackgroundTracking(
  appLifecycle: AppLifecycle,
): BackgroundTracking {
  return {
    start: async () => appLifecycle.isForeground(),
    update: async () => {},
    stop: async () => {},
  };
}
