import type { AppServices } from '../services/AppServices';
import type { Database } from '../services/Database';
import { migrateDatabase } from '../storage/migrations/migrateDatabase';
import { createDeviceStatusController } from './core/deviceStatusController';
import { createGoalController } from './core/goalController';
import { createLocationController } from './core/locationController';
import { createProgressController } from './core/progressController';
import { createSettingsController } from './core/settingsController';
import { createIslandControllers } from './island/createIslandControllers';
import { createLifetime, type Lifetime } from './lifetime';
import { createMapControllers } from './map/createMapControllers';
import { createPersonalDataControllers } from './personalData/createPersonalDataControllers';
import { createEntitlementController } from './premium/entitlementController';
import { createRouteControllers } from './routes/createRouteControllers';
import { createSearchControllers } from './search/createSearchControllers';
import { createTileControllers } from './tiles/createTileControllers';
import { createWalkControllers } from './walk/createWalkControllers';

export type ControllerServices = AppServices & {
  database: Database;
  lifetime: Lifetime;
};

async function createCoreControllers(services: ControllerServices) {
  const settings = await createSettingsController(services);
  return {
    settings,
    deviceStatus: createDeviceStatusController(services),
    goalSwitch: createGoalController({ settings }),
    location: await createLocationController(services),
    progress: await createProgressController(services),
  };
}

export type CoreControllers = Awaited<ReturnType<typeof createCoreControllers>>;

export async function createControllers(appServices: AppServices) {
  const database = await appServices.openDatabase();
  await migrateDatabase(database);
  const lifetime = createLifetime();
  const services = { ...appServices, database, lifetime };

  const core = await createCoreControllers(services);
  const entitlement = await createEntitlementController({
    ...services,
    ...core,
  });
  const a = { ...core, entitlement };
  const b = { ...a, ...(await createTileControllers({ ...services, ...a })) };
  const c = { ...b, ...(await createSearchControllers({ ...services, ...b })) };
  const d = { ...c, ...(await createRouteControllers({ ...services, ...c })) };
  const e = { ...d, ...(await createMapControllers({ ...services, ...d })) };
  const f = { ...e, ...(await createWalkControllers({ ...services, ...e })) };
  const g = { ...f, ...(await createIslandControllers({ ...services, ...f })) };
  return {
    ...g,
    ...(await createPersonalDataControllers({ ...services, ...g })),
    dispose: lifetime.dispose,
  };
}

export type Controllers = Awaited<ReturnType<typeof createControllers>>;
