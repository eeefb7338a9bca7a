import type { Plant, Stage } from '../lib/island/plant';
import type { SqlExecutor } from '../services/Database';

/** Returns the plants by plot, which is also their order from back to front. */
export function listPlants(executor: SqlExecutor): Promise<Plant[]> {
  return executor.execute<Plant>('SELECT * FROM plants ORDER BY plotIndex');
}

export async function insertPlant(
  executor: SqlExecutor,
  plant: Plant,
): Promise<void> {
  const { id, speciesId, plotIndex, plantedAt, stage, driftSeed } = plant;
  await executor.execute(
    `INSERT INTO plants (id, speciesId, plotIndex, plantedAt, stage, driftSeed)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, speciesId, plotIndex, plantedAt, stage, driftSeed],
  );
}

export async function updatePlantStage(
  executor: SqlExecutor,
  plantId: string,
  stage: Stage,
): Promise<void> {
  await executor.execute('UPDATE plants SET stage = ? WHERE id = ?', [
    stage,
    plantId,
  ]);
}

export async function deletePlant(
  executor: SqlExecutor,
  plantId: string,
): Promise<void> {
  await executor.execute('DELETE FROM plants WHERE id = ?', [plantId]);
}

/**
 * Exchanges the contents of two plots, and must run in a transaction. The rows are
 * deleted and inserted again because SQLite checks UNIQUE after each updated row.
 */
export async function swapPlots(
  executor: SqlExecutor,
  firstIndex: number,
  secondIndex: number,
): Promise<void> {
  const plants = await executor.execute<Plant>(
    'DELETE FROM plants WHERE plotIndex IN (?, ?) RETURNING *',
    [firstIndex, secondIndex],
  );
  for (const plant of plants) {
    const plotIndex = plant.plotIndex === firstIndex ? secondIndex : firstIndex;
    await insertPlant(executor, { ...plant, plotIndex });
  }
}
