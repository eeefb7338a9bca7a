import { createProjection, type PlanarPoint } from '../geo/projection';
import type { WalkedRun } from './walkedLine';

interface Frame {
  width: number;
  height: number;
  marginX: number;
  marginY: number;
}

/** Returns the centre and the length, at least 1, of the range of `values`. */
function measureRange(values: number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, length: Math.max(max - min, 1) };
}

/**
 * Scales non-empty `runs` into `frame`, with y pointing down. The line is rotated to
 * run from left to right, so a walk in any direction fills a wide frame.
 */
export function fitRunsToFrame(runs: readonly WalkedRun[], frame: Frame) {
  const { toPlanar } = createProjection(runs[0].positions[0]);
  const planarPoints = runs.flatMap(run => run.positions.map(toPlanar));
  const [farX, farY] = planarPoints.reduce((a, b) =>
    Math.hypot(...a) >= Math.hypot(...b) ? a : b,
  );
  const angle = Math.atan2(farY, farX);
  const rotatePoint = ([x, y]: PlanarPoint): PlanarPoint => [
    x * Math.cos(angle) + y * Math.sin(angle),
    y * Math.cos(angle) - x * Math.sin(angle),
  ];

  const rotatedPoints = planarPoints.map(rotatePoint);
  const rangeX = measureRange(rotatedPoints.map(point => point[0]));
  const rangeY = measureRange(rotatedPoints.map(point => point[1]));
  const scale = Math.min(
    (frame.width - 2 * frame.marginX) / rangeX.length,
    (frame.height - 2 * frame.marginY) / rangeY.length,
  );
  return runs.map(({ kind, positions }) => ({
    kind,
    points: positions.map((position): PlanarPoint => {
      const [x, y] = rotatePoint(toPlanar(position));
      return [
        frame.width / 2 + (x - rangeX.center) * scale,
        frame.height / 2 - (y - rangeY.center) * scale,
      ];
    }),
  }));
}
