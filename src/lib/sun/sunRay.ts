import type { DegreeScale } from '../geo/projection';
import type { Ring } from '../geo/rings';
import type { ShadowCaster } from './buildingTile';
import { MAX_SHADOW_LENGTH_M } from './shadowReach';

/** The line from a point on the ground toward the sun. */
export interface SunRay extends DegreeScale {
  lat: number;
  lon: number;
  /** The same point in fractional tile coordinates. */
  tileX: number;
  tileY: number;
  /** The unit direction along the ground. */
  east: number;
  north: number;
  /** Metres of rise per metre of ground. */
  slope: number;
  /** A large footprint is in several cells, and its walls need testing only once. */
  missedCasters: ShadowCaster[];
}

/** Returns true when the first `lengthM` of `ray` cross a wall of `rings` or lie inside them. */
function doesRayMeetRings(
  ray: SunRay,
  rings: readonly Ring[],
  lengthM: number,
): boolean {
  const { lat, lon, east, north, metersPerLatDegree, metersPerLonDegree } = ray;
  const leftPerLat = east * metersPerLatDegree;
  const leftPerLon = -north * metersPerLonDegree;
  const rayLeftM = lat * leftPerLat + lon * leftPerLon;
  let isInside = false;
  for (let ringIndex = 0; ringIndex < rings.length; ringIndex++) {
    const ring = rings[ringIndex];
    let previousLeftM = ring[0] * leftPerLat + ring[1] * leftPerLon;
    let wasLeft = previousLeftM > rayLeftM;
    for (let index = 2, end = ring.length; index < end; index += 2) {
      const leftM = ring[index] * leftPerLat + ring[index + 1] * leftPerLon;
      if (leftM > rayLeftM !== wasLeft) {
        wasLeft = !wasLeft;
        const fraction = (rayLeftM - leftM) / (previousLeftM - leftM);
        const crossingLat =
          ring[index] + fraction * (ring[index - 2] - ring[index]);
        const crossingLon =
          ring[index + 1] + fraction * (ring[index - 1] - ring[index + 1]);
        const crossingM =
          (crossingLat - lat) * metersPerLatDegree * north +
          (crossingLon - lon) * metersPerLonDegree * east;
        if (crossingM > lengthM) {
          isInside = !isInside;
        } else if (crossingM >= 0) {
          return true;
        }
      }
      previousLeftM = leftM;
    }
  }
  return isInside;
}

/** Tests the `casters` of a grid cell, tallest first, which `ray` enters after `entryM`. */
export function isRayBlockedInCell(
  ray: SunRay,
  casters: readonly ShadowCaster[],
  entryM: number,
): boolean {
  const {
    lat,
    lon,
    east,
    north,
    slope,
    metersPerLatDegree,
    metersPerLonDegree,
  } = ray;
  const entryHeightM = entryM * slope;
  for (let index = 0; index < casters.length; index++) {
    const caster = casters[index];
    if (caster.heightM < entryHeightM) {
      return false;
    }
    const { radiusM } = caster;
    const eastM = (caster.centerLon - lon) * metersPerLonDegree;
    const northM = (caster.centerLat - lat) * metersPerLatDegree;
    const leftM = northM * east - eastM * north;
    if (leftM > radiusM || leftM < -radiusM) {
      continue;
    }
    const aheadM = eastM * east + northM * north;
    const lengthM = Math.min(caster.heightM / slope, MAX_SHADOW_LENGTH_M);
    if (
      aheadM < -radiusM ||
      aheadM > lengthM + radiusM ||
      ray.missedCasters.includes(caster)
    ) {
      continue;
    }
    if (doesRayMeetRings(ray, caster.rings, lengthM)) {
      return true;
    }
    ray.missedCasters.push(caster);
  }
  return false;
}
