import type { FakeServices } from '../fakes/createFakeServices';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { ISLAND_SCENARIOS } from './islandScenarios';
import { MAP_SCENARIOS } from './mapScenarios';
import { arrangeReturningWalker, type Scenario } from './scenario';
import { WALK_SCENARIOS } from './walkScenarios';

const SCENARIOS = {
  ...DEVICE_SCENARIOS,
  ...MAP_SCENARIOS,
  ...WALK_SCENARIOS,
  ...ISLAND_SCENARIOS,
  ...HISTORY_SCENARIOS,
};

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Applies the scenarios in `names`, in order, on top of a returning walker. */
export async function arrangeScenarios(
  services: FakeServices,
  names: readonly string[],
): Promise<void> {
  await arrangeReturningWalker(services);
  for (const name of names) {
    const scenario: Scenario | undefined = SCENARIOS[name as ScenarioName];
    if (!scenario) {
      throw new Error(
        `Unknown scenario "${name}". Expected one of: ${SCENARIO_NAMES.join(
          ', ',
        )}`,
      );
    }
    await scenario(services);
  }
}
