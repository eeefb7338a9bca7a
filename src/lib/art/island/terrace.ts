import { darkenColor, lightenColor } from '../colors';
import { createFill, type Drawing } from '../drawing';
import {
  movePoint,
  spreadAngles,
  traceBlob,
  traceEllipse,
  type Point,
} from '../paths';
import type { IslandPalette } from './islandPalettes';

/** Below 1, it pushes an ellipse out toward its corners, which makes room for the outer plots. */
const OUTLINE_EXPONENT = 0.84;
const OUTLINE_POINT_SPACING = 13;

export interface Terrace {
  center: Point;
  radiusX: number;
  radiusY: number;
  wallHeight: number;
}

/** Returns the rim of the terrace, clockwise from the back, moved down by `offsetY`. */
function getOutline(
  { center, radiusX, radiusY }: Terrace,
  offsetY = 0,
  scale = 1,
): Point[] {
  const pointCount = Math.round(
    (Math.PI * (radiusX + radiusY)) / OUTLINE_POINT_SPACING,
  );
  const applyExponent = (value: number) =>
    Math.sign(value) * Math.abs(value) ** OUTLINE_EXPONENT;
  return spreadAngles(Math.max(pointCount, 14), 3).map(angleDeg => {
    const [x, y] = movePoint([0, 0], angleDeg, 1);
    const reach =
      scale * (1 + 0.022 * Math.sin(angleDeg * (Math.PI / 36) + radiusX));
    return [
      center[0] + applyExponent(x) * radiusX * reach,
      center[1] + applyExponent(y) * radiusY * reach + offsetY,
    ];
  });
}

function getFrontRim(terrace: Terrace, offsetY: number): Point[] {
  return getOutline(terrace, offsetY).filter(
    ([, y]) => y - offsetY > terrace.center[1] + 2,
  );
}

export function createSoilWall(
  terrace: Terrace,
  { soil }: IslandPalette,
): Drawing {
  const { wallHeight } = terrace;
  const pebbles = getFrontRim(terrace, wallHeight * 0.72)
    .filter((_, index) => index % 3 === 1)
    .map(([x, y]) =>
      traceEllipse([x + (terrace.center[0] - x) * 0.03, y - 1], 2.6, 1.5),
    );
  return [
    createFill(
      darkenColor(soil, 0.45),
      traceBlob(getOutline(terrace, wallHeight + 5, 0.965)),
    ),
    createFill(soil, traceBlob(getOutline(terrace, wallHeight, 0.985))),
    createFill(lightenColor(soil), ...pebbles),
  ];
}

export function createStoneWall(
  terrace: Terrace,
  { stone, grass }: IslandPalette,
): Drawing {
  const { wallHeight } = terrace;
  const upperRow = getFrontRim(terrace, wallHeight * 0.45);
  const lowerRow = getFrontRim(terrace, wallHeight * 0.88).map(
    ([x, y], index, row): Point => {
      const [nextX, nextY] = row[index + 1] ?? [x, y];
      return [(x + nextX) / 2, (y + nextY) / 2];
    },
  );
  const traceStones = (row: Point[]) =>
    row.map(point => traceEllipse(point, 7.4, 4));
  return [
    createFill(
      darkenColor(grass, 0.24),
      traceBlob(getOutline(terrace, wallHeight + 6, 1.02)),
    ),
    createFill(
      darkenColor(stone, 0.7),
      traceBlob(getOutline(terrace, wallHeight)),
    ),
    createFill(darkenColor(stone, 0.2), ...traceStones(lowerRow)),
    createFill(stone, ...traceStones(upperRow)),
  ];
}

/** The grass on top, with a fringe that hangs over the wall by up to `fringeLength`. */
export function createLawn(
  terrace: Terrace,
  { grass, grassLight, grassEdge }: IslandPalette,
  fringeLength: number,
): Drawing {
  const fringe = getFrontRim(terrace, 0).map(([x, y], index) =>
    traceEllipse(
      [x + (terrace.center[0] - x) * 0.035, y],
      8.5,
      fringeLength * (0.8 + 0.25 * Math.sin(index * 2.3)),
    ),
  );
  return [
    createFill(
      grassEdge,
      traceBlob(getOutline(terrace, fringeLength * 0.4)),
      ...fringe,
    ),
    createFill(grass, traceBlob(getOutline(terrace))),
    createFill(
      grassLight,
      traceBlob(getOutline(terrace, -terrace.radiusY * 0.06, 0.88)),
    ),
  ];
}
