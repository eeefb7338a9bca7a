import type { PlantModel } from '../../art/plants/plantModel';

/** Hours since planting at which a plant sprouts, is grown, and first blooms. */
type StageHours = readonly [sprout: number, grown: number, blooming: number];

/** The name and the description are in `i18n/en/species.ts`, under the same id. */
export interface SpeciesDefinition {
  priceRays: number;
  premium: boolean;
  stageHours: StageHours;
  model: PlantModel;
}
