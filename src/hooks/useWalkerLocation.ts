import { useMemo } from 'react';
import {
  isLocationGranted,
  type LocationState,
} from '../controllers/core/locationController';
import type { LatLon } from '../lib/geo/coordinates';
import { isAccurateFix } from '../lib/walk/locationFix';
import { useControllers } from './useControllers';
import { useStateWhileFocused } from './useStateWhileFocused';

function selectLocation({ access, fix }: LocationState) {
  const isAccurate = access === 'precise' && fix !== null && isAccurateFix(fix);
  return { access, isAccurate, lat: fix?.lat, lon: fix?.lon };
}

/** A fix with the same coordinates renders nothing, and `position` keeps its identity. */
export function useWalkerLocation() {
  const { location } = useControllers();
  const { access, isAccurate, lat, lon } = useStateWhileFocused(
    location.store,
    selectLocation,
  );
  const position = useMemo<LatLon | null>(
    () => (lat === undefined || lon === undefined ? null : [lat, lon]),
    [lat, lon],
  );
  return { access, isGranted: isLocationGranted(access), isAccurate, position };
}
