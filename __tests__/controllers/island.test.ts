import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { getSpecies } from '../../src/lib/island/species';
import { DAY_MS, HOUR_MS } from '../../src/lib/time/durations';
import { listPlants } from '../../src/storage/plantRepository';
import { readWallet } from '../../src/storage/walletRepository';
import { createTestServices, startControllers } from '../support/testServices';

const LAVENDER_SPROUT_MS = getSpecies('lavender').stageHours[0] * HOUR_MS;

async function startIsland(...scenarios: ScenarioName[]) {
  const services = await createTestServices({ scenarios });
  const { island, progress, dispose } = await startControllers(services);
  const { database } = services;
  return {
    services,
    island,
    progress,
    dispose,
    getPlants: () => island.store.getState().plants,
    readRays: async () => (await readWallet(database)).rays,
    readSpeciesByPlot: async () =>
      Object.fromEntries(
        (await listPlants(database)).map(plant => [
          plant.plotIndex,
          plant.speciesId,
        ]),
      ),
  };
}

describe('buyPlant', () => {
  test('plants a seed on the chosen plot', async () => {
    const { island, getPlants } = await startIsland('rays-50');

    await island.buyPlant('lavender', 7);

    expect(getPlants()).toMatchObject([
      { speciesId: 'lavender', plotIndex: 7, stage: 'seed' },
    ]);
  });

  test('debits the price and keeps the lifetime total', async () => {
    const { island, progress } = await startIsland('rays-50');

    await island.buyPlant('lavender', 7);

    expect(progress.store.getState().wallet).toEqual({
      rays: 20,
      lifetimeRays: 50,
    });
  });

  test('accepts a balance equal to the price', async () => {
    const { island } = await startIsland('rays-50');

    expect(await island.buyPlant('iris', 0)).toBe('saved');
  });

  test('charges a double tap once', async () => {
    const { island, readRays } = await startIsland('rays-500');

    await Promise.all([
      island.buyPlant('lavender', 7),
      island.buyPlant('lavender', 7),
    ]);

    expect(await readRays()).toBe(470);
  });

  test('refuses the second of two concurrent purchases that exceed the balance', async () => {
    const { island } = await startIsland('rays-50');

    const results = await Promise.all([
      island.buyPlant('lavender', 0),
      island.buyPlant('lavender', 1),
    ]);

    expect(results).toEqual(['saved', 'insufficientRays']);
  });

  test.each([/INSERT INTO plants/, /UPDATE wallet/])(
    'changes nothing when %s fails',
    async pattern => {
      const { services, island, readRays, readSpeciesByPlot } =
        await startIsland('rays-50');
      services.database.setFailurePattern(pattern);

      const result = await island.buyPlant('lavender', 7);

      expect([result, await readRays(), await readSpeciesByPlot()]).toEqual([
        'failed',
        50,
        {},
      ]);
    },
  );

  test('charges nothing for a plot that does not exist', async () => {
    const { island, readRays } = await startIsland('rays-50');

    await island.buyPlant('lavender', 24);

    expect(await readRays()).toBe(50);
  });

  test('refuses on a full island', async () => {
    const { island } = await startIsland('rays-50', 'full-island');

    expect(await island.buyPlant('clover', 0)).toBe('islandFull');
  });

  test.each<[ScenarioName, string]>([
    ['empty', 'locked'],
    ['premium-expired', 'locked'],
    ['premium-trial', 'saved'],
    ['premium', 'saved'],
  ])(
    'answers a premium species in the %s scenario with %s',
    async (scenario, expectedResult) => {
      const { island } = await startIsland('rays-500', scenario);

      expect(await island.buyPlant('cherry', 0)).toBe(expectedResult);
    },
  );
});

describe('growth', () => {
  test('advances while the app is closed', async () => {
    const { services, island, dispose } = await startIsland('rays-50');
    await island.buyPlant('lavender', 0);
    dispose();

    services.clock.advanceBy(LAVENDER_SPROUT_MS);
    const restarted = await startControllers(services);

    expect(restarted.island.store.getState().plants[0].stage).toBe('sprout');
  });

  test('survives setting the clock back', async () => {
    const { services, island, dispose } = await startIsland('rays-50');
    await island.buyPlant('lavender', 0);
    services.clock.advanceBy(LAVENDER_SPROUT_MS);
    await new Promise(resolve => island.store.subscribe(resolve));

    dispose();

    services.clock.advanceBy(-DAY_MS);
    const restarted = await startControllers(services);

    expect(restarted.island.store.getState().plants[0].stage).toBe('sprout');
  });
});

describe('with a clover on plot 0 and a daisy on plot 1', () => {
  async function startPlantedIsland() {
    const context = await startIsland('rays-50');
    await context.island.buyPlant('clover', 0);
    await context.island.buyPlant('daisy', 1);
    return { ...context, cloverId: context.getPlants()[0].id };
  }

  test('moves a plant to an empty plot', async () => {
    const { island, cloverId, readSpeciesByPlot } = await startPlantedIsland();

    await island.movePlant(cloverId, 9);

    expect(await readSpeciesByPlot()).toEqual({ 1: 'daisy', 9: 'clover' });
  });

  test('swaps with the plant of an occupied plot', async () => {
    const { island, cloverId, readSpeciesByPlot } = await startPlantedIsland();

    await island.movePlant(cloverId, 1);

    expect(await readSpeciesByPlot()).toEqual({ 0: 'daisy', 1: 'clover' });
  });

  test('swaps once on a double tap', async () => {
    const { island, cloverId, readSpeciesByPlot } = await startPlantedIsland();

    await Promise.all([
      island.movePlant(cloverId, 1),
      island.movePlant(cloverId, 1),
    ]);

    expect(await readSpeciesByPlot()).toEqual({ 0: 'daisy', 1: 'clover' });
  });

  test('keeps both plants when a swap fails', async () => {
    const { services, island, cloverId, readSpeciesByPlot } =
      await startPlantedIsland();
    services.database.setFailurePattern(/INSERT INTO plants/);

    await island.movePlant(cloverId, 1);

    expect(await readSpeciesByPlot()).toEqual({ 0: 'clover', 1: 'daisy' });
  });

  test('removes only the chosen plant', async () => {
    const { island, cloverId, readSpeciesByPlot } = await startPlantedIsland();

    await island.removePlant(cloverId);

    expect(await readSpeciesByPlot()).toEqual({ 1: 'daisy' });
  });

  test('refunds nothing for a removal', async () => {
    const { island, cloverId, readRays } = await startPlantedIsland();

    await island.removePlant(cloverId);

    expect(await readRays()).toBe(35);
  });
});
