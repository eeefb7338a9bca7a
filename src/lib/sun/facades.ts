import type { Position } from 'geojson';
import type { BoundingBox } from '../geo/coordinates';
import { getDegreeScale } from '../geo/projection';
import { getRingBox } from '../geo/rings';
import { simplifyLine } from '../geo/simplifyLine';
import type { Wall } from './walls';

/** Consecutive exposed walls of one height, with the buildings on their left. */
export interface Facade {
  heightM: number;
  box: BoundingBox;
  /** `[lon, lat]`. A facade around a whole block ends on the object it starts with. */
  line: Position[];
}

function getLineBox(line: readonly Position[]): BoundingBox {
  const ring: number[] = [];
  line.forEach(position => ring.push(position[1], position[0]));
  ring.push(ring[0], ring[1]);
  return getRingBox(ring);
}

/** Merges linked `walls`, so that a row of houses casts one polygon instead of one per wall. */
export function getFacades(
  walls: readonly Wall[],
  toleranceM: number,
): Facade[] {
  if (walls.length === 0) {
    return [];
  }
  const scale = getDegreeScale(walls[0].from.position[1]);
  const tracedWalls = new Set<Wall>();
  const facades: Facade[] = [];

  function addFacade(firstWall: Wall): void {
    if (tracedWalls.has(firstWall)) {
      return;
    }
    const positions = [firstWall.from.position];
    let wall: Wall | null = firstWall;
    do {
      tracedWalls.add(wall);
      positions.push(wall.to.position);
      wall = wall.next;
    } while (wall && wall !== firstWall);
    const line = simplifyLine(positions, toleranceM, scale);
    facades.push({ heightM: firstWall.heightM, box: getLineBox(line), line });
  }

  // Open lines first, from their starts. The walls left over form closed loops.
  walls.filter(wall => !wall.hasPrevious).forEach(addFacade);
  walls.forEach(addFacade);
  return facades;
}
