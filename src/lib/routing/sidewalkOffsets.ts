import { getLengthM } from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import type { StreetWay } from '../osm/streets';
import type { ShadowIndex } from '../sun/shadowIndex';
import type { StreetSide } from './routeOption';
import type { StreetEdge } from './streetGraph';

const PROBE_SPACING_M = 12;
/** The gap kept between a sidewalk's line and a wall. */
const WALL_CLEARANCE_M = 0.5;
const NARROWING_STEP_M = 1;

/** A covered street is a passage through a building, with no room for two sides. */
export function hasSides(way: StreetWay): boolean {
  return way.sidewalks !== 'centerline' && !way.isCovered;
}

/**
 * Returns how far the sidewalk on `side` of `edge` lies from the centreline:
 * the street class's offset, narrowed until the whole edge is clear of walls.
 */
export function findSidewalkOffsetM(
  { points, way }: StreetEdge,
  side: StreetSide,
  { isInsideFootprint }: ShadowIndex,
): number {
  const leftSign = side === 'left' ? 1 : -1;
  let offsetM = way.sidewalkOffsetM;

  function narrowAlongSegment(from: PlanarPoint, to: PlanarPoint): void {
    const segmentM = getLengthM(from, to);
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    const normalX = (-dy / segmentM) * leftSign;
    const normalY = (dx / segmentM) * leftSign;
    const probeCount = Math.round(segmentM / PROBE_SPACING_M);
    for (let probeIndex = 0; probeIndex < probeCount; probeIndex++) {
      const ratio = (probeIndex + 0.5) / probeCount;
      const x = from[0] + dx * ratio;
      const y = from[1] + dy * ratio;
      let probeM = offsetM + WALL_CLEARANCE_M;
      while (
        probeM > 0 &&
        isInsideFootprint(x + normalX * probeM, y + normalY * probeM)
      ) {
        probeM -= NARROWING_STEP_M;
      }
      // A footprint that covers the centreline as well is a data error, not a wall.
      if (probeM > 0) {
        offsetM = probeM - WALL_CLEARANCE_M;
      }
    }
  }

  for (let index = 1; index < points.length; index++) {
    narrowAlongSegment(points[index - 1], points[index]);
  }
  return offsetM;
}
