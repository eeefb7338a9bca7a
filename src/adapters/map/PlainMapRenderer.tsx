import { Canvas } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { MapRendererProps } from '../../services/MapRenderer';
import { createPlainMapGesture } from './createPlainMapGesture';
import { MapFrame } from './MapFrame';
import { resolveCamera } from './mapPose';
import { PlainMarker } from './PlainMarker';
import { PlainOverlay } from './PlainOverlay';
import { useRestingPose, type SizedMapProps } from './useRestingPose';

/** The paths are rebuilt around a new origin when the camera leaves its cell of this grid. */
const ORIGIN_GRID_TILES = 64;

function snapToOriginGrid(tiles: number): number {
  return Math.round(tiles / ORIGIN_GRID_TILES) * ORIGIN_GRID_TILES;
}

function PlainMap(props: SizedMapProps) {
  const { t } = useTranslation();
  const { camera, markers, overlays, size } = props;
  const pose = useSharedValue(resolveCamera(camera, size));
  const [restingPose, setRestingPose] = useRestingPose(
    props,
    ({ x, y, zoom }, duration) =>
      pose.set(withTiming({ x, y, zoom }, { duration })),
  );
  const originX = snapToOriginGrid(restingPose.x);
  const originY = snapToOriginGrid(restingPose.y);
  const origin = useMemo(
    () => ({ x: originX, y: originY }),
    [originX, originY],
  );

  return (
    <GestureDetector
      gesture={createPlainMapGesture(props, pose, setRestingPose)}
    >
      <View
        role="region"
        aria-label={t('common.tabs.Map')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Canvas style={size}>
          {overlays.map(overlay => (
            <PlainOverlay
              key={overlay.id}
              overlay={overlay}
              origin={origin}
              pose={pose}
              size={size}
            />
          ))}
        </Canvas>
        {markers.map(marker => (
          <PlainMarker
            key={marker.id}
            marker={marker}
            pose={pose}
            size={size}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/**
 * Draws overlays and markers with no base map. A build without a Mapbox token
 * needs it, because constructing a Mapbox view without one crashes Android.
 */
export function PlainMapRenderer(props: MapRendererProps) {
  const { onStatusChange } = props;
  useEffect(() => {
    onStatusChange?.('tokenMissing');
  }, [onStatusChange]);
  return <MapFrame>{size => <PlainMap {...props} size={size} />}</MapFrame>;
}
