import { getLengthM, interpolatePoint } from '../../src/lib/geo/polyline';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { Range } from './random';

/** Convex, without a repeated last vertex. Empty when clipped away. */
export type Polygon = PlanarPoint[];

/** The points whose projection on the unit vector `normal` is at least `offsetM`. */
export interface HalfPlane {
  normal: PlanarPoint;
  offsetM: number;
}

const EDGE_TOLERANCE_M = 1e-6;

/** `angleRad` is counterclockwise from east. */
export function getUnitVector(angleRad: number): PlanarPoint {
  return [Math.cos(angleRad), Math.sin(angleRad)];
}

export function getPerpendicular(direction: PlanarPoint): PlanarPoint {
  return [-direction[1], direction[0]];
}

export function projectOnto(point: PlanarPoint, axis: PlanarPoint): number {
  return point[0] * axis[0] + point[1] * axis[1];
}

export function movePoint(
  point: PlanarPoint,
  direction: PlanarPoint,
  distanceM: number,
): PlanarPoint {
  return [
    point[0] + direction[0] * distanceM,
    point[1] + direction[1] * distanceM,
  ];
}

export function createHalfPlane(
  edgePoint: PlanarPoint,
  normal: PlanarPoint,
): HalfPlane {
  return { normal, offsetM: projectOnto(edgePoint, normal) };
}

export function invertHalfPlane({ normal, offsetM }: HalfPlane): HalfPlane {
  return { normal: [-normal[0], -normal[1]], offsetM: -offsetM };
}

export function insetHalfPlane(plane: HalfPlane, insetM: number): HalfPlane {
  return { normal: plane.normal, offsetM: plane.offsetM + insetM };
}

/** Returns the distance from the edge of `plane`, negative outside it. */
export function getDepthM(point: PlanarPoint, plane: HalfPlane): number {
  return projectOnto(point, plane.normal) - plane.offsetM;
}

export function clipPolygon(polygon: Polygon, plane: HalfPlane): Polygon {
  const clipped: Polygon = [];
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const fromDepthM = getDepthM(from, plane);
    const toDepthM = getDepthM(to, plane);
    if (fromDepthM >= 0) {
      clipped.push(from);
    }
    if (fromDepthM * toDepthM < 0) {
      clipped.push(
        interpolatePoint(from, to, fromDepthM / (fromDepthM - toDepthM)),
      );
    }
  });
  return clipped;
}

/** Returns the part of `polygon` whose projection on `axis` lies within the range. */
export function slicePolygon(
  polygon: Polygon,
  axis: PlanarPoint,
  [minM, maxM]: Range,
): Polygon {
  return clipPolygon(
    clipPolygon(polygon, { normal: axis, offsetM: minM }),
    invertHalfPlane({ normal: axis, offsetM: maxM }),
  );
}

export function getVerticesOnEdge(polygon: Polygon, plane: HalfPlane): Polygon {
  return polygon.filter(
    point => Math.abs(getDepthM(point, plane)) < EDGE_TOLERANCE_M,
  );
}

export function getExtent(polygon: Polygon, axis: PlanarPoint): Range {
  const projections = polygon.map(point => projectOnto(point, axis));
  return [Math.min(...projections), Math.max(...projections)];
}

export function getAreaM2(polygon: Polygon): number {
  const doubleArea = polygon.reduce((sum, from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    return sum + from[0] * to[1] - to[0] * from[1];
  }, 0);
  return Math.abs(doubleArea) / 2;
}

/** Returns the middle of the perimeter, which short edges barely move. */
export function getCenter(polygon: Polygon): PlanarPoint {
  let weightedSum: PlanarPoint = [0, 0];
  let perimeterM = 0;
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const lengthM = getLengthM(from, to);
    const midpoint = interpolatePoint(from, to, 0.5);
    weightedSum = movePoint(weightedSum, midpoint, lengthM);
    perimeterM += lengthM;
  });
  return [weightedSum[0] / perimeterM, weightedSum[1] / perimeterM];
}

/** Returns `vertexCount` points around `center`, at the radius given for each angle. */
export function createLoop(
  center: PlanarPoint,
  vertexCount: number,
  getRadiusM: (angleRad: number) => number,
): PlanarPoint[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return movePoint(center, getUnitVector(angleRad), getRadiusM(angleRad));
  });
}

export function closeRing(ring: PlanarPoint[]): PlanarPoint[] {
  return [...ring, ring[0]];
}
