import type { LatLon } from '../geo/coordinates';
import type { RouteOption } from '../routing/routeOption';
import type { LocationFix } from './locationFix';
import { createRouteGuide, type Guidance } from './routeGuide';
import type { TrackPoint, WalkTotals } from './walk';
import { createWalkMeter, type MeterBlocker } from './walkMeter';

export interface WalkReadings {
  route: RouteOption;
  totals: WalkTotals;
  blocker: MeterBlocker | null;
  /** Null until the first fix. */
  lastPoint: TrackPoint | null;
  guidance: Guidance;
}

interface Options {
  startedAt: number;
  route: RouteOption;
  initialTotals?: WalkTotals;
  /** Returns null where no building data covers `position`. */
  isInSunAt(position: LatLon, timeMs: number): boolean | null;
}

/** Creates everything that a walk derives from its fixes: the totals and the guidance. */
export function createWalkSession(options: Options) {
  let { route } = options;
  let guide = createRouteGuide(route);
  let lastPoint: TrackPoint | null = null;
  const meter = createWalkMeter({
    ...options,
    isInSun(fix) {
      const { position, isCovered } = guide.locateFix(fix);
      return !isCovered && options.isInSunAt(position, fix.t);
    },
  });

  return {
    /** Returns the points to store. */
    addFix(fix: LocationFix): TrackPoint[] {
      const points = meter.addFix(fix);
      points.forEach(guide.addFix);
      lastPoint = points.at(-1) ?? lastPoint;
      return points;
    },
    followRoute(newRoute: RouteOption): void {
      route = newRoute;
      guide = createRouteGuide(route);
      if (lastPoint !== null) {
        guide.addFix(lastPoint);
      }
    },
    /** Shows `point`, the last one stored before a restart, until the next fix arrives. */
    restorePosition(point: TrackPoint): void {
      lastPoint = point;
      guide.addFix(point);
    },
    interrupt: meter.interrupt,
    getFinalTotals: meter.getFinalTotals,
    getReadings: (): WalkReadings => ({
      route,
      totals: meter.getTotals(),
      blocker: meter.getBlocker(),
      lastPoint,
      guidance: guide.getGuidance(),
    }),
  };
}

export type WalkSession = ReturnType<typeof createWalkSession>;
