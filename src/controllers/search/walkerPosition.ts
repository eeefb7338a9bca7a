import type { LatLon } from '../../lib/geo/coordinates';
import { getFixPosition } from '../../lib/walk/locationFix';
import type { LocationController } from '../core/locationController';
import type { SettingsController } from '../core/settingsController';

export interface PositionSources {
  location: Pick<LocationController, 'store'>;
  settings: Pick<SettingsController, 'store'>;
}

/** Returns the latest fix, else the chosen city, else null. */
export function getWalkerPosition({
  location,
  settings,
}: PositionSources): LatLon | null {
  const { fix } = location.store.getState();
  const { city } = settings.store.getState();
  return fix ? getFixPosition(fix) : city?.position ?? null;
}
