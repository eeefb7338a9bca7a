import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { ColorScheme } from '../../../src/styles/palettes';
import { fonts } from '../../../src/styles/tokens';
import type { FeatureKind } from './baseMapFeatures';

export const BASE_SOURCE_ID = 'base';
/** Overlays are inserted below this layer. */
export const FIRST_LABEL_LAYER_ID = 'street-label';

const COLORS = {
  light: {
    ground: '#F8EFDA',
    park: '#D0E4B0',
    tree: '#B9D79A',
    water: '#B3DAE8',
    street: '#FFFDF7',
    path: '#FFFBEE',
    halo: 'rgba(255, 253, 247, 0.85)',
    streetLabel: '#585B72',
    parkLabel: '#3F6B35',
    waterLabel: '#2F6880',
  },
  dark: {
    ground: '#4F5272',
    park: '#456558',
    tree: '#527863',
    water: '#2B4F76',
    street: '#74728A',
    path: '#6C6C86',
    halo: 'rgba(22, 25, 48, 0.85)',
    streetLabel: '#E2E2EC',
    parkLabel: '#A5D3B4',
    waterLabel: '#9CC4E8',
  },
};

/** At zoom 15 in the middle latitudes. */
const PIXELS_PER_METER = 0.68;

function scaleWithZoom(
  widthM: number | ExpressionSpecification,
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    10,
    ['*', widthM, PIXELS_PER_METER / 32],
    20,
    ['*', widthM, PIXELS_PER_METER * 32],
  ];
}

function selectKind(kind: FeatureKind) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: kind, source: BASE_SOURCE_ID, filter };
}

function createFill(kind: FeatureKind, color: string): LayerSpecification {
  return { ...selectKind(kind), type: 'fill', paint: { 'fill-color': color } };
}

function createLine(
  kind: FeatureKind,
  color: string,
  widthM: number | ExpressionSpecification,
): LayerSpecification {
  return {
    ...selectKind(kind),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaleWithZoom(widthM) },
  };
}

function createLabel(
  kind: FeatureKind,
  color: string,
  haloColor: string,
  layout: SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    ...selectKind(kind),
    id: `${kind}-label`,
    type: 'symbol',
    minzoom: kind === 'street' ? 14.6 : 13.5,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10.5, 18, 13.5],
      'text-padding': 14,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': haloColor,
      'text-halo-width': 1.2,
    },
  };
}

export function createBaseMapLayers(
  colorScheme: ColorScheme,
): LayerSpecification[] {
  const colors = COLORS[colorScheme];
  const alongLine = {
    'symbol-placement': 'line',
    'symbol-spacing': 340,
  } as const;
  const insideArea = { 'text-max-width': 7 };
  return [
    {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': colors.ground },
    },
    createFill('park', colors.park),
    createLine('waterway', colors.water, 10),
    createFill('water', colors.water),
    createFill('square', colors.street),
    createLine('path', colors.path, 2.6),
    createLine('street', colors.street, ['get', 'widthM']),
    {
      ...selectKind('tree'),
      type: 'circle',
      minzoom: 15,
      paint: {
        'circle-color': colors.tree,
        'circle-radius': scaleWithZoom(2.8),
      },
    },
    createLabel('street', colors.streetLabel, colors.halo, alongLine),
    createLabel('waterway', colors.waterLabel, colors.halo, alongLine),
    createLabel('water', colors.waterLabel, colors.halo, insideArea),
    createLabel('square', colors.streetLabel, colors.halo, insideArea),
    createLabel('park', colors.parkLabel, colors.halo, insideArea),
  ];
}
