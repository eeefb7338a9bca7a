import { memo } from 'react';
import { createGroup, type Drawing } from '../../lib/art/drawing';
import {
  createIslandDrawing,
  ISLET_PLACEMENTS,
} from '../../lib/art/island/islandDrawing';
import { ISLAND_PALETTES } from '../../lib/art/island/islandPalettes';
import { createPlotsDrawing } from '../../lib/art/island/plotsDrawing';
import { createIslet } from '../../lib/art/island/scenery';
import { createPetDrawing } from '../../lib/art/pets/petPoses';
import { createPlantDrawing } from '../../lib/art/plants/plantDrawing';
import { getSceneScale } from '../../lib/art/plants/plantModel';
import { DEFAULT_PET_TYPE } from '../../lib/island/pets';
import {
  PET_POINT,
  PET_SCALE,
  PLOT_POINTS,
  SCENE_BOX,
} from '../../lib/island/sceneLayout';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import { DEFAULT_THEME_ID } from '../../lib/settings/settings';
import { SvgDrawing } from './SvgDrawing';

const PLANTS: readonly { plotIndex: number; speciesId: SpeciesId }[] = [
  { plotIndex: 0, speciesId: 'apple' },
  { plotIndex: 3, speciesId: 'spruce' },
  { plotIndex: 6, speciesId: 'sunflower' },
  { plotIndex: 9, speciesId: 'hydrangea' },
  { plotIndex: 13, speciesId: 'lavender' },
  { plotIndex: 16, speciesId: 'tulip' },
  { plotIndex: 19, speciesId: 'poppy' },
  { plotIndex: 21, speciesId: 'daisy' },
];

/** A planted island with its fox, on a transparent background. The height is 1.375 times `width`. */
export const IslandPortrait = memo(function IslandPortraitView({
  width,
}: {
  width: number;
}) {
  const palette = ISLAND_PALETTES[DEFAULT_THEME_ID];
  const plants = PLANTS.map(({ plotIndex, speciesId }) => {
    const { model } = getSpecies(speciesId);
    const [x, y] = PLOT_POINTS[plotIndex];
    return createGroup(
      { x, y, scale: getSceneScale(model, 'blooming') },
      ...createPlantDrawing(model, 'blooming'),
    );
  });
  const drawing: Drawing = [
    ...ISLET_PLACEMENTS.map(placement =>
      createGroup(placement, ...createIslet(palette)),
    ),
    ...createIslandDrawing(palette),
    ...createPlotsDrawing(
      palette,
      PLANTS.map(plant => plant.plotIndex),
    ),
    ...plants,
    createGroup(
      { x: PET_POINT[0], y: PET_POINT[1], scale: PET_SCALE },
      ...createPetDrawing(DEFAULT_PET_TYPE, 'bright'),
    ),
  ];
  return <SvgDrawing drawing={drawing} viewBox={SCENE_BOX} width={width} />;
});
