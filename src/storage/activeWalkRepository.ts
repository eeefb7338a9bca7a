import type { Place } from '../lib/geo/place';
import type { RouteOption } from '../lib/routing/routeOption';
import type { Walk } from '../lib/walk/walk';
import type { SqlExecutor } from '../services/Database';
import { updateWalk } from './walkRepository';

export interface WalkPlan {
  route: RouteOption;
  destination: Place;
}

export function getPlanColumns({ route, destination }: WalkPlan) {
  return {
    destLat: destination.position[0],
    destLon: destination.position[1],
    destLabel: destination.name,
    routeId: route.id,
  };
}

/** Stores the route that an active walk follows, so that it can resume after a restart. */
export async function writeWalkPlan(
  executor: SqlExecutor,
  walkId: string,
  plan: WalkPlan,
): Promise<void> {
  await updateWalk(executor, walkId, getPlanColumns(plan));
  await executor.execute(
    'INSERT OR REPLACE INTO activeWalkRoutes (walkId, routeJson) VALUES (?, ?)',
    [walkId, JSON.stringify(plan.route)],
  );
}

export async function readActiveWalk(
  executor: SqlExecutor,
): Promise<{ walk: Walk; route: RouteOption } | null> {
  const [row] = await executor.execute<Walk & { routeJson: string }>(
    `SELECT walks.*, routeJson FROM activeWalkRoutes
     JOIN walks ON walks.id = walkId`,
  );
  if (!row) {
    return null;
  }
  const { routeJson, ...walk } = row;
  return { walk, route: JSON.parse(routeJson) };
}

export async function deleteWalkPlan(
  executor: SqlExecutor,
  walkId: string,
): Promise<void> {
  await executor.execute('DELETE FROM activeWalkRoutes WHERE walkId = ?', [
    walkId,
  ]);
}
