import { createRouteFinder } from './routeFinder';
import { createRoutePlanner } from './routePlanner';

type Dependencies = Parameters<typeof createRouteFinder>[0] &
  Omit<Parameters<typeof createRoutePlanner>[0], 'routeFinder'>;

export function createRouteControllers(dependencies: Dependencies) {
  const routeFinder = createRouteFinder(dependencies);
  return {
    routeFinder,
    routePlanner: createRoutePlanner({ ...dependencies, routeFinder }),
  };
}
