import {
  Camera,
  MapView,
  MarkerView,
  SymbolLayer,
  type MapState,
} from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { toLonLat } from '../../../lib/geo/coordinates';
import { useTheme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  toPosition,
  toTilePoint,
  type MapPose,
} from '../../map/mapPose';
import { useRestingPose, type SizedMapProps } from '../../map/useRestingPose';
import { MapboxOverlay } from './MapboxOverlay';
import { useBaseMap, type BaseMapDependencies } from './useBaseMap';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
/** The lowest label layer of both styles. */
const FIRST_LABEL_LAYER_ID = 'road-label-simple';
const UNCHANGED_LAYER_STYLE = {};
const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
/** Clears the Mapbox logo, which the attribution button follows. */
const ATTRIBUTION_LEFT = 96;
/** `onMapIdle` also waits for tiles, so a pause in camera events marks the rest instead. */
const CAMERA_REST_DELAY_MS = 150;

/** Mapbox adds no source or layer until some style has loaded. This one needs no network. */
function createInlineStyle(backgroundColor: string): string {
  const paint = { 'background-color': backgroundColor };
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint }],
  });
}

function toCameraStop(pose: MapPose) {
  return { centerCoordinate: toLonLat(toPosition(pose)), zoomLevel: pose.zoom };
}

export function MapboxMap(props: SizedMapProps & BaseMapDependencies) {
  const { colorScheme, overlays, markers, attributionInset } = props;
  const { onLongPress, onStatusChange, onUserMove } = props;
  const { colors } = useTheme();
  const { status, handleStyleLoaded, handleLoadingError } = useBaseMap(props);
  const camera = useRef<Camera>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [restingPose, setRestingPose] = useRestingPose(
    props,
    (pose, durationMs) =>
      camera.current?.setCamera({
        ...toCameraStop(pose),
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
      }),
  );

  useEffect(() => () => clearTimeout(restTimer.current), []);
  useEffect(() => {
    if (status !== 'loading') {
      onStatusChange?.(status);
    }
  }, [status, onStatusChange]);

  function handleCameraChanged({ properties, gestures }: MapState): void {
    if (gestures.isGestureActive) {
      onUserMove?.();
    }
    const [lon, lat] = properties.center;
    const pose = { ...toTilePoint([lat, lon]), zoom: properties.zoom };
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(
      () => setRestingPose(pose),
      CAMERA_REST_DELAY_MS,
    );
  }

  const hasBaseMap = status === 'loading' || status === 'ready';
  const styleProps = hasBaseMap
    ? { styleURL: STYLE_URLS[colorScheme] }
    : { styleJSON: createInlineStyle(colors.surfaceMuted) };
  const ornamentBottom = attributionInset + spacing.xs;

  return (
    <MapView
      // A view whose style failed to load does not recover, so it is replaced.
      key={hasBaseMap ? colorScheme : 'inline'}
      {...styleProps}
      style={StyleSheet.absoluteFill}
      // Android's default SurfaceView does not fade with its screen.
      surfaceView={false}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{ bottom: ornamentBottom, left: ATTRIBUTION_LEFT }}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onMapLoadingError={handleLoadingError}
      onCameraChanged={handleCameraChanged}
      onLongPress={({ geometry: { coordinates } }) =>
        onLongPress?.([coordinates[1], coordinates[0]])
      }
    >
      <Camera
        ref={camera}
        defaultSettings={toCameraStop(restingPose)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {hasBaseMap && (
        // The overlays wait for this layer. If the style lacks it, the library adds an empty one.
        <SymbolLayer
          id={FIRST_LABEL_LAYER_ID}
          existing
          style={UNCHANGED_LAYER_STYLE}
        />
      )}
      {overlays.map(overlay => (
        <MapboxOverlay
          key={overlay.id}
          overlay={overlay}
          belowLayerId={hasBaseMap ? FIRST_LABEL_LAYER_ID : undefined}
        />
      ))}
      {markers.map(({ id, position, anchor, view }) => (
        <MarkerView
          key={id}
          coordinate={toLonLat(position)}
          anchor={MARKER_ANCHORS[anchor]}
          allowOverlap
          pointerEvents="none"
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
