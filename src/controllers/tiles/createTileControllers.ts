import { createTimeSlicer } from '../../services/timeSlicer';
import type { ControllerServices, CoreControllers } from '../createControllers';
import { createShadowLayer } from './shadowLayer';
import { createTileLoader } from './tileLoader';

export async function createTileControllers(
  dependencies: ControllerServices & CoreControllers,
) {
  const timeSlicer = createTimeSlicer(dependencies.appLifecycle);
  const tileLoader = createTileLoader({ ...dependencies, timeSlicer });
  const shadowLayer = createShadowLayer({
    ...dependencies,
    tileLoader,
    timeSlicer,
  });
  return { timeSlicer, tileLoader, shadowLayer };
}
