import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { getBoundingBox, offsetPosition } from '../../src/lib/geo/coordinates';
import type {
  CameraTarget,
  MapRendererProps,
  MapViewport,
} from '../../src/services/MapRenderer';

const VIEWPORT_RADIUS_M = 300;
const FITTED_ZOOM = 15;

function getViewport(target: CameraTarget): MapViewport {
  if (target.type === 'bounds') {
    return { bounds: target.bounds, zoom: FITTED_ZOOM };
  }
  const corners = [45, 225].map(bearingDeg =>
    offsetPosition(target.center, VIEWPORT_RADIUS_M, bearingDeg),
  );
  return { bounds: getBoundingBox(corners), zoom: target.zoom };
}

/** Draws only the markers. Tests find it by type, read its props and fire its events. */
export function FakeMapRenderer({
  camera,
  markers,
  onViewportChange,
}: MapRendererProps) {
  const reportViewport = useEffectEvent(onViewportChange);
  useEffect(() => reportViewport(getViewport(camera.target)), [camera]);
  return markers.map(({ id, view }) => <View key={id}>{view}</View>);
}
