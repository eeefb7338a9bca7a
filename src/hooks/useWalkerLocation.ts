import { useMemo } from 'react';
import { isLocationGranted } from '../controllers/core/locationController';
import type { LatLon } from '../lib/geo/coordinates';
import { useControllers } from './useControllers';
import { useStateWhileFocused } from './useStateWhileFocused';

/** `position` keeps its identity between fixes with the same coordinates. */
export function useWalkerLocation() {
  const { location } = useControllers();
  const { access, fix } = useStateWhileFocused(location.store);
  const { lat, lon } = fix ?? {};
  const position = useMemo<LatLon | null>(
    () => (lat === undefined || lon === undefined ? null : [lat, lon]),
    [lat, lon],
  );
  return { access, isGranted: isLocationGranted(access), fix, position };
}
