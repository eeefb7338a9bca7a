import type { FeatureCollection } from 'geojson';
import {
  Marker,
  type GeoJSONSource,
  type Map as MapLibreMap,
} from 'maplibre-gl';
import { useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { toLonLat } from '../../../src/lib/geo/coordinates';
import type { MapMarker, MapOverlay } from '../../../src/services/MapRenderer';
import type { ColorScheme } from '../../../src/styles/palettes';
import {
  BASE_SOURCE_ID,
  createBaseMapLayers,
  FIRST_LABEL_LAYER_ID,
} from './baseMapLayers';
import { toLayerSpecification, upsertLayer } from './mapLibreLayers';

function useSource(map: MapLibreMap, id: string, data: FeatureCollection) {
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      source.setData(data);
    } else {
      map.addSource(id, { type: 'geojson', data });
    }
  }, [map, id, data]);
}

export function BaseMap({
  map,
  features,
  colorScheme,
}: {
  map: MapLibreMap;
  features: FeatureCollection;
  colorScheme: ColorScheme;
}) {
  useSource(map, BASE_SOURCE_ID, features);
  useEffect(() => {
    createBaseMapLayers(colorScheme).forEach(layer => upsertLayer(map, layer));
  }, [map, colorScheme]);
  return null;
}

export function Overlay({
  map,
  overlay: { id, shape, layers },
}: {
  map: MapLibreMap;
  overlay: MapOverlay;
}) {
  useSource(map, id, shape);
  useEffect(() => {
    for (const layer of layers) {
      upsertLayer(map, toLayerSpecification(layer, id), FIRST_LABEL_LAYER_ID);
    }
  }, [map, id, layers]);
  return null;
}

export function MarkerView({
  map,
  marker: { position, anchor, view },
}: {
  map: MapLibreMap;
  marker: MapMarker;
}) {
  const marker = useMemo(() => {
    const element = document.createElement('div');
    element.style.pointerEvents = 'none';
    return new Marker({ element, anchor, subpixelPositioning: true });
  }, [anchor]);

  useEffect(() => {
    marker.setLngLat(toLonLat(position));
  }, [marker, position]);

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(view, marker.getElement());
}
