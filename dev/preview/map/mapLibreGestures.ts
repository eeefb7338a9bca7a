import type { Map as MapLibreMap, Point } from 'maplibre-gl';
import type { LatLon } from '../../../src/lib/geo/coordinates';
import type { MapOverlay } from '../../../src/services/MapRenderer';
import { MIN_TOUCH_SIZE } from '../../../src/styles/tokens';

const LONG_PRESS_DELAY_MS = 500;

/** MapLibre has no long-press event. This one works with a mouse and with one finger. */
export function addLongPressListener(
  map: MapLibreMap,
  listener: (position: LatLon) => void,
): void {
  const canvas = map.getCanvas();
  let timer: number | undefined;
  const cancelPress = () => window.clearTimeout(timer);

  canvas.addEventListener('pointerdown', event => {
    cancelPress();
    if (event.isPrimary && event.button === 0) {
      const { lat, lng } = map.unproject([event.offsetX, event.offsetY]);
      timer = window.setTimeout(
        () => listener([lat, lng]),
        LONG_PRESS_DELAY_MS,
      );
    }
  });
  for (const eventName of ['pointerup', 'pointercancel', 'pointerleave']) {
    canvas.addEventListener(eventName, cancelPress);
  }
  canvas.addEventListener('contextmenu', event => event.preventDefault());
  map.on('dragstart', cancelPress);
  map.on('remove', cancelPress);
}

/** Reports the top feature near `point` to each overlay that takes presses. */
export function pressOverlays(
  map: MapLibreMap,
  overlays: readonly MapOverlay[],
  { x, y }: Point,
): void {
  const radius = MIN_TOUCH_SIZE / 2;
  for (const { layers, onPressFeature } of overlays) {
    // A new map takes taps before its layers are added.
    if (onPressFeature && layers.every(layer => map.getLayer(layer.id))) {
      const [feature] = map.queryRenderedFeatures(
        [
          [x - radius, y - radius],
          [x + radius, y + radius],
        ],
        { layers: layers.map(layer => layer.id) },
      );
      if (feature) {
        onPressFeature(feature.properties.id);
      }
    }
  }
}
