import type { CoreDependencies } from '../core/createCoreControllers';
import {
  createDeletionController,
  type Resettable,
} from './deletionController';
import { createExportController } from './exportController';
import { createRecapController } from './recapController';
import { createReminderController } from './reminderController';

/** Each comes before the controllers that it loads data through. */
const RESETTABLE_NAMES = [
  'walkTracker',
  'routePlanner',
  'shadowLayer',
  'tileLoader',
  'placeSearch',
  'recentDestinations',
  'currentWeather',
  'island',
] as const;

type Dependencies = CoreDependencies &
  Record<(typeof RESETTABLE_NAMES)[number], Resettable>;

export function createPersonalDataControllers(dependencies: Dependencies) {
  const recap = createRecapController(dependencies);
  const reminder = createReminderController(dependencies);
  const dataExport = createExportController(dependencies);
  const dataDeletion = createDeletionController({
    ...dependencies,
    reminder,
    resettables: [
      ...RESETTABLE_NAMES.map(name => dependencies[name]),
      recap,
      dataExport,
    ],
  });
  return { recap, reminder, dataExport, dataDeletion };
}
