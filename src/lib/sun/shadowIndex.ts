import { toRadians } from '../geo/coordinates';
import { getMetersPerLonDegree, type Projection } from '../geo/projection';
import { isInsideRings } from '../geo/rings';
import { getTileX, getTileY, TILES_PER_AXIS } from '../geo/tiles';
import { HEIGHT_CLASSES, type BuildingTile } from './buildingTile';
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

const TALLEST_CLASS_INDEX = HEIGHT_CLASSES.length - 1;

/** Creates the point test over `tiles`. It copies no footprint, so it is cheap to create. */
export function createShadowIndex(
  tiles: readonly BuildingTile[],
  projection: Projection,
): ShadowIndex {
  const tilesById = new Map(
    tiles.map(tile => [tile.address.y * TILES_PER_AXIS + tile.address.x, tile]),
  );
  const maxHeightsM = HEIGHT_CLASSES.map((_, classIndex) =>
    Math.max(0, ...tiles.map(tile => tile.grids[classIndex].maxHeightM)),
  );

  /** Returns null when the cell's tile is missing, and undefined when the cell is empty. */
  function getCasters(classIndex: number, column: number, row: number) {
    const { cellsPerAxis } = HEIGHT_CLASSES[classIndex];
    const tileColumn = column % cellsPerAxis;
    const tileRow = row % cellsPerAxis;
    const tile = tilesById.get(
      ((row - tileRow) / cellsPerAxis) * TILES_PER_AXIS +
        (column - tileColumn) / cellsPerAxis,
    );
    return tile
      ? tile.grids[classIndex].cells[tileRow * cellsPerAxis + tileColumn]
      : null;
  }

  /** Visits the cells along the first `reachM` of `ray`, nearest first (Amanatides and Woo). */
  function castRay(ray: SunRay, classIndex: number, reachM: number): Exposure {
    const { cellsPerAxis } = HEIGHT_CLASSES[classIndex];
    const gridX = ray.tileX * cellsPerAxis;
    const gridY = ray.tileY * cellsPerAxis;
    let column = Math.floor(gridX);
    let row = Math.floor(gridY);
    const columnStep = ray.east > 0 ? 1 : -1;
    const rowStep = ray.north > 0 ? -1 : 1;
    const cellSizeM =
      (ray.metersPerLonDegree * 360) / TILES_PER_AXIS / cellsPerAxis;
    const columnLengthM = cellSizeM / Math.abs(ray.east);
    const rowLengthM = cellSizeM / Math.abs(ray.north);
    let nextColumnM =
      columnLengthM * (columnStep > 0 ? column + 1 - gridX : gridX - column);
    let nextRowM = rowLengthM * (rowStep > 0 ? row + 1 - gridY : gridY - row);

    let exposure: Exposure = 'sun';
    let entryM = 0;
    while (entryM <= reachM) {
      const casters = getCasters(classIndex, column, row);
      if (casters === null) {
        exposure = 'unknown';
      } else if (casters && isRayBlockedInCell(ray, casters, entryM)) {
        return 'shade';
      }
      if (nextColumnM < nextRowM) {
        entryM = nextColumnM;
        nextColumnM += columnLengthM;
        column += columnStep;
      } else {
        entryM = nextRowM;
        nextRowM += rowLengthM;
        row += rowStep;
      }
    }
    return exposure;
  }

  function getExposure(x: number, y: number, sun: SunPosition): Exposure {
    if (!isDaylight(sun)) {
      return 'shade';
    }
    const position = projection.toLatLon([x, y]);
    const azimuthRad = toRadians(sun.azimuthDeg);
    const ray: SunRay = {
      lat: position[0],
      lon: position[1],
      tileX: getTileX(position[1]),
      tileY: getTileY(position[0]),
      east: Math.sin(azimuthRad),
      north: Math.cos(azimuthRad),
      slope: Math.tan(toRadians(sun.elevationDeg)),
      metersPerLonDegree: getMetersPerLonDegree(position[0]),
    };
    for (let classIndex = 0; classIndex < TALLEST_CLASS_INDEX; classIndex++) {
      const reachM = Math.min(
        maxHeightsM[classIndex] / ray.slope,
        MAX_SHADOW_LENGTH_M,
      );
      if (castRay(ray, classIndex, reachM) === 'shade') {
        return 'shade';
      }
    }
    // A missing tile can hold a building of any height, so the last pass runs the full length.
    return castRay(ray, TALLEST_CLASS_INDEX, MAX_SHADOW_LENGTH_M);
  }

  function isInsideFootprint(x: number, y: number): boolean {
    const position = projection.toLatLon([x, y]);
    const lat = position[0];
    const lon = position[1];
    const tileX = getTileX(lon);
    const tileY = getTileY(lat);
    return HEIGHT_CLASSES.some(({ cellsPerAxis }, classIndex) =>
      getCasters(
        classIndex,
        Math.floor(tileX * cellsPerAxis),
        Math.floor(tileY * cellsPerAxis),
      )?.some(
        ({ box, rings }) =>
          lat >= box.south &&
          lat <= box.north &&
          lon >= box.west &&
          lon <= box.east &&
          isInsideRings(rings, lat, lon),
      ),
    );
  }

  return { getExposure, isInsideFootprint };
}
