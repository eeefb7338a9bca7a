import {
  getBoundingBox,
  getBoxCenter,
  type BoundingBox,
  type LatLon,
} from './coordinates';
import { createProjection, padBox, type PlanarPoint } from './projection';

/** A Web Mercator tile at zoom 15. `x` grows eastward and `y` southward. */
export interface TileAddress {
  x: number;
  y: number;
}

const TILE_ZOOM = 15;
export const TILES_PER_AXIS = 2 ** TILE_ZOOM;

/** Directions, over half a turn, along which getTilesNear measures gaps. */
const HULL_AXIS_COUNT = 8;

/** Returns the fractional tile column of `lon`. */
export function getTileX(lon: number): number {
  return (lon / 360 + 0.5) * TILES_PER_AXIS;
}

/** Returns the fractional tile row of `lat`. */
export function getTileY(lat: number): number {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return (0.5 - mercatorY / (2 * Math.PI)) * TILES_PER_AXIS;
}

export function getTileKey({ x, y }: TileAddress): string {
  return `${x}/${y}`;
}

export function getTileBox({ x, y }: TileAddress): BoundingBox {
  const getLon = (column: number) => (column / TILES_PER_AXIS - 0.5) * 360;
  const getLat = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / TILES_PER_AXIS))) * 180) /
    Math.PI;
  return {
    south: getLat(y + 1),
    west: getLon(x),
    north: getLat(y),
    east: getLon(x + 1),
  };
}

/** Returns the tiles that overlap `box`, without any beyond the edges of the tile grid. */
export function getTilesInBox(box: BoundingBox): TileAddress[] {
  const minX = Math.max(0, Math.floor(getTileX(box.west)));
  const maxX = Math.min(TILES_PER_AXIS - 1, getTileX(box.east));
  const minY = Math.max(0, Math.floor(getTileY(box.north)));
  const maxY = Math.min(TILES_PER_AXIS - 1, getTileY(box.south));
  const tiles: TileAddress[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}

/** Returns unit vectors spread evenly from the direction of the longest chord from `points[0]`. */
function getHullAxes(points: readonly PlanarPoint[]): PlanarPoint[] {
  const [startX, startY] = points[0];
  const [chordX, chordY] = points
    .map((point): PlanarPoint => [point[0] - startX, point[1] - startY])
    .reduce((a, b) => (Math.hypot(...a) >= Math.hypot(...b) ? a : b));
  return Array.from({ length: HULL_AXIS_COUNT }, (_, index) => {
    const angle =
      Math.atan2(chordY, chordX) + (index * Math.PI) / HULL_AXIS_COUNT;
    return [Math.cos(angle), Math.sin(angle)];
  });
}

/**
 * Returns the tiles within `marginM` of the convex hull of `positions`, nearest
 * to its centre first. Two positions give the corridor along a straight line.
 * A tile slightly beyond `marginM` can be included.
 */
export function getTilesNear(
  positions: readonly LatLon[],
  marginM: number,
): TileAddress[] {
  const hullBox = getBoundingBox(positions);
  const { toPlanar } = createProjection(getBoxCenter(hullBox));
  const points = positions.map(toPlanar);
  const hullRanges = getHullAxes(points).map(([axisX, axisY]) => {
    const offsetsM = points.map(point => point[0] * axisX + point[1] * axisY);
    const minM = Math.min(...offsetsM) - marginM;
    const maxM = Math.max(...offsetsM) + marginM;
    return { axisX, axisY, minM, maxM };
  });

  return getTilesInBox(padBox(hullBox, marginM))
    .flatMap(tile => {
      const box = getTileBox(tile);
      const [centerX, centerY] = toPlanar(getBoxCenter(box));
      const [cornerX, cornerY] = toPlanar([box.north, box.east]);
      const isNear = hullRanges.every(({ axisX, axisY, minM, maxM }) => {
        const centerM = centerX * axisX + centerY * axisY;
        const halfExtentM =
          (cornerX - centerX) * Math.abs(axisX) +
          (cornerY - centerY) * Math.abs(axisY);
        return centerM + halfExtentM >= minM && centerM - halfExtentM <= maxM;
      });
      return isNear ? [{ tile, distanceM: Math.hypot(centerX, centerY) }] : [];
    })
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ tile }) => tile);
}
