import { PLOT_COUNT, STAGES, type Stage } from '../../src/lib/island/plant';
import { getSpecies, type SpeciesId } from '../../src/lib/island/species';
import { HOUR_MS } from '../../src/lib/time/durations';
import { generateUuid } from '../../src/storage/generateUuid';
import { insertPlant } from '../../src/storage/plantRepository';
import { creditRays } from '../../src/storage/walletRepository';
import type { FakeServices } from '../fakes/createFakeServices';
import { storeSettings, type Scenario } from './scenario';
import { storeCompletedWalk } from './storeCompletedWalk';

/** One species per plot, with the tallest at the back. */
// prettier-ignore
export const FULL_ISLAND_SPECIES: readonly SpeciesId[] = [
  'spruce', 'cherry', 'apple', 'birch',
  'maple', 'sunflower', 'hydrangea', 'lupin', 'lemon',
  'bamboo', 'rose', 'iris', 'pricklyPear', 'allium', 'fern',
  'lavender', 'poppy', 'daffodil', 'tulip', 'pumpkin',
  'strawberry', 'daisy', 'crocus', 'clover',
];

/** The planted plots of the grown island, by the stage that they have reached. */
const GROWN_ISLAND_PLOTS = {
  seed: [21],
  sprout: [12, 19],
  grown: [7],
  blooming: [0, 2, 3, 5, 9, 10, 14, 15, 18, 22],
};

/** Stores the plant of FULL_ISLAND_SPECIES on `plotIndex`, at the age where it reaches `stage`. */
async function storePlant(
  { clock, database }: FakeServices,
  plotIndex: number,
  stage: Stage,
): Promise<void> {
  const speciesId = FULL_ISLAND_SPECIES[plotIndex];
  const ageHours = [0, ...getSpecies(speciesId).stageHours][
    STAGES.indexOf(stage)
  ];
  await insertPlant(database, {
    id: await generateUuid(database),
    speciesId,
    plotIndex,
    plantedAt: clock.getNowMs() - ageHours * HOUR_MS,
    stage,
    driftSeed: plotIndex * 7919,
  });
}

function createWalkScenario(
  ageHours: number,
  sunMinutes: number,
  shadeMinutes = 0,
): Scenario {
  return services =>
    storeCompletedWalk(services, {
      startedAt: services.clock.getNowMs() - ageHours * HOUR_MS,
      goal: shadeMinutes > sunMinutes ? 'shade' : 'sun',
      sunSeconds: sunMinutes * 60,
      shadeSeconds: shadeMinutes * 60,
    });
}

export const ISLAND_SCENARIOS = {
  'rays-50': ({ database }) => creditRays(database, 50),
  'rays-500': ({ database }) => creditRays(database, 500),
  'grown-island': async services => {
    for (const stage of STAGES) {
      for (const plotIndex of GROWN_ISLAND_PLOTS[stage]) {
        await storePlant(services, plotIndex, stage);
      }
    }
  },
  'full-island': async services => {
    for (let plotIndex = 0; plotIndex < PLOT_COUNT; plotIndex++) {
      await storePlant(services, plotIndex, 'blooming');
    }
  },
  'pet-quiet': createWalkScenario(4 * 24, 45),
  'pet-calm': createWalkScenario(2, 14),
  'pet-bright': createWalkScenario(2, 27),
  'pet-bouncy': createWalkScenario(2, 46),
  'pet-resting-in-shade': createWalkScenario(2, 3, 40),
  // These apply only together with a premium scenario.
  cat: services => storeSettings(services, { petType: 'cat' }),
  rabbit: services => storeSettings(services, { petType: 'rabbit' }),
  'blossom-theme': services => storeSettings(services, { themeId: 'blossom' }),
  'autumn-theme': services => storeSettings(services, { themeId: 'autumn' }),
  'aurora-theme': services => storeSettings(services, { themeId: 'aurora' }),
} satisfies Record<string, Scenario>;
