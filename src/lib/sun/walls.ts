import type { Position } from 'geojson';
import { getSignedArea } from '../geo/rings';
import { getTileBox } from '../geo/tiles';
import type { BuildingTile } from './buildingTile';

/** Drawn coordinates have six decimals (11 cm), which keeps their JSON short. */
export const STEPS_PER_DEGREE = 1e6;
/** Exceeds the steps across a tile, and keeps a corner's key a small integer. */
const CORNER_KEY_STRIDE = 65536;

interface Corner {
  position: Position;
  outgoingWalls: Wall[];
}

/** A wall with its building on the left. */
export interface Wall {
  from: Corner;
  to: Corner;
  heightM: number;
  isExposed: boolean;
  /** The exposed wall of the same height that continues this one. */
  next: Wall | null;
  hasPrevious: boolean;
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
            isExposed: true,
            next: null,
            hasPrevious: false,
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
      other.isExposed &&
      !other.hasPrevious &&
      other.heightM === wall.heightM
    ) {
      wall.next = other;
      other.hasPrevious = true;
    }
  }
}

/** Returns the walls of `tile` that can cast a shadow, linked across neighbouring buildings. */
export function getExposedWalls(tile: BuildingTile): Wall[] {
  const exposedWalls = collectWalls(tile).filter(wall => {
    wall.isExposed = !isHidden(wall);
    return wall.isExposed;
  });
  exposedWalls.forEach(linkToNextWall);
  return exposedWalls;
}
