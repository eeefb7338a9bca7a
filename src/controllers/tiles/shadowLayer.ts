import { createStore } from 'zustand/vanilla';
import { getBoxCenter, type BoundingBox } from '../../lib/geo/coordinates';
import { getDrawingArea, type DrawingArea } from '../../lib/sun/drawingArea';
import { getNextSunriseMs } from '../../lib/sun/nextSunrise';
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
  /** Null by day, and in a polar night. */
  nextSunriseMs: number | null;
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
  nextSunriseMs: null,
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
    const center = getBoxCenter(viewport);
    const sun = getSunPosition(center, getTimeMs());
    const isNight = !isDaylight(sun);
    const { drawings, failure } = tiles.getSnapshot();
    const facades = drawings.flatMap(drawing => drawing.facades);
    store.setState({
      status: getStatus(isNight),
      failure,
      shadows: toCollection(
        area ? getShadowPolygons(facades, sun, area.box) : [],
      ),
      nextSunriseMs: isNight ? getNextSunriseMs(center, getTimeMs()) : null,
    });
  }

  function drawRoofs(): void {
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
    updateTiles();
    drawShadows();
  }

  function setViewport(box: BoundingBox): void {
    const previousArea = area;
    viewport = box;
    area = getDrawingArea(box, previousArea);
    if (!area || area !== previousArea) {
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
    if (tiles.getSnapshot().failure) {
      tiles.loadTiles();
      drawShadows();
    }
  }

  /** Nothing loads again until the next setViewport. */
  function reset(): void {
    cancelRedraw();
    tiles.clear();
    viewport = null;
    area = null;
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
  lifetime.addCleanup(cancelRedraw);
  return { store, setViewport, setTimeOffsetMs, retry, reset };
}

export type ShadowLayer = ReturnType<typeof createShadowLayer>;
