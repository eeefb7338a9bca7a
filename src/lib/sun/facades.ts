import type { Position } from 'geojson';
import type { BoundingBox } from '../geo/coordinates';
import { getDegreeScale } from '../geo/projection';
import { getRingBox, getSignedArea } from '../geo/rings';
import { simplifyLine } from '../geo/simplifyLine';
import { getTileBox } from '../geo/tiles';
import type { BuildingTile } from './buildingTile';

/** Consecutive exposed walls of one height, with the buildings on their left. */
export interface Facade {
  heightM: number;
  box: BoundingBox;
  /** `[lon, lat]`. A facade around a whole block ends on the object it starts with. */
  line: Position[];
}

/** Drawn coordinates have six decimals (11 cm), which keeps their JSON short. */
export const STEPS_PER_DEGREE = 1e6;
/** Exceeds the steps across a tile, and keeps a corner's key a small integer. */
const CORNER_KEY_STRIDE = 65536;

interface Corner {
  position: Position;
  outgoingWalls: Wall[];
}

interface Wall {
  from: Corner;
  to: Corner;
  heightM: number;
  next: Wall | null;
  hasPrevious: boolean;
  /** False once the wall is found to be hidden, or is part of a facade. */
  isPending: boolean;
}

/** Returns every wall of `tile`. Walls that meet share the Corner object. */
function collectWalls({ address, footprints }: BuildingTile): Wall[] {
  const { south, west } = getTileBox(address);
  const originLatStep = Math.round(south * STEPS_PER_DEGREE);
  const originLonStep = Math.round(west * STEPS_PER_DEGREE);
  const corners = new Map<number, Corner>();

  function getCorner(lat: number, lon: number): Corner {
    const latStep = Math.round(lat * STEPS_PER_DEGREE);
    const lonStep = Math.round(lon * STEPS_PER_DEGREE);
    const key =
      (latStep - originLatStep) * CORNER_KEY_STRIDE + lonStep - originLonStep;
    let corner = corners.get(key);
    if (!corner) {
      const position = [lonStep / STEPS_PER_DEGREE, latStep / STEPS_PER_DEGREE];
      corner = { position, outgoingWalls: [] };
      corners.set(key, corner);
    }
    return corner;
  }

  const walls: Wall[] = [];
  footprints.forEach(({ heightM, rings }) =>
    rings.forEach((ring, ringIndex) => {
      const isOuterRing = ringIndex === 0;
      const isInteriorOnLeft = getSignedArea(ring) > 0 === isOuterRing;
      let previous = getCorner(ring[0], ring[1]);
      for (let index = 2; index < ring.length; index += 2) {
        const corner = getCorner(ring[index], ring[index + 1]);
        if (corner !== previous) {
          const wall: Wall = {
            from: isInteriorOnLeft ? previous : corner,
            to: isInteriorOnLeft ? corner : previous,
            heightM,
            next: null,
            hasPrevious: false,
            isPending: true,
          };
          wall.from.outgoingWalls.push(wall);
          walls.push(wall);
        }
        previous = corner;
      }
    }),
  );
  return walls;
}

/** A wall shared with a building at least as tall adds nothing to that building's shadow. */
function isHidden(wall: Wall): boolean {
  const others = wall.to.outgoingWalls;
  for (let index = 0; index < others.length; index++) {
    if (
      others[index].to === wall.from &&
      others[index].heightM >= wall.heightM
    ) {
      return true;
    }
  }
  return false;
}

function linkToNextWall(wall: Wall): void {
  const others = wall.to.outgoingWalls;
  for (let index = 0; index < others.length && !wall.next; index++) {
    const other = others[index];
    if (
      other.isPending &&
      !other.hasPrevious &&
      other.heightM === wall.heightM
    ) {
      wall.next = other;
      other.hasPrevious = true;
    }
  }
}

function traceLine(firstWall: Wall): Position[] {
  const line = [firstWall.from.position];
  for (let wall: Wall | null = firstWall; wall?.isPending; wall = wall.next) {
    wall.isPending = false;
    line.push(wall.to.position);
  }
  return line;
}

/** Merges the walls of `tile`, so that a row of houses casts one polygon instead of one per wall. */
export function getFacades(tile: BuildingTile, toleranceM: number): Facade[] {
  const exposedWalls = collectWalls(tile).filter(wall => {
    wall.isPending = !isHidden(wall);
    return wall.isPending;
  });
  exposedWalls.forEach(linkToNextWall);

  const scale = getDegreeScale(getTileBox(tile.address).south);
  const facades: Facade[] = [];
  function addFacade(firstWall: Wall): void {
    if (firstWall.isPending) {
      const line = simplifyLine(traceLine(firstWall), toleranceM, scale);
      facades.push({ heightM: firstWall.heightM, box: getLineBox(line), line });
    }
  }
  // Open lines first, from their starts. The walls left over form closed loops.
  exposedWalls.filter(wall => !wall.hasPrevious).forEach(addFacade);
  exposedWalls.forEach(addFacade);
  return facades;
}

function getLineBox(line: readonly Position[]): BoundingBox {
  const ring: number[] = [];
  line.forEach(position => ring.push(position[1], position[0]));
  ring.push(ring[0], ring[1]);
  return getRingBox(ring);
}
