import { useMemo } from 'react';
import {
  getBoundingBox,
  getBoxCenter,
  offsetPosition,
  type LatLon,
} from '../../lib/geo/coordinates';
import type { CameraTarget } from '../../services/MapRenderer';

/** Half the diagonal of the smallest area that the camera frames. */
const MIN_RADIUS_M = 150;
const SINGLE_POSITION_ZOOM = 14.8;

/**
 * Frames `positions`, which must not be empty. The target keeps its identity while
 * their extent does, so reordering or scoring the same routes never moves the camera.
 */
export function useRouteCameraTarget(positions: LatLon[]): CameraTarget {
  const { south, west, north, east } = getBoundingBox(positions);
  return useMemo(() => {
    const center = getBoxCenter({ south, west, north, east });
    if (south === north && west === east) {
      return { type: 'center', center, zoom: SINGLE_POSITION_ZOOM };
    }
    const bounds = getBoundingBox([
      [south, west],
      [north, east],
      offsetPosition(center, MIN_RADIUS_M, 45),
      offsetPosition(center, MIN_RADIUS_M, 225),
    ]);
    return { type: 'bounds', bounds };
  }, [south, west, north, east]);
}
