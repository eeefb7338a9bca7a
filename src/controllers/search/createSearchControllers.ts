import type { ControllerServices, CoreControllers } from '../createControllers';
import { createCurrentWeather } from './currentWeather';
import { createPlaceSearch } from './placeSearch';
import { createRecentDestinations } from './recentDestinations';

export async function createSearchControllers(
  dependencies: ControllerServices & CoreControllers,
) {
  return {
    currentWeather: createCurrentWeather(dependencies),
    placeSearch: createPlaceSearch(dependencies),
    recentDestinations: await createRecentDestinations(dependencies),
  };
}
