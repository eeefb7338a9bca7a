import initSqlJs from 'sql.js';
import type { City } from '../../dev/city/city';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { createFakeMapRenderer } from '../../dev/fakes/fakeMapRenderer';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import {
  arrangeScenarios,
  type ScenarioName,
} from '../../dev/scenarios/arrangeScenarios';
import {
  createControllers,
  type Controllers,
} from '../../src/controllers/createControllers';

const EMPTY_CITY: City = { name: 'Empty', center: [52, 0], elements: [] };

const startedControllers: Controllers[] = [];
afterEach(() =>
  startedControllers.splice(0).forEach(({ dispose }) => dispose()),
);

/** Returns an empty, unmigrated in-memory SQLite database. */
export async function createTestDatabase() {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database());
}

/** Returns the fakes of a returning walker in `city`, with `scenarios` applied. */
export async function createTestServices({
  city = EMPTY_CITY,
  scenarios = [],
}: { city?: City; scenarios?: ScenarioName[] } = {}): Promise<FakeServices> {
  const services = createFakeServices({
    city,
    database: await createTestDatabase(),
    createMapRenderer: createFakeMapRenderer,
  });
  await arrangeScenarios(services, scenarios);
  return services;
}

/** Creates the app's controllers and disposes of them after the test. */
export async function startControllers(
  services: FakeServices,
): Promise<Controllers> {
  const controllers = await createControllers(services);
  startedControllers.push(controllers);
  return controllers;
}
