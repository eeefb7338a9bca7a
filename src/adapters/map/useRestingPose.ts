import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapRendererProps } from '../../services/MapRenderer';
import {
  getViewport,
  resolveCamera,
  type MapPose,
  type ViewSize,
} from './mapPose';

export type SizedMapProps = MapRendererProps & { size: ViewSize };

/**
 * Holds the pose at which the camera rests or will rest, and reports its viewport.
 * Calls `moveCamera` once for each command after the first.
 */
export function useRestingPose(
  { camera, size, onViewportChange }: SizedMapProps,
  moveCamera: (pose: MapPose, durationMs: number) => void,
) {
  const [restingPose, setRestingPose] = useState(() =>
    resolveCamera(camera, size),
  );
  const appliedCamera = useRef(camera);

  const applyCamera = useEffectEvent(() => {
    const pose = resolveCamera(camera, size);
    moveCamera(pose, camera.durationMs);
    setRestingPose(pose);
  });
  useEffect(() => {
    if (camera !== appliedCamera.current) {
      appliedCamera.current = camera;
      applyCamera();
    }
  }, [camera]);

  const reportViewport = useEffectEvent(onViewportChange);
  useEffect(() => {
    reportViewport(getViewport(restingPose, size));
  }, [restingPose, size]);

  return [restingPose, setRestingPose] as const;
}
