import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapRendererProps } from '../../../src/services/MapRenderer';
import { moveCamera, readViewport } from './mapLibreCamera';
import { addLongPressListener, pressOverlays } from './mapLibreGestures';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // Unlit, so that the flat extrusion of the shadows keeps its exact colour.
    style: { version: 8, sources: {}, layers: [], light: { intensity: 0 } },
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    maxZoom: 19,
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  container.setAttribute('aria-busy', 'true');
  map.on('dataloading', () => container.setAttribute('aria-busy', 'true'));
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));

  // A hidden tab has no size. Its map keeps the last one, as on a phone.
  const observer = new ResizeObserver(([{ contentRect }]) => {
    if (contentRect.height > 0) {
      map.resize();
    }
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
  return map;
}

/** Creates a map in `containerRef` and connects its camera and events. `map` is null until it has a style. */
export function useMapLibreMap(props: MapRendererProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const newMap = createMap(containerRef.current!);
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('moveend', () =>
      getProps().onViewportChange(readViewport(newMap)),
    );
    newMap.on('movestart', ({ originalEvent }) => {
      if (originalEvent) {
        getProps().onUserMove?.();
      }
    });
    newMap.on('click', ({ point }) =>
      pressOverlays(newMap, getProps().overlays, point),
    );
    addLongPressListener(newMap, position =>
      getProps().onLongPress?.(position),
    );
    moveCamera(newMap, { ...getProps().camera, durationMs: 0 });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (map) {
      moveCamera(map, props.camera);
    }
  }, [map, props.camera]);

  return { containerRef, map };
}
