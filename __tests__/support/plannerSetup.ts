import { createFakeDirections } from '../../dev/fakes/fakeDirections';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import type { Place } from '../../src/lib/geo/place';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { OsmElement } from '../../src/lib/osm/elements';
import type { Directions } from '../../src/services/Directions';
import {
  createBlock,
  createStreet,
  NOON_MS,
  PLANAR_ORIGIN,
  toLatLon,
} from './planarStreets';
import { createTestServices, startControllers } from './testServices';

export function createPlace(name: string, point: PlanarPoint): Place {
  return { name, position: toLatLon(point) };
}

export const PARK = createPlace('Park', [400, 0]);
export const MUSEUM = createPlace('Museum', [0, 400]);

/** At noon, Left Street to PARK is sunny, Middle Street partly shaded and Right Street mostly. */
const CANNED_CITY_ELEMENTS = [
  createStreet('-100,0 500,0', { name: 'Park Road' }),
  createBlock([100, -10, 200, -2], 9),
  createBlock([60, -120, 340, -90], 70),
];

interface Options {
  directions?: Directions;
  elements?: OsmElement[];
  scenarios?: ScenarioName[];
}

/** Starts the controllers at noon, with the walker at (0, 0) and canned directions. */
export async function startPlanner({
  directions = createFakeDirections(),
  elements = CANNED_CITY_ELEMENTS,
  scenarios,
}: Options = {}) {
  const city = { name: 'Planar', center: PLANAR_ORIGIN, elements };
  const services = await createTestServices({ city, scenarios });
  services.clock.setNowMs(NOON_MS);
  const findRoutes = jest.spyOn(directions, 'findRoutes');
  const controllers = await startControllers({ ...services, directions });
  const { store } = controllers.routePlanner;
  return {
    ...controllers,
    services,
    findRoutes,
    getState: store.getState,
    getViaNames: () => store.getState().routes.map(route => route.viaName),
    /** Resolves when the planner next shows a new list of routes. */
    waitForRoutes: () =>
      new Promise<void>(resolve => {
        const unsubscribe = store.subscribe(({ routes }, previous) => {
          if (routes.length > 0 && routes !== previous.routes) {
            unsubscribe();
            resolve();
          }
        });
      }),
  };
}
