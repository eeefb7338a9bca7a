import type { Position } from 'geojson';
import { doBoxesOverlap, type BoundingBox } from '../geo/coordinates';
import { getDegreeScale } from '../geo/projection';
import type { Ring } from '../geo/rings';
import { simplifyLine } from '../geo/simplifyLine';
import { getTileBox } from '../geo/tiles';
import type { BuildingTile } from './buildingTile';
import { createPolygonFeature, type PolygonFeature } from './shadowPolygons';

export interface Roof {
  footprintId: string;
  box: BoundingBox;
  polygon: PolygonFeature;
}

/** Four corners and the closing position: there is nothing to simplify. */
const RECTANGLE_POSITION_COUNT = 5;

export function getRoofs(tile: BuildingTile, toleranceM: number): Roof[] {
  const scale = getDegreeScale(getTileBox(tile.address).south);

  function toSimplifiedLine(ring: Ring): Position[] {
    const line: Position[] = [];
    for (let index = 0; index < ring.length; index += 2) {
      line.push([ring[index + 1], ring[index]]);
    }
    if (line.length <= RECTANGLE_POSITION_COUNT) {
      return line;
    }
    const simplified = simplifyLine(line, toleranceM, scale);
    return simplified.length < RECTANGLE_POSITION_COUNT ? line : simplified;
  }

  return tile.footprints.map(({ id, box, rings }) => ({
    footprintId: id,
    box,
    polygon: createPolygonFeature(rings.map(toSimplifiedLine)),
  }));
}

/** Returns the roofs in `area`, each once although it can be in several tiles. */
export function getRoofPolygons(
  roofsByTile: readonly Roof[][],
  area: BoundingBox,
): PolygonFeature[] {
  const polygonsById = new Map<string, PolygonFeature>();
  roofsByTile.forEach(roofs =>
    roofs.forEach(({ footprintId, box, polygon }) => {
      if (doBoxesOverlap(box, area)) {
        polygonsById.set(footprintId, polygon);
      }
    }),
  );
  return Array.from(polygonsById.values());
}
