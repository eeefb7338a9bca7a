/** The parts that flowers, buds and fruit are built from. Each has its origin where the stem meets it. */
import { darkenColor, lightenColor } from '../colors';
import { createFill, type Drawing, type Shape } from '../drawing';
import {
  scatterPoints,
  spreadAngles,
  spreadValues,
  traceDots,
  traceEllipse,
  traceLeaf,
  tracePetal,
  type Point,
} from '../paths';
import { LEAF_COLORS, POLLEN_COLOR } from './plantModel';

export const ORIGIN: Point = [0, 0];

interface PetalRing {
  count: number;
  length: number;
  width: number;
  firstDeg?: number;
  isPointed?: boolean;
}

export function createPetalRing(
  color: string,
  { count, length, width, firstDeg = 0, isPointed = false }: PetalRing,
): Shape {
  const trace = isPointed ? traceLeaf : tracePetal;
  return createFill(
    color,
    ...spreadAngles(count, firstDeg).map(angleDeg =>
      trace(ORIGIN, angleDeg, length, width),
    ),
  );
}

export function createDisc(color: string, radius: number): Drawing {
  return [
    createFill(darkenColor(color, 0.22), traceEllipse(ORIGIN, radius)),
    createFill(
      color,
      traceEllipse([-radius * 0.12, -radius * 0.14], radius * 0.8),
    ),
  ];
}

/** A closed bud in the flower's `color`. */
export function createBud(color: string): Drawing {
  return [
    createFill(color, tracePetal([0, 1], 0, 16, 10)),
    createFill(
      LEAF_COLORS.deep,
      traceLeaf([0, 2], -28, 12, 5),
      traceLeaf([0, 2], 28, 12, 5),
    ),
  ];
}

export function createBlossom(color: string, radius: number): Drawing {
  return [
    createPetalRing(color, { count: 5, length: radius, width: radius * 0.95 }),
    createFill(POLLEN_COLOR, traceEllipse(ORIGIN, radius * 0.28)),
  ];
}

/** A ball of florets. */
export function createGlobe(
  color: string,
  radius: number,
  floretCount: number,
): Drawing {
  const floretRadius = (radius * 0.8) / Math.sqrt(floretCount);
  const florets = scatterPoints(ORIGIN, floretCount, radius);
  const isLit = ([x, y]: Point) => x * 0.6 + y < radius * 0.15;
  return [
    createFill(darkenColor(color, 0.35), traceEllipse(ORIGIN, radius * 0.95)),
    createFill(
      color,
      traceDots(
        florets.filter(point => !isLit(point)),
        floretRadius,
      ),
    ),
    createFill(
      lightenColor(color, 0.38),
      traceDots(florets.filter(isLit), floretRadius),
    ),
  ];
}

/** Rows of florets that narrow upward, paling toward the tip. */
export function createSpike(
  color: string,
  length: number,
  width: number,
): Drawing {
  const rowCount = Math.round(length / 4.2);
  const traceRows = (sides: number[]) =>
    spreadValues(0, 1, rowCount).flatMap(fraction => {
      const taper = 1 - fraction * 0.68;
      return sides.map(side =>
        traceEllipse(
          [
            side * width * 0.3 * taper,
            -fraction * length - (side === 0 ? 1.5 : 0),
          ],
          width * 0.27 * taper + 0.5,
          2.5,
          -side * 25,
        ),
      );
    });
  return [
    createFill(darkenColor(color, 0.15), ...traceRows([-1, 1])),
    createFill(lightenColor(color, 0.3), ...traceRows([0])),
  ];
}

export function createCup(color: string): Drawing {
  return [
    createFill(darkenColor(color, 0.3), tracePetal([0, 2], 0, 27, 14)),
    createFill(color, 'M0 2C14 2 14-14 11-24C2-20-5-10 0 2Z'),
    createFill(
      lightenColor(color, 0.2),
      'M0 2C-14 2-14-14-11-24C0-19 8-6 0 2Z',
    ),
  ];
}

export function createFruit(
  color: string,
  radiusX: number,
  radiusY: number,
): Drawing {
  return [
    createFill(color, traceEllipse(ORIGIN, radiusX, radiusY)),
    createFill(
      lightenColor(color, 0.6),
      traceEllipse([-radiusX * 0.35, -radiusY * 0.35], radiusX * 0.25),
    ),
  ];
}
