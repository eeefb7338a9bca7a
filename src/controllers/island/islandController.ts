import { createStore } from 'zustand/vanilla';
import { getReachedStage } from '../../lib/island/growth';
import { findPlantAt, type Plant } from '../../lib/island/plant';
import {
  getPurchaseBlocker,
  type PurchaseBlocker,
} from '../../lib/island/purchase';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import type { Database, SqlExecutor } from '../../services/Database';
import type { Clock } from '../../services/device';
import { generateUuid } from '../../storage/generateUuid';
import {
  deletePlant,
  insertPlant,
  listPlants,
  swapPlots,
  updatePlantStage,
} from '../../storage/plantRepository';
import { debitRays, readWallet } from '../../storage/walletRepository';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { ProgressController } from '../core/progressController';
import type { EntitlementController } from '../premium/entitlementController';

const DRIFT_SEED_LIMIT = 2 ** 31;

interface IslandState {
  plants: Plant[];
  /** The plot of the last purchase, until the island has shown the seed being planted. */
  plantingPlotIndex: number | null;
}

/** After 'failed', the database is as it was before the call. */
export type WriteResult = 'saved' | 'failed';
export type PurchaseResult = WriteResult | PurchaseBlocker | 'plotOccupied';

interface Dependencies {
  clock: Clock;
  database: Database;
  deviceStatus: DeviceStatusController;
  entitlement: EntitlementController;
  progress: ProgressController;
}

export async function createIslandController({
  clock,
  database,
  deviceStatus,
  entitlement,
  progress,
}: Dependencies) {
  const initialPlants = await listPlants(database);
  const store = createStore<IslandState>(() => ({
    plants: initialPlants,
    plantingPlotIndex: null,
  }));

  /** Runs `work` in a transaction, and publishes the plants and the wallet that it commits. */
  async function runWrite<Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result | 'failed'> {
    try {
      const { result, plants, wallet } = await database.transaction(
        async executor => ({
          result: await work(executor),
          plants: await listPlants(executor),
          wallet: await readWallet(executor),
        }),
      );
      store.setState({ plants });
      progress.publishWallet(wallet);
      return result;
    } catch {
      return 'failed';
    }
  }

  /** Stores each stage as it is reached, so that setting the clock back cannot undo it. */
  async function storeGrowth(): Promise<void> {
    const nowMs = clock.getNowMs();
    const grownPlants = store
      .getState()
      .plants.filter(plant => getReachedStage(plant, nowMs) !== plant.stage);
    if (grownPlants.length > 0) {
      await runWrite(async executor => {
        for (const plant of grownPlants) {
          await updatePlantStage(
            executor,
            plant.id,
            getReachedStage(plant, nowMs),
          );
        }
      });
    }
  }

  /** A repeated call finds the plot occupied, so a double tap buys once. */
  async function buyPlant(
    speciesId: SpeciesId,
    plotIndex: number,
  ): Promise<PurchaseResult> {
    const result = await runWrite<PurchaseResult>(async executor => {
      const species = getSpecies(speciesId);
      const plants = await listPlants(executor);
      const blocker = getPurchaseBlocker(species, {
        isPremium: entitlement.store.getState().isPremium,
        plantCount: plants.length,
        rays: (await readWallet(executor)).rays,
      });
      if (blocker !== null) {
        return blocker;
      }
      if (findPlantAt(plants, plotIndex)) {
        return 'plotOccupied';
      }

      await debitRays(executor, species.priceRays);
      await insertPlant(executor, {
        id: await generateUuid(executor),
        speciesId,
        plotIndex,
        plantedAt: clock.getNowMs(),
        stage: 'seed',
        driftSeed: Math.floor(Math.random() * DRIFT_SEED_LIMIT),
      });

      return 'saved';
    });
    if (result === 'saved') {
      store.setState({ plantingPlotIndex: plotIndex });
    }
    return result;
  }

  /** Swaps with the plant on `plotIndex`, if any. A repeated call changes nothing. */
  function movePlant(plantId: string, plotIndex: number): Promise<WriteResult> {
    return runWrite(async executor => {
      const plant = (await listPlants(executor)).find(
        ({ id }) => id === plantId,
      );
      if (plant) {
        await swapPlots(executor, plant.plotIndex, plotIndex);
      }
      return 'saved' as const;
    });
  }

  function removePlant(plantId: string): Promise<WriteResult> {
    return runWrite(async executor => {
      await deletePlant(executor, plantId);
      return 'saved' as const;
    });
  }

  await storeGrowth();
  deviceStatus.store.subscribe(({ minuteMs }, previous) => {
    if (minuteMs !== previous.minuteMs) {
      storeGrowth();
    }
  });

  return {
    store,
    buyPlant,
    movePlant,
    removePlant,
    finishPlanting: () => store.setState({ plantingPlotIndex: null }),
    reset: () => store.setState({ plants: [], plantingPlotIndex: null }),
  };
}
