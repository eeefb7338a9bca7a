import { useState } from 'react';
import { useControllers } from '../../hooks/useControllers';
import { getDistanceM, type LatLon } from '../../lib/geo/coordinates';

/**
 * Returns a function that measures from the start of the next route, or gives
 * undefined without one. The start is read once, so GPS jitter changes no row.
 */
export function useDistanceFromStart() {
  const { routePlanner } = useControllers();
  const [origin] = useState(routePlanner.getOrigin);
  return (position: LatLon) =>
    origin === null ? undefined : getDistanceM(origin, position);
}
