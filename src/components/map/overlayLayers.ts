import type { MapLayer } from '../../services/MapRenderer';
import type { Theme } from '../../styles/theme';

const MAP_COLORS = {
  light: {
    shadow: '#34437F',
    shadowOpacity: 0.4,
    roof: '#E9DFCB',
    roofOutline: '#D6CAB3',
    night: '#2338A6',
    nightOpacity: 0.36,
    casing: '#FFFFFF',
    otherRoute: '#868BA4',
    walkedRoute: '#BFC1CF',
  },
  dark: {
    shadow: '#0B0F2E',
    shadowOpacity: 0.66,
    roof: '#393E60',
    roofOutline: '#4D5175',
    night: '#070919',
    nightOpacity: 0.4,
    casing: '#12152A',
    otherRoute: '#B9BBCD',
    walkedRoute: '#8B8EA6',
  },
};

const SELECTED_ROUTE_WIDTH = 7;
const OTHER_ROUTE_WIDTH = 4;
const CASING_WIDTH = 2;
/** An extrusion needs a height to be drawn. This one shows no walls. */
const FLAT_HEIGHT_M = 0.01;

function createLine(
  id: string,
  lineColor: string,
  lineWidth: number,
): MapLayer {
  return {
    id,
    type: 'line',
    style: { lineColor, lineWidth, lineCap: 'round', lineJoin: 'round' },
  };
}

/** Returns the layers of each overlay. Every renderer draws from these definitions. */
export function createOverlayLayers({ colors, colorScheme }: Theme) {
  const mapColors = MAP_COLORS[colorScheme];
  return {
    shadows: [
      {
        id: 'shadow-fill',
        type: 'fillExtrusion',
        style: {
          fillExtrusionColor: mapColors.shadow,
          fillExtrusionOpacity: mapColors.shadowOpacity,
          fillExtrusionHeight: FLAT_HEIGHT_M,
          fillExtrusionVerticalGradient: false,
        },
      },
    ],
    roofs: [
      {
        id: 'roof-fill',
        type: 'fill',
        style: {
          fillColor: mapColors.roof,
          fillOpacity: 1,
          fillOutlineColor: mapColors.roofOutline,
        },
      },
    ],
    night: [
      {
        id: 'night-fill',
        type: 'fill',
        style: {
          fillColor: mapColors.night,
          fillOpacity: mapColors.nightOpacity,
        },
      },
    ],
    otherRoutes: [
      createLine(
        'other-route-casing',
        mapColors.casing,
        OTHER_ROUTE_WIDTH + CASING_WIDTH,
      ),
      createLine('other-route-line', mapColors.otherRoute, OTHER_ROUTE_WIDTH),
    ],
    route: [
      createLine(
        'route-casing',
        mapColors.casing,
        SELECTED_ROUTE_WIDTH + 2 * CASING_WIDTH,
      ),
      createLine('route-line', colors.shade, SELECTED_ROUTE_WIDTH),
    ],
    sunSegments: [
      {
        id: 'sun-segment-line',
        type: 'line',
        // Round caps would lengthen each sunny segment at the expense of the shade.
        style: {
          lineColor: colors.sun,
          lineWidth: SELECTED_ROUTE_WIDTH,
          lineCap: 'butt',
          lineJoin: 'round',
        },
      },
    ],
    walkedRoute: [
      createLine('walked-line', mapColors.walkedRoute, SELECTED_ROUTE_WIDTH),
    ],
  } satisfies Record<string, MapLayer[]>;
}

export type OverlayId = keyof ReturnType<typeof createOverlayLayers>;
