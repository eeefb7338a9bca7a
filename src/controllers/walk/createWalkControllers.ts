import { createBackgroundWalk } from './backgroundWalk';
import { createRouteAdvisor } from './routeAdvisor';
import { createWalkSummaryReader } from './walkSummaryReader';
import { createWalkTracker } from './walkTracker';
import { startWeatherBackfill } from './weatherBackfill';

type Dependencies = Omit<
  Parameters<typeof createWalkTracker>[0] &
    Parameters<typeof createBackgroundWalk>[0] &
    Parameters<typeof createRouteAdvisor>[0] &
    Parameters<typeof startWeatherBackfill>[0],
  'walkTracker'
>;

export async function createWalkControllers(dependencies: Dependencies) {
  const walkTracker = await createWalkTracker(dependencies);
  const walkDependencies = { ...dependencies, walkTracker };
  startWeatherBackfill(walkDependencies);
  return {
    walkTracker,
    backgroundWalk: createBackgroundWalk(walkDependencies),
    routeAdvisor: createRouteAdvisor(walkDependencies),
    walkSummaryReader: createWalkSummaryReader(dependencies),
  };
}
