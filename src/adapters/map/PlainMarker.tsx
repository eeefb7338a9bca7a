import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { MapMarker } from '../../services/MapRenderer';
import {
  projectToView,
  toTilePoint,
  type MapPose,
  type ViewSize,
} from './mapPose';

/** Side of the box that a marker is aligned in, which spares measuring its view. */
const BOX_SIZE = 200;

interface Props {
  marker: MapMarker;
  pose: SharedValue<MapPose>;
  size: ViewSize;
}

export function PlainMarker({ marker, pose, size }: Props) {
  const tilePoint = toTilePoint(marker.position);
  const translation = useAnimatedStyle(() => {
    const { x, y } = projectToView(tilePoint, pose.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.box, styles[marker.anchor], translation]}>
      {marker.view}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_SIZE / 2,
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  center: { top: -BOX_SIZE / 2, justifyContent: 'center' },
  bottom: { top: -BOX_SIZE, justifyContent: 'flex-end' },
});
