import { SECOND_MS } from '../../src/lib/time/durations';
import type { Walk } from '../../src/lib/walk/walk';
import { insertTrackPoints } from '../../src/storage/trackPointRepository';
import type { FakeServices } from '../fakes/createFakeServices';

/** About 1.3 m. */
const STEP_LATITUDE_DEG = 0.0000117;

/** Stores `pointCount` points for `walk`, one a second, heading north to its destination. */
export function storeStraightTrack(
  { database }: Pick<FakeServices, 'database'>,
  walk: Walk,
  pointCount: number,
): Promise<void> {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    t: walk.startedAt + index * SECOND_MS,
    lat: walk.destLat - (pointCount - index) * STEP_LATITUDE_DEG,
    lon: walk.destLon,
    accuracyM: 5,
    speedMps: 1.3,
    inSun: true,
    isQualified: true,
  }));
  return database.transaction(executor =>
    insertTrackPoints(executor, walk.id, points),
  );
}
