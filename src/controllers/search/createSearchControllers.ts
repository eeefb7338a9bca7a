import type { CoreDependencies } from '../core/createCoreControllers';
import { createCurrentWeather } from './currentWeather';
import { createPlaceSearch } from './placeSearch';
import { createRecentDestinations } from './recentDestinations';

export async function createSearchControllers(dependencies: CoreDependencies) {
  return {
    currentWeather: createCurrentWeather(dependencies),
    placeSearch: createPlaceSearch(dependencies),
    recentDestinations: await createRecentDestinations(dependencies),
  };
}
