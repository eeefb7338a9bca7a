import { BULBS } from './bulbs';
import { GARDEN_FLOWERS } from './gardenFlowers';
import { LEAFY_PLANTS } from './leafyPlants';
import type { SpeciesDefinition } from './speciesDefinition';
import { TREES } from './trees';
import { WILDFLOWERS } from './wildflowers';

const DEFINITIONS = {
  ...WILDFLOWERS,
  ...GARDEN_FLOWERS,
  ...BULBS,
  ...LEAFY_PLANTS,
  ...TREES,
};

export type SpeciesId = keyof typeof DEFINITIONS;

export interface Species extends SpeciesDefinition {
  id: SpeciesId;
}

export function getSpecies(id: SpeciesId): Species {
  return { id, ...DEFINITIONS[id] };
}

/** Every species, cheapest first. */
export const SPECIES_CATALOG: readonly Species[] = (
  Object.keys(DEFINITIONS) as SpeciesId[]
)
  .map(getSpecies)
  .sort((first, second) => first.priceRays - second.priceRays);
