import { en } from '../../../src/i18n/en';
import { createPlantDrawing } from '../../../src/lib/art/plants/plantDrawing';
import { STAGES } from '../../../src/lib/island/plant';
import { SPECIES_CATALOG, type Species } from '../../../src/lib/island/species';

const FREE_SPECIES = SPECIES_CATALOG.filter(species => !species.premium);

function serializeDrawings({ model }: Species): string[] {
  return STAGES.map(stage => JSON.stringify(createPlantDrawing(model, stage)));
}

test('has 40 species', () => {
  expect(SPECIES_CATALOG).toHaveLength(40);
});

test('has 28 free species', () => {
  expect(FREE_SPECIES).toHaveLength(28);
});

test('starts with a free species at 5 rays', () => {
  expect(SPECIES_CATALOG[0]).toMatchObject({ priceRays: 5, premium: false });
});

test('has a free species at 30 rays', () => {
  expect(FREE_SPECIES.map(species => species.priceRays)).toContain(30);
});

test('has a name for each species and for no other', () => {
  expect(Object.keys(en.species).sort()).toEqual(
    SPECIES_CATALOG.map(({ id }) => id).sort(),
  );
});

test('gives each species its own schedule', () => {
  expect(
    new Set(SPECIES_CATALOG.map(({ stageHours }) => stageHours.join())).size,
  ).toBe(40);
});

test('orders the stage hours of each species', () => {
  const unorderedSpecies = SPECIES_CATALOG.filter(
    ({ stageHours: [sprout, grown, blooming] }) =>
      !(sprout > 0 && sprout < grown && grown < blooming),
  );

  expect(unorderedSpecies).toEqual([]);
});

test('draws the four stages of each species differently', () => {
  const drawingCounts = SPECIES_CATALOG.map(
    species => new Set(serializeDrawings(species)).size,
  );

  expect(drawingCounts).toEqual(Array(40).fill(4));
});

test('draws no species as a recolour of another', () => {
  const outlines = SPECIES_CATALOG.map(species =>
    serializeDrawings(species)[3].replace(/#\w{6}/g, ''),
  );

  expect(new Set(outlines).size).toBe(40);
});
