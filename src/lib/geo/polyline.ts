import type { PlanarPoint } from './projection';

// These functions run in the route search's inner loops, on an engine without a JIT.
// They index points because array destructuring allocates an iterator there.

interface NearestPoint {
  point: PlanarPoint;
  distanceM: number;
  segmentIndex: number;
  alongSegmentM: number;
}

export function getLengthM(from: PlanarPoint, to: PlanarPoint): number {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  return Math.sqrt(dx * dx + dy * dy);
}

export function getDotProduct(a: PlanarPoint, b: PlanarPoint): number {
  return a[0] * b[0] + a[1] * b[1];
}

/** Positive when `b` points to the left of `a`. */
export function getCrossProduct(a: PlanarPoint, b: PlanarPoint): number {
  return a[0] * b[1] - a[1] * b[0];
}

export function interpolatePoint(
  from: PlanarPoint,
  to: PlanarPoint,
  ratio: number,
): PlanarPoint {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

export function getPolylineLengthM(points: readonly PlanarPoint[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getLengthM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Returns the length of the polyline up to each of its points. */
export function getCumulativeLengthsM(
  points: readonly PlanarPoint[],
): number[] {
  const lengthsM = [0];
  for (let index = 1; index < points.length; index++) {
    lengthsM.push(
      lengthsM[index - 1] + getLengthM(points[index - 1], points[index]),
    );
  }
  return lengthsM;
}

/** Returns the point `lengthM` along the polyline, clamped to its ends. */
export function getPointAtLength(
  points: readonly PlanarPoint[],
  cumulativeLengthsM: readonly number[],
  lengthM: number,
): PlanarPoint {
  let low = 0;
  let high = points.length - 1;
  if (lengthM <= 0 || lengthM >= cumulativeLengthsM[high]) {
    return points[lengthM <= 0 ? low : high];
  }
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (cumulativeLengthsM[middle] <= lengthM) {
      low = middle;
    } else {
      high = middle;
    }
  }
  const ratio =
    (lengthM - cumulativeLengthsM[low]) /
    (cumulativeLengthsM[high] - cumulativeLengthsM[low]);
  return interpolatePoint(points[low], points[high], ratio);
}

/** Returns where the point nearest to `target` lies on the segment, from 0 to 1. */
function getNearestRatio(
  from: PlanarPoint,
  to: PlanarPoint,
  target: PlanarPoint,
): number {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const dotProduct = (target[0] - from[0]) * dx + (target[1] - from[1]) * dy;
  return dotProduct <= 0 ? 0 : Math.min(dotProduct / (dx * dx + dy * dy), 1);
}

export function getDistanceToSegmentM(
  from: PlanarPoint,
  to: PlanarPoint,
  target: PlanarPoint,
): number {
  const ratio = getNearestRatio(from, to, target);
  return getLengthM(interpolatePoint(from, to, ratio), target);
}

/** Returns the point nearest to `target` on a polyline of at least two points. */
export function findNearestPoint(
  points: readonly PlanarPoint[],
  target: PlanarPoint,
): NearestPoint {
  let segmentIndex = 0;
  let distanceM = Infinity;
  for (let index = 0; index < points.length - 1; index++) {
    const candidateM = getDistanceToSegmentM(
      points[index],
      points[index + 1],
      target,
    );
    if (candidateM < distanceM) {
      distanceM = candidateM;
      segmentIndex = index;
    }
  }
  const from = points[segmentIndex];
  const to = points[segmentIndex + 1];
  const point = interpolatePoint(from, to, getNearestRatio(from, to, target));
  return {
    point,
    distanceM,
    segmentIndex,
    alongSegmentM: getLengthM(from, point),
  };
}

/** Returns the unit vector from `from` to `to`, or east when they coincide. */
export function getDirection(from: PlanarPoint, to: PlanarPoint): PlanarPoint {
  const lengthM = getLengthM(from, to);
  return lengthM === 0
    ? [1, 0]
    : [(to[0] - from[0]) / lengthM, (to[1] - from[1]) / lengthM];
}

/** Returns the part of the polyline between two lengths. `startM` is less than `endM`. */
export function slicePolyline(
  points: readonly PlanarPoint[],
  startM: number,
  endM: number,
): PlanarPoint[] {
  const lengthsM = getCumulativeLengthsM(points);
  const slice = [getPointAtLength(points, lengthsM, startM)];
  for (let index = 1; index < points.length - 1; index++) {
    if (lengthsM[index] > startM && lengthsM[index] < endM) {
      slice.push(points[index]);
    }
  }
  slice.push(getPointAtLength(points, lengthsM, endM));
  return slice;
}

/** Returns the polyline moved sideways. A positive `leftM` moves it to the left. */
export function offsetPolyline(
  points: readonly PlanarPoint[],
  leftM: number,
): PlanarPoint[] {
  const offsetPoints: PlanarPoint[] = [];
  let before = getDirection(points[0], points[1]);
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const after =
      index > 0 && index < points.length - 1
        ? getDirection(point, points[index + 1])
        : before;
    // The lower bound shortens the mitre at bends sharper than a right angle.
    const scale =
      leftM / Math.max(1 + before[0] * after[0] + before[1] * after[1], 1);
    offsetPoints.push([
      point[0] - (before[1] + after[1]) * scale,
      point[1] + (before[0] + after[0]) * scale,
    ]);
    before = after;
  }
  return offsetPoints;
}

/** Returns the centres of equal pieces of the polyline, each about `spacingM` long. */
export function samplePolyline(
  points: readonly PlanarPoint[],
  lengthM: number,
  spacingM: number,
): PlanarPoint[] {
  const sampleCount = Math.max(1, Math.round(lengthM / spacingM));
  const pieceM = lengthM / sampleCount;
  const samples: PlanarPoint[] = [];
  let aheadM = pieceM / 2;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const segmentM = getLengthM(from, to);
    for (; aheadM < segmentM; aheadM += pieceM) {
      samples.push(interpolatePoint(from, to, aheadM / segmentM));
    }
    aheadM -= segmentM;
  }
  return samples;
}
