import type { Map as MapLibreMap } from 'maplibre-gl';
import { toLonLat } from '../../../src/lib/geo/coordinates';
import type {
  CameraCommand,
  MapViewport,
} from '../../../src/services/MapRenderer';

export function moveCamera(
  map: MapLibreMap,
  { target, padding, durationMs }: CameraCommand,
): void {
  if (target.type === 'bounds') {
    const { west, south, east, north } = target.bounds;
    map.fitBounds([west, south, east, north], {
      padding,
      duration: durationMs,
      linear: true,
    });
    return;
  }
  // An offset, unlike easeTo's padding, does not persist into the next fitBounds.
  map.easeTo({
    center: toLonLat(target.center),
    zoom: target.zoom,
    offset: [
      (padding.left - padding.right) / 2,
      (padding.top - padding.bottom) / 2,
    ],
    duration: durationMs,
  });
}

export function readViewport(map: MapLibreMap): MapViewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return { bounds: { south, west, north, east }, zoom: map.getZoom() };
}
