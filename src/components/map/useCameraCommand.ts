import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type {
  CameraCommand,
  CameraTarget,
  MapPadding,
} from '../../services/MapRenderer';

const CAMERA_DURATION_MS = 600;

/**
 * Returns a new command for each new `target` object, and for new `padding` values
 * unless the user has moved the camera away from the current target.
 */
export function useCameraCommand(target: CameraTarget, padding: MapPadding) {
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const [released, setReleased] = useState<CameraCommand | null>(null);
  const { top, right, bottom, left } =
    released?.target === target ? released.padding : padding;
  const camera = useMemo<CameraCommand>(
    () => ({ target, padding: { top, right, bottom, left }, durationMs }),
    [target, top, right, bottom, left, durationMs],
  );
  return { camera, releaseCamera: () => setReleased(camera) };
}
