import type { Database } from '../../services/Database';
import type { AppLifecycle, Clock, Connectivity } from '../../services/device';
import type { Buildings, Streets } from '../../services/mapData';
import { createTimeSlicer } from '../../services/timeSlicer';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { Lifetime } from '../lifetime';
import { createShadowLayer } from './shadowLayer';
import { createTileLoader } from './tileLoader';

interface Dependencies {
  appLifecycle: AppLifecycle;
  buildings: Buildings;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  deviceStatus: DeviceStatusController;
  lifetime: Lifetime;
  streets: Streets;
}

export function createTileControllers(dependencies: Dependencies) {
  const timeSlicer = createTimeSlicer(dependencies.appLifecycle);
  const tileLoader = createTileLoader({ ...dependencies, timeSlicer });
  const shadowLayer = createShadowLayer({
    ...dependencies,
    tileLoader,
    timeSlicer,
  });
  return { timeSlicer, tileLoader, shadowLayer };
}
