import type { LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import type { MapLayer } from '../../../src/services/MapRenderer';

const LAYOUT_PROPERTIES = ['line-cap', 'line-join'];

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

export function toLayerSpecification(
  { id, type, style }: MapLayer,
  sourceId: string,
): LayerSpecification {
  const layout: Record<string, unknown> = {};
  const paint: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(style)) {
    const property = toKebabCase(key);
    (LAYOUT_PROPERTIES.includes(property) ? layout : paint)[property] = value;
  }
  return {
    id,
    type: toKebabCase(type),
    source: sourceId,
    layout,
    paint,
  } as LayerSpecification;
}

/** Adds `layer` below `beforeLayerId`, or updates its paint if the map already has it. */
export function upsertLayer(
  map: MapLibreMap,
  layer: LayerSpecification,
  beforeLayerId?: string,
): void {
  if (!map.getLayer(layer.id)) {
    map.addLayer(layer, beforeLayerId);
    return;
  }
  for (const [property, value] of Object.entries(layer.paint ?? {})) {
    map.setPaintProperty(
      layer.id,
      property as Parameters<MapLibreMap['setPaintProperty']>[1],
      value,
    );
  }
}
