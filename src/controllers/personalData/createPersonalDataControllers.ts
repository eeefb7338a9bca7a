import type { CoreDependencies } from '../core/createCoreControllers';
import {
  createDeletionController,
  type Resettable,
} from './deletionController';
import { createExportController } from './exportController';
import { createRecapController } from './recapController';
import { createReminderController } from './reminderController';

/** Each comes before the controllers that it loads data through. */
const WORKER_NAMES = [
  'walkTracker',
  'routePlanner',
  'shadowLayer',
  'tileLoader',
  'placeSearch',
  'currentWeather',
] as const;

type Dependencies = CoreDependencies &
  Record<
    (typeof WORKER_NAMES)[number] | 'island' | 'recentDestinations',
    Resettable
  >;

export function createPersonalDataControllers(dependencies: Dependencies) {
  const recap = createRecapController(dependencies);
  const reminder = createReminderController(dependencies);
  const dataExport = createExportController(dependencies);
  const dataDeletion = createDeletionController({
    ...dependencies,
    reminder,
    workers: [...WORKER_NAMES.map(name => dependencies[name]), dataExport],
    rowCaches: [dependencies.island, dependencies.recentDestinations, recap],
  });
  return { recap, reminder, dataExport, dataDeletion };
}
