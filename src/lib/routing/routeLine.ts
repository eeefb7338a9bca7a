import {
  getCumulativeLengthsM,
  getDirection,
  getDotProduct,
  getLengthM,
  interpolatePoint,
} from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import { simplifyLine } from '../geo/simplifyLine';
import type { ShadowIndex } from '../sun/shadowIndex';
import type { DistanceRange } from './routeOption';
import type { Traversal } from './sidewalkSearch';

/** A turn sharper than about 110 degrees, beside a segment this short, is an overshoot. */
const MAX_SPIKE_COSINE = -0.35;
const MAX_SPIKE_LENGTH_M = 8;
/** So is a reversal, sharper than about 160 degrees, beside a segment this short. */
const MAX_REVERSAL_COSINE = -0.94;
const MAX_REVERSAL_LENGTH_M = 30;
/** A walker steps across a gap this narrow rather than go this many times as far around it. */
const MAX_SHORTCUT_LENGTH_M = 9;
const MIN_HOOK_RATIO = 1.7;
const MAX_HOOK_LENGTH_M = 50;
const MIN_SEGMENT_LENGTH_M = 0.1;
const SIMPLIFICATION_TOLERANCE_M = 0.8;
const PLANAR_SCALE = { metersPerLatDegree: 1, metersPerLonDegree: 1 };

interface Vertex {
  point: PlanarPoint;
  /** Distance along the links, before any vertex is removed. */
  linkDistanceM: number;
}

export type PlacedTraversal = Traversal & DistanceRange;

/** The drawn line of a path, and the stretch of it that each link accounts for. */
export interface RouteLine {
  points: PlanarPoint[];
  lengthsM: number[];
  distanceM: number;
  traversals: PlacedTraversal[];
}

function isSpike(before: PlanarPoint, tip: PlanarPoint, after: PlanarPoint) {
  const shorterM = Math.min(getLengthM(before, tip), getLengthM(tip, after));
  if (shorterM > MAX_REVERSAL_LENGTH_M) {
    return false;
  }
  const inbound = getDirection(before, tip);
  const outbound = getDirection(tip, after);
  const maxCosine =
    shorterM > MAX_SPIKE_LENGTH_M ? MAX_REVERSAL_COSINE : MAX_SPIKE_COSINE;
  return getDotProduct(inbound, outbound) < maxCosine;
}

/** Returns the first of `kept` from which the line hooks or loops back to `vertex`, or -1. */
function findHookStart(
  kept: readonly Vertex[],
  vertex: Vertex,
  shadowIndex: ShadowIndex,
): number {
  let startIndex = -1;
  let aroundM = 0;
  let next = vertex.point;
  for (let index = kept.length - 1; index >= 0; index--) {
    const { point } = kept[index];
    aroundM += getLengthM(point, next);
    if (aroundM > MAX_HOOK_LENGTH_M) {
      break;
    }
    const gapM = getLengthM(point, vertex.point);
    if (
      gapM <= MAX_SHORTCUT_LENGTH_M &&
      aroundM > gapM * MIN_HOOK_RATIO &&
      !shadowIndex.isInsideFootprint(
        ...interpolatePoint(point, vertex.point, 0.5),
      )
    ) {
      startIndex = index;
    }
    next = point;
  }
  return startIndex;
}

/** Spikes, hooks and loops arise where junctions lie closer together than a street is wide. */
function removeKinks(
  points: readonly PlanarPoint[],
  shadowIndex: ShadowIndex,
): Vertex[] {
  const linkDistancesM = getCumulativeLengthsM(points);
  const kept: Vertex[] = [];
  const endsAt = (point: PlanarPoint) =>
    kept.length > 0 &&
    getLengthM(kept[kept.length - 1].point, point) < MIN_SEGMENT_LENGTH_M;

  points.forEach((point, index) => {
    if (endsAt(point)) {
      return;
    }
    const vertex = { point, linkDistanceM: linkDistancesM[index] };
    const hookStartIndex = findHookStart(kept, vertex, shadowIndex);
    if (hookStartIndex >= 0) {
      kept.length = hookStartIndex + 1;
    }
    while (
      kept.length >= 2 &&
      (endsAt(point) ||
        isSpike(
          kept[kept.length - 2].point,
          kept[kept.length - 1].point,
          point,
        ))
    ) {
      kept.pop();
    }
    kept.push(vertex);
  });
  return kept;
}

function simplifyVertices(vertices: readonly Vertex[]): Vertex[] {
  // The third coordinate carries the link distance through unchanged.
  return simplifyLine(
    vertices.map(({ point, linkDistanceM }) => [
      point[0],
      point[1],
      linkDistanceM,
    ]),
    SIMPLIFICATION_TOLERANCE_M,
    PLANAR_SCALE,
  ).map(position => ({
    point: [position[0], position[1]],
    linkDistanceM: position[2],
  }));
}

/** Joins the links of a path into one clean line. */
export function buildRouteLine(
  traversals: readonly Traversal[],
  shadowIndex: ShadowIndex,
): RouteLine {
  const linkPoints = traversals.flatMap(({ link, isForward }) =>
    isForward ? link.points : [...link.points].reverse(),
  );
  const vertices = simplifyVertices(removeKinks(linkPoints, shadowIndex));
  const points = vertices.map(({ point }) => point);
  const lengthsM = getCumulativeLengthsM(points);

  let vertexIndex = 1;
  let linkDistanceM = 0;
  let endM = 0;
  const placedTraversals = traversals.map(({ link, isForward }) => {
    const startM = endM;
    linkDistanceM += link.lengthM;
    while (
      vertexIndex < vertices.length - 1 &&
      vertices[vertexIndex].linkDistanceM < linkDistanceM
    ) {
      vertexIndex++;
    }
    const fromM = vertices[vertexIndex - 1].linkDistanceM;
    const toM = vertices[vertexIndex].linkDistanceM;
    const ratio =
      linkDistanceM < toM ? (linkDistanceM - fromM) / (toM - fromM) : 1;
    endM =
      lengthsM[vertexIndex - 1] +
      ratio * (lengthsM[vertexIndex] - lengthsM[vertexIndex - 1]);
    return { link, isForward, startM, endM };
  });
  return {
    points,
    lengthsM,
    distanceM: lengthsM[lengthsM.length - 1],
    traversals: placedTraversals,
  };
}
