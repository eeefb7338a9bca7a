import { toRadians } from '../geo/coordinates';
import { getDegreeScale, type Projection } from '../geo/projection';
import { isInsideRings } from '../geo/rings';
import { getTileX, getTileY, TILES_PER_AXIS } from '../geo/tiles';
import {
  HEIGHT_CLASSES,
  type BuildingTile,
  type CasterCells,
} from './buildingTile';
import { MAX_SHADOW_LENGTH_M } from './shadowReach';
import { isDaylight, type SunPosition } from './sunPosition';
import { isRayBlockedInCell, type SunRay } from './sunRay';

/** 'unknown' means that a tile which could shade the point is missing. */
export type Exposure = 'sun' | 'shade' | 'unknown';

/** Answers for points in the planar metres of the index's projection. */
export interface ShadowIndex {
  getExposure(x: number, y: number, sun: SunPosition): Exposure;
  isInsideFootprint(x: number, y: number): boolean;
}

/** The grids of one height class, across all tiles. */
interface GridLayer {
  cellsByTileId: Map<number, CasterCells>;
  cellsPerAxis: number;
  cellWidthM: number;
  cellHeightM: number;
  maxHeightM: number;
}

function getTileId(tileX: number, tileY: number): number {
  return tileY * TILES_PER_AXIS + tileX;
}

/** Visits the cells along `ray`, nearest first (Amanatides and Woo), until it clears the layer. */
function castRay(ray: SunRay, layer: GridLayer): Exposure {
  const { cellsByTileId, cellsPerAxis } = layer;
  const reachM = Math.min(layer.maxHeightM / ray.slope, MAX_SHADOW_LENGTH_M);
  let tileX = Math.floor(ray.tileX);
  let tileY = Math.floor(ray.tileY);
  const gridX = (ray.tileX - tileX) * cellsPerAxis;
  const gridY = (ray.tileY - tileY) * cellsPerAxis;
  let column = Math.floor(gridX);
  let row = Math.floor(gridY);
  const columnStep = ray.east > 0 ? 1 : -1;
  const rowStep = ray.north > 0 ? -1 : 1;
  const columnLengthM = layer.cellWidthM / Math.abs(ray.east);
  const rowLengthM = layer.cellHeightM / Math.abs(ray.north);
  let nextColumnM =
    columnLengthM * (columnStep > 0 ? column + 1 - gridX : gridX - column);
  let nextRowM = rowLengthM * (rowStep > 0 ? row + 1 - gridY : gridY - row);

  let cells = cellsByTileId.get(getTileId(tileX, tileY));
  let exposure: Exposure = 'sun';
  let entryM = 0;
  while (entryM <= reachM) {
    if (cells) {
      const casters = cells[row * cellsPerAxis + column];
      if (casters && isRayBlockedInCell(ray, casters, entryM)) {
        return 'shade';
      }
    } else {
      exposure = 'unknown';
    }
    if (nextColumnM < nextRowM) {
      entryM = nextColumnM;
      nextColumnM += columnLengthM;
      column += columnStep;
      if (column < 0 || column === cellsPerAxis) {
        column -= columnStep * cellsPerAxis;
        tileX += columnStep;
        cells = cellsByTileId.get(getTileId(tileX, tileY));
      }
    } else {
      entryM = nextRowM;
      nextRowM += rowLengthM;
      row += rowStep;
      if (row < 0 || row === cellsPerAxis) {
        row -= rowStep * cellsPerAxis;
        tileY += rowStep;
        cells = cellsByTileId.get(getTileId(tileX, tileY));
      }
    }
  }
  return exposure;
}

/** Creates the point test over `tiles`. It copies no footprint, so it is cheap to create. */
export function createShadowIndex(
  tiles: readonly BuildingTile[],
  { toLatLon }: Projection,
): ShadowIndex {
  const [originLat] = toLatLon([0, 0]);
  const { metersPerLatDegree, metersPerLonDegree } = getDegreeScale(originLat);
  const tileWidthDeg = 360 / TILES_PER_AXIS;
  const tileHeightDeg = tileWidthDeg * Math.cos(toRadians(originLat));

  function createLayer(classIndex: number, maxHeightM: number): GridLayer {
    const { cellsPerAxis } = HEIGHT_CLASSES[classIndex];
    return {
      cellsByTileId: new Map(
        tiles.map(({ address, grids }) => [
          getTileId(address.x, address.y),
          grids[classIndex].cells,
        ]),
      ),
      cellsPerAxis,
      cellWidthM: (tileWidthDeg * metersPerLonDegree) / cellsPerAxis,
      cellHeightM: (tileHeightDeg * metersPerLatDegree) / cellsPerAxis,
      maxHeightM,
    };
  }

  const lowLayer = createLayer(
    0,
    Math.max(0, ...tiles.map(({ grids }) => grids[0].maxHeightM)),
  );
  // A missing tile can hold a building of any height, so these rays run their full length.
  const tallLayer = createLayer(1, Infinity);

  function getExposure(x: number, y: number, sun: SunPosition): Exposure {
    if (!isDaylight(sun)) {
      return 'shade';
    }
    const position = toLatLon([x, y]);
    const azimuthRad = toRadians(sun.azimuthDeg);
    const ray: SunRay = {
      lat: position[0],
      lon: position[1],
      tileX: getTileX(position[1]),
      tileY: getTileY(position[0]),
      east: Math.sin(azimuthRad),
      north: Math.cos(azimuthRad),
      slope: Math.tan(toRadians(sun.elevationDeg)),
      metersPerLatDegree,
      metersPerLonDegree,
      missedCasters: [],
    };
    return castRay(ray, lowLayer) === 'shade'
      ? 'shade'
      : castRay(ray, tallLayer);
  }

  function isInsideFootprint(x: number, y: number): boolean {
    const position = toLatLon([x, y]);
    const lat = position[0];
    const lon = position[1];
    const tileX = getTileX(lon);
    const tileY = getTileY(lat);
    const tileId = getTileId(Math.floor(tileX), Math.floor(tileY));

    function isInsideLayer({ cellsByTileId, cellsPerAxis }: GridLayer) {
      const column = Math.floor((tileX % 1) * cellsPerAxis);
      const row = Math.floor((tileY % 1) * cellsPerAxis);
      const casters = cellsByTileId.get(tileId)?.[row * cellsPerAxis + column];
      for (let index = 0; casters && index < casters.length; index++) {
        const { box, rings } = casters[index];
        if (
          lat >= box.south &&
          lat <= box.north &&
          lon >= box.west &&
          lon <= box.east &&
          isInsideRings(rings, lat, lon)
        ) {
          return true;
        }
      }
      return false;
    }

    return isInsideLayer(lowLayer) || isInsideLayer(tallLayer);
  }

  return { getExposure, isInsideFootprint };
}
