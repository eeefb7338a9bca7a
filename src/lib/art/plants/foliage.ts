import { darkenColor, lightenColor } from '../colors';
import {
  createFill,
  createGroup,
  createStroke,
  type Drawing,
} from '../drawing';
import {
  movePoint,
  sampleArc,
  scatterPoints,
  spreadAngles,
  spreadValues,
  traceArc,
  traceDots,
  traceEllipse,
  traceLeaf,
  traceLine,
  type Point,
} from '../paths';

export type Arc = readonly [start: Point, control: Point, end: Point];
export type Lobe = readonly [x: number, y: number, radius: number];

interface LeafFan {
  count: number;
  /** The angle of the outermost leaves from the vertical. */
  spreadDeg: number;
  length: number;
  width: number;
}

/** Leaves that rise from the root, in two alternating tones. */
export function createLeafFan(
  color: string,
  { count, spreadDeg, length, width }: LeafFan,
): Drawing {
  const leaves = spreadValues(-spreadDeg, spreadDeg, count).map(angleDeg =>
    traceLeaf(
      [angleDeg / 14, 0],
      angleDeg,
      length * (1 - Math.abs(angleDeg) / 260),
      width,
      angleDeg / 9,
    ),
  );
  return [darkenColor(color), lightenColor(color, 0.12)].map((tone, parity) =>
    createFill(tone, ...leaves.filter((_, index) => index % 2 === parity)),
  );
}

export function createVeinedLeaf(
  color: string,
  base: Point,
  angleDeg: number,
  length: number,
  width: number,
): Drawing {
  return [
    createFill(color, traceLeaf(base, angleDeg, length, width)),
    createStroke(
      lightenColor(color),
      1,
      traceLine(base, movePoint(base, angleDeg, length * 0.72)),
    ),
  ];
}

/** Three round leaflets on a stalk at each of `tips`. */
export function createTrefoils(
  color: string,
  tips: readonly Point[],
  radius: number,
): Drawing {
  return [
    createStroke(
      darkenColor(color),
      1.6,
      ...tips.map(([x, y]) => traceArc([0, 0], [x * 0.2, y * 0.8], [x, y])),
    ),
    ...tips.flatMap((tip, index) => {
      const centers = spreadAngles(3, tip[0]).map(angleDeg =>
        movePoint(tip, angleDeg, radius),
      );
      const tone =
        index % 2 === 0 ? darkenColor(color, 0.25) : lightenColor(color, 0.1);
      return [
        createFill(tone, traceDots(centers, radius * 0.92)),
        createStroke(
          lightenColor(tone, 0.45),
          1.1,
          ...centers.map(center => traceLine(tip, center)),
        ),
      ];
    }),
  ];
}

/** Narrow leaflets that radiate from each of `centers`, like fingers. */
export function createPalmateLeaves(
  color: string,
  centers: readonly Point[],
  length: number,
): Drawing {
  return centers.map((center, index) =>
    createFill(
      index % 2 === 0 ? darkenColor(color, 0.25) : lightenColor(color, 0.12),
      ...spreadValues(-125, 125, 7).map(angleDeg =>
        traceLeaf(center, angleDeg + center[0], length, length * 0.32),
      ),
    ),
  );
}

/** A midrib along `arc` with pairs of leaflets that shorten toward its tip. */
export function createFrond(
  color: string,
  arc: Arc,
  leafletLength: number,
): Drawing {
  const leaflets = spreadValues(0.2, 0.97, 10).flatMap(fraction => {
    const { point, angleDeg } = sampleArc(arc, fraction);
    const length = leafletLength * Math.sin(Math.PI * (0.12 + fraction * 0.78));
    return [-62, 62].map(sideDeg =>
      traceLeaf(point, angleDeg + sideDeg, length, 4.2),
    );
  });
  return [
    createFill(color, ...leaflets),
    createStroke(color, 1.6, traceArc(...arc)),
  ];
}

/** A mass of leaves in three tones, lit from the upper left. */
export function createCrown(color: string, lobes: readonly Lobe[]): Drawing {
  const traceLobes = (shift: number, scale: number) =>
    lobes.flatMap(([x, y, radius]) => {
      const center: Point = [x - radius * shift * 0.6, y - radius * shift];
      const size = radius * scale;
      const rim = spreadAngles(8, x * 7).map(angleDeg =>
        movePoint(center, angleDeg, size * 0.66),
      );
      return [traceEllipse(center, size * 0.7), traceDots(rim, size * 0.38)];
    });
  const flecks = lobes.flatMap(([x, y, radius]) =>
    scatterPoints(
      [x - radius * 0.2, y - radius * 0.42],
      3,
      radius * 0.45,
      radius * 0.3,
    ).map(point => traceEllipse(point, radius * 0.17, radius * 0.1, -25)),
  );
  return [
    createFill(darkenColor(color, 0.36), ...traceLobes(0, 1)),
    createFill(color, ...traceLobes(0.17, 0.83)),
    createFill(lightenColor(color, 0.36), ...flecks),
  ];
}

/** Repeats `drawing` at each of `points`, tilted away from the centre. */
export function repeatDrawing(
  drawing: Drawing,
  points: readonly Point[],
  scale = 1,
): Drawing {
  return points.map(([x, y]) =>
    createGroup({ x, y, scale, rotationDeg: x * 0.6 }, ...drawing),
  );
}
