import { getDirection } from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import type { StreetSide } from './routeOption';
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

/** Returns the unit vector along which `edge` leaves `junction`. */
export function getArmDirection(
  junction: Junction,
  edge: StreetEdge,
): PlanarPoint {
  const { from, points } = edge;
  return getDirection(
    junction.point,
    points[from === junction ? 1 : points.length - 2],
  );
}

function createArm(junction: Junction, edge: StreetEdge): Arm {
  const direction = getArmDirection(junction, edge);
  const angleRad = Math.atan2(direction[1], direction[0]);
  return { edge, isOutgoing: edge.from === junction, direction, angleRad };
}

/** Returns the streets with two sides at `junction`, counter-clockwise. */
export function getStreetArms(junction: Junction): Arm[] {
  return junction.edges
    .filter(edge => hasSides(edge.way))
    .map(edge => createArm(junction, edge))
    .sort((a, b) => a.angleRad - b.angleRad);
}

/**
 * Returns the corner at which `side` of `edge` ends, or a path when `side` is
 * null. Corner i lies between street arms i and i + 1.
 */
export function getCornerIndex(
  junction: Junction,
  streetArms: readonly Arm[],
  edge: StreetEdge,
  side: StreetSide | null,
): number {
  let nextArmIndex: number;
  if (side === null) {
    const { angleRad } = createArm(junction, edge);
    nextArmIndex = streetArms.filter(arm => arm.angleRad <= angleRad).length;
  } else {
    const armIndex = streetArms.findIndex(arm => arm.edge === edge);
    const isOutwardLeft = (edge.from === junction) === (side === 'left');
    nextArmIndex = isOutwardLeft ? armIndex + 1 : armIndex;
  }
  return (nextArmIndex + streetArms.length - 1) % streetArms.length;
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
