import { getDistanceM, type LatLon } from '../geo/coordinates';
import { getFixPosition } from './locationFix';
import type { TrackPoint } from './walk';

const MIN_VERTEX_SPACING_M = 8;

/** A stretch of a track with one exposure. It starts where the previous run ends. */
export interface WalkedRun {
  /** 'uncounted' joins the stretches around a gap, a ride or missing building data. */
  kind: 'sun' | 'shade' | 'uncounted';
  positions: LatLon[];
}

function getExposureKind({ inSun }: TrackPoint): WalkedRun['kind'] {
  if (inSun === null) {
    return 'uncounted';
  }
  return inSun ? 'sun' : 'shade';
}

/** Moves each inner position halfway to the midpoint of its neighbours. */
function smoothLine(positions: readonly LatLon[]): LatLon[] {
  return positions.map((position, index) => {
    const [before, after] = [positions[index - 1], positions[index + 1]];
    return before && after
      ? [
          (before[0] + 2 * position[0] + after[0]) / 4,
          (before[1] + 2 * position[1] + after[1]) / 4,
        ]
      : position;
  });
}

/** Returns the qualifying intervals of `points` as a line, thinned and smoothed to hide GPS jitter. */
export function getWalkedRuns(points: readonly TrackPoint[]): WalkedRun[] {
  const runs: WalkedRun[] = [];
  let lastPosition: LatLon | null = null;

  function extendLine(point: TrackPoint, kind: WalkedRun['kind']): void {
    const position = getFixPosition(point);
    if (lastPosition !== null) {
      const spacingM = Math.max(MIN_VERTEX_SPACING_M, 2 * point.accuracyM);
      if (getDistanceM(lastPosition, position) < spacingM) {
        return;
      }
      if (runs.at(-1)?.kind !== kind) {
        runs.push({ kind, positions: [lastPosition] });
      }
      runs[runs.length - 1].positions.push(position);
    }
    lastPosition = position;
  }

  for (let index = 1; index < points.length; index++) {
    const [previous, point] = [points[index - 1], points[index]];
    if (point.isQualified) {
      if (lastPosition === null || !previous.isQualified) {
        extendLine(previous, 'uncounted');
      }
      extendLine(point, getExposureKind(point));
    }
  }
  return runs.map(run => ({ ...run, positions: smoothLine(run.positions) }));
}
