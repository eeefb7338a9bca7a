import type { LatLon } from '../geo/coordinates';
import { getSunPosition, type SunPosition } from '../sun/sunPosition';
import { SECOND_MS } from '../time/durations';
import {
  getWalkingDurationS,
  measureGeometry,
  VERTEX_TOLERANCE_M,
  type MeasuredGeometry,
} from './routeGeometry';
import {
  WALKING_SPEED_MPS,
  type DistanceRange,
  type RouteOption,
  type RoutePath,
  type RouteSegment,
} from './routeOption';
import type { ShadowMap } from './routingMap';

export const SAMPLE_INTERVAL_M = 10;

export function isCoveredAt(
  coveredRanges: readonly DistanceRange[],
  distanceM: number,
): boolean {
  return coveredRanges.some(
    ({ startM, endM }) => distanceM >= startM && distanceM < endM,
  );
}

/** Returns the sun at the moment the walker has covered `distanceM`. */
export function getSunOnArrival(
  position: LatLon,
  departureAt: number,
  distanceM: number,
): SunPosition {
  const elapsedMs = (distanceM / WALKING_SPEED_MPS) * SECOND_MS;
  return getSunPosition(position, departureAt + elapsedMs);
}

/** Returns whether each sample is in the sun. Missing building data is never sun. */
function sampleSunlight(
  { coveredRanges = [] }: RoutePath,
  line: MeasuredGeometry,
  departureAt: number,
  { projection, shadowIndex }: ShadowMap,
): boolean[] {
  const sampleCount = Math.ceil(
    (line.distanceM - VERTEX_TOLERANCE_M) / SAMPLE_INTERVAL_M,
  );
  return Array.from({ length: Math.max(sampleCount, 1) }, (_, sampleIndex) => {
    const distanceM = sampleIndex * SAMPLE_INTERVAL_M;
    if (isCoveredAt(coveredRanges, distanceM)) {
      return false;
    }
    const position = line.getPositionAt(distanceM);
    const point = projection.toPlanar(position);
    const sun = getSunOnArrival(position, departureAt, distanceM);
    return shadowIndex.getExposure(point[0], point[1], sun) === 'sun';
  });
}

/** Cuts the line halfway between each two samples that differ. */
function splitByExposure(line: MeasuredGeometry, samples: readonly boolean[]) {
  const geometry = [line.getPositionAt(0)];
  const segments: RouteSegment[] = [];
  let startM = 0;
  samples.forEach((inSun, sampleIndex) => {
    if (samples[sampleIndex + 1] === inSun) {
      return;
    }
    const isLast = sampleIndex === samples.length - 1;
    const endM = isLast
      ? line.distanceM
      : (sampleIndex + 0.5) * SAMPLE_INTERVAL_M;
    const fromIdx = geometry.length - 1;
    geometry.push(...line.slice(startM, endM).slice(1));
    segments.push({ fromIdx, toIdx: geometry.length - 1, inSun });
    startM = endM;
  });
  return { geometry, segments };
}

/** Samples `path` every 10 m, each point at the time the walker reaches it. */
export function scoreRoute(
  path: RoutePath & { viaName?: string | null },
  departureAt: number,
  shadowMap: ShadowMap,
  computedAt: number,
): RouteOption {
  const line = measureGeometry(path.geometry);
  const samples = sampleSunlight(path, line, departureAt, shadowMap);
  const midpoint = line.getPositionAt(line.distanceM / 2);
  return {
    ...path,
    ...splitByExposure(line, samples),
    id: [
      line.distanceM.toFixed(1),
      ...midpoint.map(deg => deg.toFixed(6)),
    ].join(),
    durationS: getWalkingDurationS(path.distanceM),
    sunFraction: samples.filter(Boolean).length / samples.length,
    viaName: path.viaName ?? null,
    computedAt,
  };
}
