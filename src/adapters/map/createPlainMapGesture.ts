import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  anchorPose,
  clampZoom,
  getPointsPerTile,
  HIT_BOX_POINTS,
  toPosition,
  unprojectFromView,
  type MapPose,
  type Point,
} from './mapPose';
import { findFeatureId } from './overlayGeometry';
import type { SizedMapProps } from './useRestingPose';

/** Returns the pan, pinch, tap and long-press gestures, which move `pose` on the UI thread. */
export function createPlainMapGesture(
  { overlays, size, onLongPress, onUserMove }: SizedMapProps,
  pose: SharedValue<MapPose>,
  onRest: (pose: MapPose) => void,
) {
  function reportUserMove(): void {
    onUserMove?.();
  }

  function pressTopFeature(viewPoint: Point): void {
    const tilePoint = unprojectFromView(viewPoint, pose.get(), size);
    const radiusTiles = HIT_BOX_POINTS / 2 / getPointsPerTile(pose.get().zoom);
    for (const { shape, onPressFeature } of [...overlays].reverse()) {
      const featureId =
        onPressFeature && findFeatureId(shape, tilePoint, radiusTiles);
      if (featureId) {
        onPressFeature(featureId);
        return;
      }
    }
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => scheduleOnRN(reportUserMove))
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = pose.get();
      const scale = getPointsPerTile(zoom);
      pose.set({ x: x - changeX / scale, y: y - changeY / scale, zoom });
    })
    .onEnd(() => scheduleOnRN(onRest, pose.get()));
  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(reportUserMove))
    .onChange(({ focalX, focalY, scaleChange }) => {
      const focus = { x: focalX, y: focalY };
      const { x, y } = unprojectFromView(focus, pose.get(), size);
      const zoom = clampZoom(pose.get().zoom + Math.log2(scaleChange));
      pose.set(anchorPose({ x, y, zoom }, focus, size));
    })
    .onEnd(() => scheduleOnRN(onRest, pose.get()));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(event =>
      onLongPress?.(toPosition(unprojectFromView(event, pose.get(), size))),
    );
  const tap = Gesture.Tap().runOnJS(true).onStart(pressTopFeature);

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
}
