import {
  findNearestPoint,
  getCrossProduct,
  getDirection,
  getDotProduct,
  getPointAtLength,
} from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import { findNearestEdge } from './nearestEdge';
import type { PlacedTraversal, RouteLine } from './routeLine';
import type {
  DistanceRange,
  Maneuver,
  RouteStep,
  StreetSide,
} from './routeOption';
import type { StreetEdge } from './streetGraph';

/** A shorter stretch is a jog, and joins the step before it. */
const MIN_STEP_LENGTH_M = 45;
/** Consecutive jogs longer than this together are one step of their own. */
const MAX_JOG_RUN_LENGTH_M = 80;
/** A shorter link is part of a junction, and says nothing about the street. */
const MIN_DESCRIBED_LINK_LENGTH_M = 8;
/** The heading at each end of a stretch is measured over this length. */
const HEADING_LENGTH_M = 45;
const MIN_SLIGHT_TURN_DEG = 30;
const MIN_TURN_DEG = 55;
/** An unnamed path this close to a street, and about parallel, is its sidewalk. */
const MAX_SIDEWALK_DISTANCE_M = 20;
const MIN_PARALLEL_COSINE = 0.85;

type Street = Pick<RouteStep, 'streetName' | 'side'>;
type Stretch = Street & DistanceRange;

function getPointAt(line: RouteLine, distanceM: number): PlanarPoint {
  return getPointAtLength(line.points, line.lengthsM, distanceM);
}

function getOppositeSide(side: StreetSide): StreetSide {
  return side === 'left' ? 'right' : 'left';
}

/** Narrows `edges` to a strip around `line`, so that each lookup scans few of them. */
function findEdgesNearLine(
  edges: readonly StreetEdge[],
  { points }: RouteLine,
): StreetEdge[] {
  const axis = getDirection(points[0], points[points.length - 1]);
  const getLeftM = (point: PlanarPoint) => getCrossProduct(axis, point);
  const minLeftM = Math.min(...points.map(getLeftM)) - MAX_SIDEWALK_DISTANCE_M;
  const maxLeftM = Math.max(...points.map(getLeftM)) + MAX_SIDEWALK_DISTANCE_M;
  return edges.filter(({ from, lengthM }) => {
    const leftM = getLeftM(from.point);
    return leftM + lengthM >= minLeftM && leftM - lengthM <= maxLeftM;
  });
}

function findParallelStreet(
  line: RouteLine,
  { startM, endM }: DistanceRange,
  namedEdges: readonly StreetEdge[],
): Street {
  const middle = getPointAt(line, (startM + endM) / 2);
  const edge = findNearestEdge(
    namedEdges,
    middle,
    MAX_SIDEWALK_DISTANCE_M,
  )?.edge;
  if (edge) {
    const { point, segmentIndex } = findNearestPoint(edge.points, middle);
    const heading = getDirection(
      getPointAt(line, startM),
      getPointAt(line, endM),
    );
    const axis = getDirection(
      edge.points[segmentIndex],
      edge.points[segmentIndex + 1],
    );
    if (Math.abs(getDotProduct(heading, axis)) >= MIN_PARALLEL_COSINE) {
      const outward = getDirection(point, middle);
      const side = getCrossProduct(heading, outward) > 0 ? 'left' : 'right';
      return {
        streetName: edge.way.name,
        side: edge.way.sidewalks === 'centerline' ? null : side,
      };
    }
  }
  return { streetName: null, side: null };
}

function describeTraversal(
  line: RouteLine,
  traversal: PlacedTraversal,
  namedEdges: readonly StreetEdge[],
): Stretch {
  const { link, isForward, startM, endM } = traversal;
  const { name, isCovered } = link.edge.way;
  if (name === null && link.side === null && !isCovered) {
    return { ...findParallelStreet(line, traversal, namedEdges), startM, endM };
  }
  const side =
    link.side && (isForward ? link.side : getOppositeSide(link.side));
  return { streetName: name, side, startM, endM };
}

/** Returns the change of heading between two stretches. Left is positive. */
function getTurnDeg(line: RouteLine, before: Stretch, after: Stretch): number {
  const inbound = getDirection(
    getPointAt(line, Math.max(before.startM, before.endM - HEADING_LENGTH_M)),
    getPointAt(line, before.endM),
  );
  const outbound = getDirection(
    getPointAt(line, after.startM),
    getPointAt(line, Math.min(after.endM, after.startM + HEADING_LENGTH_M)),
  );
  const turnRad = Math.atan2(
    getCrossProduct(inbound, outbound),
    getDotProduct(inbound, outbound),
  );
  return (turnRad * 180) / Math.PI;
}

/** Returns null when `after` merely continues `before`. */
function getManeuver(
  line: RouteLine,
  before: Stretch,
  after: Stretch,
): Maneuver | null {
  const turnDeg = getTurnDeg(line, before, after);
  if (Math.abs(turnDeg) >= MIN_TURN_DEG) {
    return turnDeg > 0 ? 'left' : 'right';
  }
  if (before.streetName === after.streetName) {
    const changesSide = before.side && after.side && before.side !== after.side;
    return changesSide ? 'cross' : null;
  }
  if (Math.abs(turnDeg) >= MIN_SLIGHT_TURN_DEG) {
    return turnDeg > 0 ? 'slightLeft' : 'slightRight';
  }
  return 'straight';
}

function mergeContinuations(
  line: RouteLine,
  stretches: readonly Stretch[],
): Stretch[] {
  const merged: Stretch[] = [];
  for (const stretch of stretches) {
    const last = merged[merged.length - 1];
    if (last && getManeuver(line, last, stretch) === null) {
      const side = last.side ?? stretch.side;
      merged[merged.length - 1] = { ...last, side, endM: stretch.endM };
    } else {
      merged.push(stretch);
    }
  }
  return merged;
}

function getStretchLengthM({ startM, endM }: DistanceRange): number {
  return endM - startM;
}

/** Drops the shortest jog first, because its neighbours may then merge into one step. */
function removeJogs(line: RouteLine, stretches: readonly Stretch[]): Stretch[] {
  let remaining = mergeContinuations(line, stretches);
  while (remaining.length > 1) {
    const lengthsM = remaining.map(getStretchLengthM);
    const shortestM = Math.min(...lengthsM);
    if (shortestM >= MIN_STEP_LENGTH_M) {
      break;
    }
    const jogIndex = lengthsM.indexOf(shortestM);
    const startM = remaining[jogIndex - 1]?.endM ?? 0;
    const endM = remaining[jogIndex + 1]?.startM ?? line.distanceM;
    if (endM - startM > MAX_JOG_RUN_LENGTH_M) {
      remaining[jogIndex] = { ...remaining[jogIndex], startM, endM };
    } else {
      remaining.splice(jogIndex, 1);
    }
    remaining = mergeContinuations(line, remaining);
  }
  return remaining;
}

/** Returns the steps of `line`. They cover it without gaps and end with 'arrive'. */
export function buildSteps(
  line: RouteLine,
  namedEdges: readonly StreetEdge[],
): RouteStep[] {
  const described = line.traversals.filter(
    traversal =>
      !traversal.link.isCrossing &&
      getStretchLengthM(traversal) >= MIN_DESCRIBED_LINK_LENGTH_M,
  );
  const nearbyEdges = findEdgesNearLine(namedEdges, line);
  const stretches = removeJogs(
    line,
    (described.length > 0 ? described : line.traversals).map(traversal =>
      describeTraversal(line, traversal, nearbyEdges),
    ),
  );
  // A step begins where the previous stretch ends, so its cue comes before the jog or crossing.
  const boundariesM = [
    0,
    ...stretches.slice(0, -1).map(({ endM }) => endM),
    line.distanceM,
  ];
  const steps = stretches.map(
    (stretch, index): RouteStep => ({
      maneuver:
        index === 0
          ? 'depart'
          : getManeuver(line, stretches[index - 1], stretch) ?? 'straight',
      streetName: stretch.streetName,
      side: stretch.side,
      startDistanceM: boundariesM[index],
      distanceM: boundariesM[index + 1] - boundariesM[index],
    }),
  );
  return [
    ...steps,
    {
      maneuver: 'arrive',
      streetName: null,
      side: null,
      startDistanceM: line.distanceM,
      distanceM: 0,
    },
  ];
}
