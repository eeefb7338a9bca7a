import type { PlanarPoint } from '../geo/projection';
import { getDirection } from './polyline';
import { hasSides } from './sidewalkOffsets';
import type { Junction, StreetEdge } from './streetGraph';

/** Below this sine of the angle between two streets, their sidewalks meet too far away. */
const MIN_INTERSECTION_SINE = 0.5;
/** The furthest a corner lies from its junction, in sidewalk offsets. */
const MAX_MITER_RATIO = 2.5;
const FULL_TURN_RAD = 2 * Math.PI;

/** An edge as seen from one of its junctions, looking outward. */
export interface Arm {
  edge: StreetEdge;
  /** True when the edge's own direction leads away from the junction. */
  isOutgoing: boolean;
  direction: PlanarPoint;
  /** Counter-clockwise from east. */
  angleRad: number;
}

export function createArm(junction: Junction, edge: StreetEdge): Arm {
  const isOutgoing = edge.from === junction;
  const nextPoint = edge.points[isOutgoing ? 1 : edge.points.length - 2];
  const direction = getDirection(junction.point, nextPoint);
  const angleRad = Math.atan2(direction[1], direction[0]);
  return { edge, isOutgoing, direction, angleRad };
}

/** Returns the streets with two sides at `junction`, counter-clockwise. */
export function getStreetArms(junction: Junction): Arm[] {
  return junction.edges
    .filter(edge => hasSides(edge.way))
    .map(edge => createArm(junction, edge))
    .sort((a, b) => a.angleRad - b.angleRad);
}

/**
 * Returns the corner that a path leaving at `angleRad` starts from.
 * Corner i lies between street arms i and i + 1.
 */
export function getCornerIndex(
  streetArms: readonly Arm[],
  angleRad: number,
): number {
  let cornerIndex = streetArms.length - 1;
  for (let index = 0; index < streetArms.length; index++) {
    if (streetArms[index].angleRad <= angleRad) {
      cornerIndex = index;
    }
  }
  return cornerIndex;
}

/** Returns where the left sidewalk of `arm` meets the right one of `nextArm`. */
export function getCornerPoint(
  center: PlanarPoint,
  arm: Arm,
  offsetM: number,
  nextArm: Arm,
  nextOffsetM: number,
): PlanarPoint {
  const gapRad =
    (nextArm.angleRad - arm.angleRad + FULL_TURN_RAD) % FULL_TURN_RAD;
  const sine = Math.sin(gapRad);
  if (Math.abs(sine) >= MIN_INTERSECTION_SINE) {
    const alongM = (nextOffsetM + offsetM * Math.cos(gapRad)) / sine;
    const { direction } = arm;
    return [
      center[0] + direction[0] * alongM - direction[1] * offsetM,
      center[1] + direction[1] * alongM + direction[0] * offsetM,
    ];
  }
  const distanceM =
    Math.min(offsetM, nextOffsetM) *
    Math.min(1 / Math.sin(gapRad / 2), MAX_MITER_RATIO);
  const bisectorRad = arm.angleRad + gapRad / 2;
  return [
    center[0] + Math.cos(bisectorRad) * distanceM,
    center[1] + Math.sin(bisectorRad) * distanceM,
  ];
}
