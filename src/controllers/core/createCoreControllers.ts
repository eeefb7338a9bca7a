import type { AppServices } from '../../services/AppServices';
import type { Database } from '../../services/Database';
import type { Lifetime } from '../lifetime';
import { createEntitlementController } from '../premium/entitlementController';
import { createDeviceStatusController } from './deviceStatusController';
import { createGoalController } from './goalController';
import { createLocationController } from './locationController';
import { createProgressController } from './progressController';
import { createSettingsController } from './settingsController';

interface Dependencies extends AppServices {
  database: Database;
  lifetime: Lifetime;
}

export async function createCoreControllers(services: Dependencies) {
  const settings = await createSettingsController(services);
  const deviceStatus = createDeviceStatusController(services);
  return {
    settings,
    deviceStatus,
    entitlement: await createEntitlementController({
      ...services,
      deviceStatus,
    }),
    goalSwitch: createGoalController({ settings }),
    location: await createLocationController(services),
    progress: await createProgressController(services),
  };
}

/** The services and the core controllers, which every other controller may use. */
export type CoreDependencies = Dependencies &
  Awaited<ReturnType<typeof createCoreControllers>>;
