import { ClipOp, Skia } from '@shopify/react-native-skia';
import { drawGroup } from '../../src/components/island/drawGroup';
import type { Drawing } from '../../src/lib/art/drawing';
import { createIslandDrawing } from '../../src/lib/art/island/islandDrawing';
import { ISLAND_PALETTES } from '../../src/lib/art/island/islandPalettes';
import { createPetDrawing } from '../../src/lib/art/pets/petPoses';
import { createPlantDrawing } from '../../src/lib/art/plants/plantDrawing';
import { PLANT_BOX } from '../../src/lib/art/plants/plantModel';
import { MOODS, PET_TYPES } from '../../src/lib/island/pets';
import { STAGES } from '../../src/lib/island/plant';
import { SPECIES_CATALOG } from '../../src/lib/island/species';

function findInvalidShapes(drawing: Drawing): Drawing {
  return drawing.flatMap(item => {
    if ('drawing' in item) {
      return findInvalidShapes(item.drawing);
    }
    const isValid =
      /^#[0-9a-f]{6}$/i.test(item.color) &&
      Skia.Path.MakeFromSVGString(item.path) !== null;
    return isValid ? [] : [item];
  });
}

test.each<[string, Drawing]>([
  [
    'plant',
    SPECIES_CATALOG.flatMap(({ model }) =>
      STAGES.flatMap(stage => createPlantDrawing(model, stage)),
    ),
  ],
  [
    'pet',
    PET_TYPES.flatMap(petType =>
      MOODS.flatMap(mood => createPetDrawing(petType, mood)),
    ),
  ],
  ['island', Object.values(ISLAND_PALETTES).flatMap(createIslandDrawing)],
])('Skia can read every path and colour of each %s', (_name, drawing) => {
  expect(findInvalidShapes(drawing)).toEqual([]);
});

function isOutsidePlantBox(drawing: Drawing): boolean {
  const margin = 20;
  const { x, y, width, height } = PLANT_BOX;
  const surface = Skia.Surface.Make(width + 2 * margin, height + 2 * margin)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.clipRect(
    Skia.XYWHRect(margin, margin, width, height),
    ClipOp.Difference,
    false,
  );
  drawGroup(canvas, { drawing, x: margin - x, y: margin - y });
  return surface
    .makeImageSnapshot()
    .readPixels()!
    .some((channel: number) => channel > 0);
}

test('every plant stays within PLANT_BOX', () => {
  const clippedSpecies = SPECIES_CATALOG.filter(({ model }) =>
    STAGES.some(stage => isOutsidePlantBox(createPlantDrawing(model, stage))),
  );

  expect(clippedSpecies.map(species => species.id)).toEqual([]);
});
