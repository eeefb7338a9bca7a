import pLimit from 'p-limit';
import { getTileKey, type TileAddress } from '../../lib/geo/tiles';
import type { BuildingTile } from '../../lib/sun/buildingTile';
import { getFacades, type Facade } from '../../lib/sun/facades';
import { getRoofs, type Roof } from '../../lib/sun/roofs';
import { getExposedWalls } from '../../lib/sun/walls';
import {
  getServiceErrorKind,
  type ServiceErrorKind,
} from '../../services/ServiceError';
import type { TimeSlicer } from '../../services/timeSlicer';
import type { Lifetime } from '../lifetime';
import type { TileLoader } from './tileLoader';

/** What is drawn of a tile, prepared once for every sun position. */
interface TileDrawing {
  facades: Facade[];
  roofs: Roof[];
}

interface DrawingSource {
  tile: BuildingTile;
  toleranceM: number;
}

interface Slot {
  address: TileAddress;
  /** The input of the newest drawing, which may still be in preparation. */
  source?: DrawingSource;
  drawing?: TileDrawing;
}

interface Dependencies {
  lifetime: Lifetime;
  tileLoader: TileLoader;
  timeSlicer: TimeSlicer;
}

/** Loads and prepares the tiles that the map needs. Calls `onChange` as each is ready or fails. */
export function createViewportTiles(
  { lifetime, tileLoader, timeSlicer }: Dependencies,
  onChange: () => void,
) {
  // One tile at a time, so that a plan's steps wait for one of these at most.
  const preparationQueue = pLimit(1);
  let slots = new Map<string, Slot>();
  let toleranceM = 0;
  let failure: ServiceErrorKind | null = null;
  let loading = new AbortController();

  async function createDrawing(source: DrawingSource): Promise<TileDrawing> {
    const { runStep } = timeSlicer;
    const walls = await runStep(() => getExposedWalls(source.tile));
    return {
      facades: await runStep(() => getFacades(walls, source.toleranceM)),
      roofs: await runStep(() => getRoofs(source.tile, source.toleranceM)),
    };
  }

  async function prepareTile(tile: BuildingTile): Promise<void> {
    const key = getTileKey(tile.address);
    const slot = slots.get(key);
    if (
      !slot ||
      (slot.source?.tile === tile && slot.source.toleranceM === toleranceM)
    ) {
      return;
    }
    const source = { tile, toleranceM };
    slot.source = source;
    const isCurrent = () => slots.get(key)?.source === source;
    const drawing = await preparationQueue(async () =>
      isCurrent() ? createDrawing(source) : null,
    );
    if (drawing && isCurrent()) {
      slot.drawing = drawing;
      onChange();
    }
  }

  function loadTiles(): void {
    loading.abort();
    loading = new AbortController();
    const { signal } = loading;
    const addresses = [...slots.values()].map(slot => slot.address);
    failure = null;
    tileLoader.loadMapTiles(addresses, signal, prepareTile).catch(error => {
      if (!signal.aborted) {
        failure = getServiceErrorKind(error);
        onChange();
      }
    });
  }

  /** Keeps the drawings of tiles that remain needed, and loads the others. */
  function setTiles(addresses: TileAddress[], newToleranceM: number): void {
    const isUnchanged =
      !loading.signal.aborted &&
      newToleranceM === toleranceM &&
      addresses.length === slots.size &&
      addresses.every(address => slots.has(getTileKey(address)));
    if (isUnchanged) {
      return;
    }
    toleranceM = newToleranceM;
    slots = new Map(
      addresses.map(address => {
        const key = getTileKey(address);
        return [key, slots.get(key) ?? { address }];
      }),
    );
    loadTiles();
  }

  function getSnapshot() {
    const allSlots = [...slots.values()];
    const drawings = allSlots.flatMap(slot => slot.drawing ?? []);
    return {
      drawings,
      isComplete: drawings.length === slots.size,
      failure: allSlots.every(slot => slot.source) ? null : failure,
    };
  }

  lifetime.addCleanup(tileLoader.subscribeToBuildings(prepareTile));
  return {
    setTiles,
    loadTiles,
    getSnapshot,
    cancelLoading: () => loading.abort(),
    clear: () => setTiles([], 0),
  };
}
