import type { BoundingBox } from './coordinates';

/**
 * A closed ring as `[lat, lon, lat, lon, ...]`, ending on its first vertex.
 * Flat, because an array per vertex multiplies memory and parse time.
 */
export type Ring = number[];

export function getRingBox(ring: Ring): BoundingBox {
  let south = ring[0];
  let west = ring[1];
  let north = south;
  let east = west;
  for (let index = ring.length - 4; index > 0; index -= 2) {
    const lat = ring[index];
    const lon = ring[index + 1];
    if (lat < south) {
      south = lat;
    } else if (lat > north) {
      north = lat;
    }
    if (lon < west) {
      west = lon;
    } else if (lon > east) {
      east = lon;
    }
  }
  return { south, west, north, east };
}

/** Returns the area in square degrees: positive for a counter-clockwise ring. */
export function getSignedArea(ring: Ring): number {
  const originLon = ring[1];
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 2) {
    doubleArea +=
      (ring[index - 1] + ring[index + 1] - 2 * originLon) *
      (ring[index] - ring[index - 2]);
  }
  return doubleArea / 2;
}

/** Returns the longitudes, unsorted, at which `rings` cross the parallel at `lat`. */
export function getCrossingLons(rings: readonly Ring[], lat: number): number[] {
  const crossingLons: number[] = [];
  for (let ringIndex = 0; ringIndex < rings.length; ringIndex++) {
    const ring = rings[ringIndex];
    let wasNorth = ring[0] > lat;
    for (let index = 2, end = ring.length; index < end; index += 2) {
      if (ring[index] > lat !== wasNorth) {
        wasNorth = !wasNorth;
        const fraction = (lat - ring[index]) / (ring[index - 2] - ring[index]);
        crossingLons.push(
          ring[index + 1] + fraction * (ring[index - 1] - ring[index + 1]),
        );
      }
    }
  }
  return crossingLons;
}

/** Applies the even-odd rule, so a position in a hole is outside. */
export function isInsideRings(
  rings: readonly Ring[],
  lat: number,
  lon: number,
): boolean {
  const crossingLons = getCrossingLons(rings, lat);
  let isInside = false;
  for (let index = 0; index < crossingLons.length; index++) {
    if (crossingLons[index] > lon) {
      isInside = !isInside;
    }
  }
  return isInside;
}
