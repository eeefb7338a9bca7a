import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import type { LatLon } from '../../lib/geo/coordinates';
import type { RouteOption } from '../../lib/routing/routeOption';
import type { MapOverlay } from '../../services/MapRenderer';
import { useTheme } from '../../styles/theme';
import { createOverlayLayers, type OverlayId } from './overlayLayers';
import {
  createLineShape,
  createSunSegmentShape,
  EMPTY_SHAPE,
  WORLD_SHAPE,
  type ExposureLine,
} from './overlayShapes';

interface ShadowContent {
  shadows: FeatureCollection;
  roofs: FeatureCollection;
  isNight: boolean;
}

/** Each value is sent to the map again when its identity changes, so memoise it. */
export interface RouteContent {
  /** Drawn wide, in sun and shade colours. */
  route?: ExposureLine | null;
  /** Drawn in grey below `route`. */
  otherRoutes?: readonly RouteOption[];
  onPressOtherRoute?(routeId: string): void;
  /** The part of `route` that lies behind the walker, drawn in grey over it. */
  walkedGeometry?: readonly LatLon[];
}

function useOverlay(
  id: OverlayId,
  shape: FeatureCollection,
  onPressFeature?: MapOverlay['onPressFeature'],
): MapOverlay {
  const theme = useTheme();
  const layers = useMemo(() => createOverlayLayers(theme)[id], [theme, id]);
  return useMemo(
    () => ({ id, shape, layers, onPressFeature }),
    [id, shape, layers, onPressFeature],
  );
}

/** Returns the overlays from the bottom. Each keeps its identity until its own input changes. */
export function useMapOverlays(
  { shadows, roofs, isNight }: ShadowContent,
  { route, otherRoutes, onPressOtherRoute, walkedGeometry }: RouteContent,
): MapOverlay[] {
  const otherRoutesShape = useMemo(
    () => createLineShape(otherRoutes ?? []),
    [otherRoutes],
  );
  const routeShape = useMemo(
    () => createLineShape(route ? [route] : []),
    [route],
  );
  const sunSegmentShape = useMemo(
    () => (route ? createSunSegmentShape(route) : EMPTY_SHAPE),
    [route],
  );
  const walkedShape = useMemo(
    () => createLineShape([{ geometry: walkedGeometry ?? [] }]),
    [walkedGeometry],
  );
  return [
    useOverlay('shadows', shadows),
    useOverlay('roofs', roofs),
    useOverlay('night', isNight ? WORLD_SHAPE : EMPTY_SHAPE),
    useOverlay('otherRoutes', otherRoutesShape, onPressOtherRoute),
    useOverlay('route', routeShape),
    useOverlay('sunSegments', sunSegmentShape),
    useOverlay('walkedRoute', walkedShape),
  ];
}
