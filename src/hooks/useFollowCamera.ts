import { useState } from 'react';
import { getDistanceM, type LatLon } from '../lib/geo/coordinates';
import type { CameraTarget } from '../services/MapRenderer';

interface Options {
  zoom: number;
  /** The camera stays still until `position` is this far from its centre. */
  minMoveM: number;
}

/** Keeps the camera on `position` from mount or `recenter` until `stopFollowing`. */
export function useFollowCamera(position: LatLon, { zoom, minMoveM }: Options) {
  const currentTarget = {
    type: 'center',
    center: position,
    zoom,
  } satisfies CameraTarget;
  const [cameraTarget, setCameraTarget] = useState(currentTarget);
  const [isFollowing, setIsFollowing] = useState(true);

  const hasMoved = getDistanceM(cameraTarget.center, position) > minMoveM;
  if (isFollowing && (hasMoved || zoom !== cameraTarget.zoom)) {
    setCameraTarget(currentTarget);
  }

  return {
    cameraTarget,
    isFollowing,
    stopFollowing: () => setIsFollowing(false),
    recenter(): void {
      setIsFollowing(true);
      setCameraTarget(currentTarget);
    },
  };
}
