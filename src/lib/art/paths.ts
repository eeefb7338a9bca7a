/**
 * Builders of SVG path data. y points down, and angles are degrees clockwise from
 * up. Closed paths all wind clockwise, so that they can overlap within one fill.
 */
export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
const CIRCLE_CONTROL_RATIO = 0.5523;
const GOLDEN_ANGLE_DEG = 137.508;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPoints(points: readonly Point[]): string {
  return points
    .map(([x, y]) => `${roundToTenth(x)} ${roundToTenth(y)}`)
    .join(' ');
}

/** Returns `offset` rotated by `angleDeg` and added to `origin`. */
function offsetPoint(origin: Point, angleDeg: number, offset: Point): Point {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return [
    origin[0] + offset[0] * cosine - offset[1] * sine,
    origin[1] + offset[0] * sine + offset[1] * cosine,
  ];
}

export function movePoint(
  origin: Point,
  angleDeg: number,
  distance: number,
): Point {
  return offsetPoint(origin, angleDeg, [0, -distance]);
}

/** Returns `count` evenly spaced values from `first` to `last`. */
export function spreadValues(
  first: number,
  last: number,
  count: number,
): number[] {
  return Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / Math.max(count - 1, 1),
  );
}

export function spreadAngles(count: number, firstDeg = 0): number[] {
  return spreadValues(firstDeg, firstDeg + 360 - 360 / count, count);
}

/** Returns `count` points that cover an ellipse evenly without forming rows. */
export function scatterPoints(
  [x, y]: Point,
  count: number,
  radiusX: number,
  radiusY = radiusX,
): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt((index + 0.3) / count);
    const [unitX, unitY] = movePoint(
      [0, 0],
      index * GOLDEN_ANGLE_DEG,
      distance,
    );
    return [x + unitX * radiusX, y + unitY * radiusY];
  });
}

/** Traces cubic curves through `offsets`, rotated by `angleDeg` around `origin`. */
function traceCurves(
  origin: Point,
  angleDeg: number,
  offsets: readonly Point[],
): string {
  const [start, ...rest] = offsets.map(offset =>
    offsetPoint(origin, angleDeg, offset),
  );
  return `M${formatPoints([start])}C${formatPoints(rest)}Z`;
}

export function traceEllipse(
  center: Point,
  radiusX: number,
  radiusY = radiusX,
  angleDeg = 0,
): string {
  const controlX = radiusX * CIRCLE_CONTROL_RATIO;
  const controlY = radiusY * CIRCLE_CONTROL_RATIO;
  // prettier-ignore
  return traceCurves(center, angleDeg, [
    [0, -radiusY],
    [controlX, -radiusY], [radiusX, -controlY], [radiusX, 0],
    [radiusX, controlY], [controlX, radiusY], [0, radiusY],
    [-controlX, radiusY], [-radiusX, controlY], [-radiusX, 0],
    [-radiusX, -controlY], [-controlX, -radiusY], [0, -radiusY],
  ]);
}

/** Each dot is two half-circle arcs, which cost far less to build and to parse than curves. */
export function traceDots(centers: readonly Point[], radius: number): string {
  const arcRadius = roundToTenth(radius);
  const arc = `a${arcRadius} ${arcRadius} 0 0 1 0 `;
  const circle = `${arc}${2 * arcRadius}${arc}${-2 * arcRadius}Z`;
  return centers
    .map(([x, y]) => `M${formatPoints([[x, y - arcRadius]])}${circle}`)
    .join('');
}

/** Traces a pointed leaf. `bend` moves its tip sideways, clockwise when positive. */
export function traceLeaf(
  base: Point,
  angleDeg: number,
  length: number,
  width: number,
  bend = 0,
): string {
  // prettier-ignore
  return traceCurves(base, angleDeg, [
    [0, 0],
    [-width * 0.8, -length * 0.25], [-width * 0.55, -length * 0.75], [bend, -length],
    [width * 0.55, -length * 0.75], [width * 0.8, -length * 0.25], [0, 0],
  ]);
}

/** Traces a petal that is narrow at `base` and round at its tip. */
export function tracePetal(
  base: Point,
  angleDeg: number,
  length: number,
  width: number,
): string {
  // prettier-ignore
  return traceCurves(base, angleDeg, [
    [0, 0],
    [-width * 0.5, -length * 0.3], [-width * 0.8, -length], [0, -length],
    [width * 0.8, -length], [width * 0.5, -length * 0.3], [0, 0],
  ]);
}

export function traceLine(...points: Point[]): string {
  return `M${formatPoints(points)}`;
}

export function traceArc(start: Point, control: Point, end: Point): string {
  return `M${formatPoints([start])}Q${formatPoints([control, end])}`;
}

/** Returns the point of `traceArc`'s curve at `fraction`, and its direction there. */
export function sampleArc(
  [start, control, end]: readonly [Point, Point, Point],
  fraction: number,
): { point: Point; angleDeg: number } {
  const interpolatePoint = (from: Point, to: Point): Point => [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
  const before = interpolatePoint(start, control);
  const after = interpolatePoint(control, end);
  const angle = Math.atan2(after[0] - before[0], before[1] - after[1]);
  return {
    point: interpolatePoint(before, after),
    angleDeg: angle / RADIANS_PER_DEGREE,
  };
}

/** Traces a smooth closed curve inside the polygon of `points`. */
export function traceBlob(points: readonly Point[]): string {
  const getMidpoint = (index: number): Point => {
    const [from, to] = [points[index], points[(index + 1) % points.length]];
    return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  };
  const segments = points.flatMap((point, index) => [
    point,
    getMidpoint(index),
  ]);
  return `M${formatPoints([getMidpoint(points.length - 1)])}Q${formatPoints(
    segments,
  )}Z`;
}
