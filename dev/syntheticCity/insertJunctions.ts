import Flatbush from 'flatbush';
import { interpolatePoint } from '../../src/lib/geo/polyline';
import type { PlanarPoint } from '../../src/lib/geo/projection';

interface Segment {
  from: PlanarPoint;
  to: PlanarPoint;
}

/** Lets a segment that ends on another one count as meeting it, despite rounding. */
const FRACTION_TOLERANCE = 1e-6;
const BOX_MARGIN_M = 0.01;

function getBox({ from, to }: Segment) {
  return [
    Math.min(from[0], to[0]) - BOX_MARGIN_M,
    Math.min(from[1], to[1]) - BOX_MARGIN_M,
    Math.max(from[0], to[0]) + BOX_MARGIN_M,
    Math.max(from[1], to[1]) + BOX_MARGIN_M,
  ] as const;
}

/** Returns how far along `a` it meets `b`, from 0 to 1, or null if it does not. */
function findCrossingFraction(a: Segment, b: Segment): number | null {
  const ax = a.to[0] - a.from[0];
  const ay = a.to[1] - a.from[1];
  const bx = b.to[0] - b.from[0];
  const by = b.to[1] - b.from[1];
  const determinant = ax * by - ay * bx;
  if (Math.abs(determinant) < FRACTION_TOLERANCE) {
    return null;
  }
  const dx = b.from[0] - a.from[0];
  const dy = b.from[1] - a.from[1];
  const fractions = [dx * by - dy * bx, dx * ay - dy * ax].map(
    numerator => numerator / determinant,
  );
  const isOnBoth = fractions.every(
    fraction => Math.abs(fraction - 0.5) <= 0.5 + FRACTION_TOLERANCE,
  );
  return isOnBoth ? fractions[0] : null;
}

/** Returns `polylines` with a vertex added wherever one meets another. */
export function insertJunctions(polylines: PlanarPoint[][]): PlanarPoint[][] {
  const segmentLists = polylines.map(points =>
    points.slice(1).map((to, index) => ({ from: points[index], to })),
  );
  const segments = segmentLists.flat();
  const segmentIndex = new Flatbush(segments.length);
  segments.forEach(segment => segmentIndex.add(...getBox(segment)));
  segmentIndex.finish();

  function findJunctions(segment: Segment): PlanarPoint[] {
    return segmentIndex
      .search(...getBox(segment))
      .flatMap(index => findCrossingFraction(segment, segments[index]) ?? [])
      .sort((a, b) => a - b)
      .map(fraction => interpolatePoint(segment.from, segment.to, fraction));
  }

  return segmentLists.map(list => [
    list[0].from,
    ...list.flatMap(segment => [...findJunctions(segment), segment.to]),
  ]);
}
