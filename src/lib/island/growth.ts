import { HOUR_MS } from '../time/durations';
import { STAGES, type Plant, type Stage } from './plant';
import { getSpecies } from './species';

export const BLOOM_HOURS = 72;
export const REST_HOURS = 24;
/** `driftSeed` lengthens the first bloom by less than this, so that plants rest at different times. */
const MAX_BLOOM_OFFSET_HOURS = 48;

interface Growth {
  /** The stage to draw: 'grown' while a plant rests between blooms. */
  visibleStage: Stage;
  isResting: boolean;
  /** When `visibleStage` next changes. */
  nextChangeAt: number;
}

/** Returns the furthest stage of `plant` at `nowMs`, never one before its stored stage. */
export function getReachedStage(plant: Plant, nowMs: number): Stage {
  const elapsedHours = (nowMs - plant.plantedAt) / HOUR_MS;
  const { stageHours } = getSpecies(plant.speciesId);
  const passedCount = stageHours.filter(hours => elapsedHours >= hours).length;
  return STAGES[Math.max(passedCount, STAGES.indexOf(plant.stage))];
}

export function getGrowth(plant: Plant, nowMs: number): Growth {
  const stage = getReachedStage(plant, nowMs);
  const { stageHours } = getSpecies(plant.speciesId);
  if (stage !== 'blooming') {
    const nextChangeAt =
      plant.plantedAt + stageHours[STAGES.indexOf(stage)] * HOUR_MS;
    return { visibleStage: stage, isResting: false, nextChangeAt };
  }

  const offsetHours = plant.driftSeed % MAX_BLOOM_OFFSET_HOURS;
  const firstCycleAt =
    plant.plantedAt + (stageHours[2] + offsetHours) * HOUR_MS;
  const cycleMs = (BLOOM_HOURS + REST_HOURS) * HOUR_MS;
  const cycleIndex = Math.max(0, Math.floor((nowMs - firstCycleAt) / cycleMs));
  const cycleStartAt = firstCycleAt + cycleIndex * cycleMs;
  const restStartAt = cycleStartAt + BLOOM_HOURS * HOUR_MS;
  return nowMs < restStartAt
    ? { visibleStage: 'blooming', isResting: false, nextChangeAt: restStartAt }
    : {
        visibleStage: 'grown',
        isResting: true,
        nextChangeAt: cycleStartAt + cycleMs,
      };
}
