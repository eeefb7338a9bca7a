import type { SpeciesId } from './species';

export const PLOT_COUNT = 24;

export const STAGES = ['seed', 'sprout', 'grown', 'blooming'] as const;

export type Stage = (typeof STAGES)[number];

/** A seed or a sprout is drawn low, at one size for every species. */
export function isYoungStage(stage: Stage): boolean {
  return stage === 'seed' || stage === 'sprout';
}

export interface Plant {
  id: string;
  speciesId: SpeciesId;
  plotIndex: number;
  plantedAt: number;
  /** The furthest stage reached. It never goes back, so a resting plant is still 'blooming'. */
  stage: Stage;
  /** A random non-negative integer that varies the plant's position, sway and bloom cycle. */
  driftSeed: number;
}

export function findPlantAt(
  plants: readonly Plant[],
  plotIndex: number,
): Plant | undefined {
  return plants.find(plant => plant.plotIndex === plotIndex);
}

/** Returns `preferredIndex` if that plot is empty, else the first empty plot, or null on a full island. */
export function findEmptyPlot(
  plants: readonly Plant[],
  preferredIndex = 0,
): number | null {
  const plotIndexes = Array.from({ length: PLOT_COUNT }, (_, index) => index);
  return (
    [preferredIndex, ...plotIndexes].find(
      index => !findPlantAt(plants, index),
    ) ?? null
  );
}
