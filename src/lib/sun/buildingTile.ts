import type { BoundingBox } from '../geo/coordinates';
import { getBoxSizeM, getDegreeScale } from '../geo/projection';
import type { Ring } from '../geo/rings';
import { getTileBox, getTileX, getTileY, type TileAddress } from '../geo/tiles';
import type { Footprint } from '../osm/footprints';

/** A footprint with its bounding circle, which a ray misses in a few operations. */
export interface ShadowCaster {
  heightM: number;
  centerLat: number;
  centerLon: number;
  radiusM: number;
  box: BoundingBox;
  rings: Ring[];
}

/** Row by row from the north-west. Each cell lists its casters, tallest first. */
export type CasterCells = (ShadowCaster[] | undefined)[];

interface CasterGrid {
  maxHeightM: number;
  cells: CasterCells;
}

export interface BuildingTile {
  address: TileAddress;
  footprints: readonly Footprint[];
  /** Parallel to HEIGHT_CLASSES. */
  grids: CasterGrid[];
}

/**
 * Tall buildings have a coarse grid of their own. A ray then crosses few cells
 * of either grid, and one tower does not lengthen the search among the houses.
 */
export const HEIGHT_CLASSES = [
  { maxHeightM: 30, cellsPerAxis: 32 },
  { maxHeightM: Infinity, cellsPerAxis: 4 },
];

/** Covers the difference between the tile's scale and that of a shadow index. */
const RADIUS_MARGIN_M = 0.2;

/** Indexes the footprints of one tile. The result serves every sun position. */
export function createBuildingTile(
  address: TileAddress,
  footprints: readonly Footprint[],
): BuildingTile {
  const scale = getDegreeScale(getTileBox(address).south);
  const grids = HEIGHT_CLASSES.map(
    ({ cellsPerAxis }): CasterGrid => ({
      maxHeightM: 0,
      cells: new Array(cellsPerAxis ** 2).fill(undefined),
    }),
  );

  function addFootprint({ heightM, box, rings }: Footprint): void {
    const { south, west, north, east } = box;
    const size = getBoxSizeM(box, scale);
    const caster: ShadowCaster = {
      heightM,
      centerLat: (south + north) / 2,
      centerLon: (west + east) / 2,
      radiusM: Math.hypot(size.widthM, size.heightM) / 2 + RADIUS_MARGIN_M,
      box,
      rings,
    };
    const classIndex = HEIGHT_CLASSES.findIndex(
      ({ maxHeightM }) => heightM <= maxHeightM,
    );
    const { cellsPerAxis } = HEIGHT_CLASSES[classIndex];
    const toCell = (tileOffset: number) =>
      Math.min(
        Math.max(Math.floor(tileOffset * cellsPerAxis), 0),
        cellsPerAxis - 1,
      );
    const minColumn = toCell(getTileX(west) - address.x);
    const maxColumn = toCell(getTileX(east) - address.x);
    const minRow = toCell(getTileY(north) - address.y);
    const maxRow = toCell(getTileY(south) - address.y);
    const grid = grids[classIndex];
    grid.maxHeightM = Math.max(grid.maxHeightM, heightM);
    for (let row = minRow; row <= maxRow; row++) {
      for (let column = minColumn; column <= maxColumn; column++) {
        (grid.cells[row * cellsPerAxis + column] ??= []).push(caster);
      }
    }
  }

  [...footprints].sort((a, b) => b.heightM - a.heightM).forEach(addFootprint);
  return { address, footprints, grids };
}
