import { createStore } from 'zustand/vanilla';
import { getBoxCenter, type BoundingBox } from '../../lib/geo/coordinates';
import { getDrawingArea, type DrawingArea } from '../../lib/sun/drawingArea';
import { getRoofPolygons } from '../../lib/sun/roofs';
import {
  getShadowPolygons,
  type PolygonCollection,
  type PolygonFeature,
} from '../../lib/sun/shadowPolygons';
import { getShadowCasterTiles } from '../../lib/sun/shadowReach';
import { getSunPosition, isDaylight } from '../../lib/sun/sunPosition';
import type { ServiceErrorKind } from '../../services/ServiceError';
import type { TimeSlicer } from '../../services/timeSlicer';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { Lifetime } from '../lifetime';
import type { TileLoader } from './tileLoader';
import { createViewportTiles } from './viewportTiles';

/** In order of precedence. */
export type ShadowStatus =
  | 'night'
  | 'zoomedOut'
  | 'failed'
  | 'loading'
  | 'ready';

export interface ShadowLayerState {
  status: ShadowStatus;
  /** Why some tiles are missing. The others are still drawn. */
  failure: ServiceErrorKind | null;
  /** Overlapping polygons, to be drawn in one flat tone under opaque roofs. */
  shadows: PolygonCollection;
  roofs: PolygonCollection;
  isNight: boolean;
}

interface Dependencies {
  deviceStatus: DeviceStatusController;
  lifetime: Lifetime;
  tileLoader: TileLoader;
  timeSlicer: TimeSlicer;
}

/** Tiles that arrive within this time share one redraw. */
const REDRAW_DELAY_MS = 300;

const NO_POLYGONS: PolygonCollection = {
  type: 'FeatureCollection',
  features: [],
};

const INITIAL_STATE: ShadowLayerState = {
  status: 'loading',
  failure: null,
  shadows: NO_POLYGONS,
  roofs: NO_POLYGONS,
  isNight: false,
};

function toCollection(features: PolygonFeature[]): PolygonCollection {
  return features.length > 0 ? { ...NO_POLYGONS, features } : NO_POLYGONS;
}

/** Builds the shadows and roofs of the map's viewport, for now plus the slider's offset. */
export function createShadowLayer(dependencies: Dependencies) {
  const { deviceStatus, lifetime, timeSlicer } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  const tiles = createViewportTiles(dependencies, handleTileChange);
  let viewport: BoundingBox | null = null;
  let area: DrawingArea | null = null;
  let timeOffsetMs = 0;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;

  const getTimeMs = () => deviceStatus.store.getState().minuteMs + timeOffsetMs;

  function getStatus(isNight: boolean): ShadowStatus {
    const { failure, isComplete } = tiles.getSnapshot();
    if (isNight) {
      return 'night';
    }
    if (!area) {
      return 'zoomedOut';
    }
    if (failure) {
      return 'failed';
    }
    return isComplete ? 'ready' : 'loading';
  }

  function drawShadows(): void {
    if (!viewport) {
      return;
    }
    const sun = getSunPosition(getBoxCenter(viewport), getTimeMs());
    const isNight = !isDaylight(sun);
    const { drawings, failure } = tiles.getSnapshot();
    const facades = drawings.flatMap(drawing => drawing.facades);
    store.setState({
      status: getStatus(isNight),
      failure,
      shadows: toCollection(
        area ? getShadowPolygons(facades, sun, area.box) : [],
      ),
      isNight,
    });
  }

  function drawRoofs(): void {
    if (!viewport) {
      return;
    }
    const roofsByTile = tiles.getSnapshot().drawings.map(({ roofs }) => roofs);
    const polygons = area ? getRoofPolygons(roofsByTile, area.box) : [];
    store.setState({ roofs: toCollection(polygons) });
  }

  function cancelRedraw(): void {
    clearTimeout(redrawTimer);
    redrawTimer = undefined;
  }

  function redraw(): void {
    cancelRedraw();
    timeSlicer.runStep(drawRoofs);
    timeSlicer.runStep(drawShadows);
  }

  function handleTileChange(): void {
    if (tiles.getSnapshot().isComplete) {
      redraw();
    } else {
      redrawTimer ??= setTimeout(redraw, REDRAW_DELAY_MS);
    }
  }

  /** The tiles depend on the time too, as buildings toward the sun shade the viewport. */
  function updateTiles(): void {
    if (!area) {
      tiles.clear();
      return;
    }
    const { south, west, north, east } = area.box;
    const addresses = getShadowCasterTiles(
      [
        [south, west],
        [south, east],
        [north, east],
        [north, west],
      ],
      0,
      getTimeMs(),
    );
    tiles.setTiles(addresses, area.toleranceM);
  }

  function handleTimeChange(): void {
    if (viewport) {
      updateTiles();
      drawShadows();
    }
  }

  /** Null means that no map is on screen: work stops, and the store keeps its last state. */
  function setViewport(box: BoundingBox | null): void {
    const previousArea = area;
    viewport = box;
    area = box && getDrawingArea(box, previousArea);
    if (!box) {
      cancelRedraw();
      tiles.cancelLoading();
    } else if (!area || area !== previousArea) {
      updateTiles();
      drawRoofs();
      drawShadows();
    }
  }

  function setTimeOffsetMs(offsetMs: number): void {
    if (offsetMs !== timeOffsetMs) {
      timeOffsetMs = offsetMs;
      handleTimeChange();
    }
  }

  function retry(): void {
    if (viewport && tiles.getSnapshot().failure) {
      tiles.loadTiles();
      drawShadows();
    }
  }

  function reset(): void {
    setViewport(null);
    tiles.clear();
    timeOffsetMs = 0;
    store.setState(INITIAL_STATE);
  }

  deviceStatus.store.subscribe((status, previous) => {
    if (!status.isForeground) {
      return;
    }
    if (status.minuteMs !== previous.minuteMs || !previous.isForeground) {
      handleTimeChange();
    }
    if (status.isOnline && !(previous.isOnline && previous.isForeground)) {
      retry();
    }
  });
  lifetime.addCleanup(() => setViewport(null));
  return { store, setViewport, setTimeOffsetMs, retry, reset };
}

export type ShadowLayer = ReturnType<typeof createShadowLayer>;
