import type { AppServices } from '../services/AppServices';
import { migrateDatabase } from '../storage/migrations/migrateDatabase';
import {
  createCoreControllers,
  type CoreDependencies,
} from './core/createCoreControllers';
import { createIslandController } from './island/islandController';
import { createLifetime } from './lifetime';
import { createPersonalDataControllers } from './personalData/createPersonalDataControllers';
import { createRouteControllers } from './routes/createRouteControllers';
import { createSearchControllers } from './search/createSearchControllers';
import { createTileControllers } from './tiles/createTileControllers';
import { createWalkControllers } from './walk/createWalkControllers';

async function createFeatureControllers(core: CoreDependencies) {
  const tiles = createTileControllers(core);
  const planning = {
    ...tiles,
    ...createRouteControllers({ ...core, ...tiles }),
    ...(await createSearchControllers(core)),
  };
  const features = {
    ...planning,
    ...(await createWalkControllers({ ...core, ...planning })),
    island: await createIslandController(core),
  };
  return {
    ...features,
    ...createPersonalDataControllers({ ...core, ...features }),
  };
}

/** Opens and migrates the database, then creates every controller once. */
export async function createControllers(appServices: AppServices) {
  const database = await appServices.openDatabase();
  await migrateDatabase(database);
  const lifetime = createLifetime();
  const services = { ...appServices, database, lifetime };
  try {
    const core = await createCoreControllers(services);
    const features = await createFeatureControllers({ ...services, ...core });
    return { ...core, ...features, dispose: lifetime.dispose };
  } catch (error) {
    // A retry must not find the location watch of this attempt still running.
    lifetime.dispose();
    throw error;
  }
}

export type Controllers = Awaited<ReturnType<typeof createControllers>>;
