import type { RouteOption } from '../../lib/routing/routeOption';
import { toLocalDate } from '../../lib/time/localDate';
import type { Walk } from '../../lib/walk/walk';
import {
  createWalkSession,
  type WalkSession,
} from '../../lib/walk/walkSession';
import type { Database } from '../../services/Database';
import type { Clock } from '../../services/device';
import { readActiveWalk } from '../../storage/activeWalkRepository';
import { readLastTrackPoint } from '../../storage/trackPointRepository';
import { sumRaysOnDate } from '../../storage/walkRepository';
import type { TileLoader } from '../tiles/tileLoader';
import type { ActiveWalk } from './walkTrackerState';
import {
  createWalkWriter,
  storeNewWalk,
  type WalkRequest,
  type WalkWriter,
} from './walkWriter';

/** An active walk in memory. */
export interface OpenWalk {
  session: WalkSession;
  writer: WalkWriter;
  initialState: ActiveWalk;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  tileLoader: Pick<TileLoader, 'getExposureAt'>;
}

function createOpenWalk(
  { database, tileLoader }: Dependencies,
  walk: Walk,
  route: RouteOption,
  priorRays: number,
): OpenWalk {
  const { id, goal, startedAt } = walk;
  const session = createWalkSession({
    startedAt,
    route,
    initialTotals: walk,
    isInSunAt(position, timeMs) {
      const exposure = tileLoader.getExposureAt(position, timeMs);
      return exposure === 'unknown' ? null : exposure === 'sun';
    },
  });
  return {
    session,
    writer: createWalkWriter(database, id),
    initialState: {
      ...session.getReadings(),
      id,
      goal,
      startedAt,
      destination: {
        name: walk.destLabel,
        position: [walk.destLat, walk.destLon],
      },
      phase: 'tracking',
      stoppedAt: null,
      priorRays,
      hasUnsavedFixes: false,
    },
  };
}

export async function openNewWalk(
  dependencies: Dependencies,
  request: WalkRequest,
): Promise<OpenWalk> {
  const { clock, database } = dependencies;
  const startedAt = clock.getNowMs();
  const priorRays = await sumRaysOnDate(database, toLocalDate(startedAt));
  const walk = await storeNewWalk(database, request, startedAt);
  return createOpenWalk(dependencies, walk, request.route, priorRays);
}

/** Returns the walk that was active when the process died, stopped at its last fix. */
export async function openStoredWalk(
  dependencies: Dependencies,
): Promise<OpenWalk | null> {
  const { clock, database } = dependencies;
  const stored = await readActiveWalk(database);
  if (stored === null) {
    return null;
  }
  const { walk, route } = stored;
  const priorRays = await sumRaysOnDate(database, walk.localDate);
  const lastPoint = await readLastTrackPoint(database, walk.id);
  const openWalk = createOpenWalk(dependencies, walk, route, priorRays);
  if (lastPoint !== null) {
    openWalk.session.restorePosition(lastPoint);
  }
  openWalk.session.interrupt();
  return {
    ...openWalk,
    initialState: {
      ...openWalk.initialState,
      ...openWalk.session.getReadings(),
      phase: 'interrupted',
      stoppedAt: Math.min(lastPoint?.t ?? walk.startedAt, clock.getNowMs()),
    },
  };
}
