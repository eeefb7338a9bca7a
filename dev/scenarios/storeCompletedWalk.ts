import { SECOND_MS } from '../../src/lib/time/durations';
import { toLocalDate } from '../../src/lib/time/localDate';
import type { Walk } from '../../src/lib/walk/walk';
import { generateUuid } from '../../src/storage/generateUuid';
import { updateStreakStarts } from '../../src/storage/streakRepository';
import { insertWalk } from '../../src/storage/walkRepository';
import type { FakeServices } from '../fakes/createFakeServices';

/** Stores a completed walk with `fields` and defaults for the rest. It credits no rays. */
export async function storeCompletedWalk(
  { city, database }: Pick<FakeServices, 'city' | 'database'>,
  fields: Pick<Walk, 'startedAt'> & Partial<Walk>,
): Promise<Walk> {
  const { startedAt, sunSeconds = 720, shadeSeconds = 120 } = fields;
  const walk: Walk = {
    id: await generateUuid(database),
    endedAt: startedAt + (sunSeconds + shadeSeconds) * SECOND_MS,
    localDate: toLocalDate(startedAt),
    goal: 'sun',
    destLat: city.center[0],
    destLon: city.center[1],
    destLabel: city.name,
    routeId: 'stored-route',
    distanceM: 1000,
    sunSeconds,
    shadeSeconds,
    raysEarned: 0,
    weatherTempC: 17,
    weatherCondition: 'partlyCloudy',
    cloudCoverPct: 35,
    status: 'completed',
    ...fields,
  };
  await insertWalk(database, walk);
  await updateStreakStarts(database, walk.localDate);
  return walk;
}
