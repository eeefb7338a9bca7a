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
import {
  DEFAULT_PET_TYPE,
  type Mood,
  type PetType,
} from '../../lib/island/pets';
import {
  PET_POINT,
  PET_SCALE,
  PLOT_POINTS,
  SCENE_BOX,
} from '../../lib/island/sceneLayout';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import type { ThemeId } from '../../lib/settings/settings';
import { SvgDrawing } from './SvgDrawing';

const PLOT_INDEXES = [0, 3, 6, 9, 13, 16, 19, 21];

/** The species that illustrate each theme, one for each of PLOT_INDEXES. */
const THEME_SPECIES: Record<ThemeId, SpeciesId[]> = {
  meadow: [
    'apple',
    'spruce',
    'sunflower',
    'hydrangea',
    'lavender',
    'tulip',
    'poppy',
    'daisy',
  ],
  blossom: [
    'cherry',
    'wisteria',
    'foxglove',
    'rose',
    'cherry',
    'tulip',
    'orchid',
    'lotus',
  ],
  autumn: [
    'maple',
    'birch',
    'apple',
    'oak',
    'sunflower',
    'pumpkin',
    'bulrush',
    'poppy',
  ],
  aurora: [
    'spruce',
    'spruce',
    'birch',
    'lupin',
    'spruce',
    'crocus',
    'iris',
    'bluebell',
  ],
};

interface Props {
  themeId: ThemeId;
  /** The height is 1.375 times this. */
  width: number;
  petType?: PetType;
  mood?: Mood;
}

/** An illustration of a planted island in daylight, on a transparent background. */
export const IslandPortrait = memo(function IslandPortraitView({
  themeId,
  width,
  petType = DEFAULT_PET_TYPE,
  mood = 'calm',
}: Props) {
  const palette = ISLAND_PALETTES[themeId];
  const plants = THEME_SPECIES[themeId].map((speciesId, index) => {
    const { model } = getSpecies(speciesId);
    const [x, y] = PLOT_POINTS[PLOT_INDEXES[index]];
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
    ...createPlotsDrawing(palette, PLOT_INDEXES),
    ...plants,
    createGroup(
      { x: PET_POINT[0], y: PET_POINT[1], scale: PET_SCALE },
      ...createPetDrawing(petType, mood),
    ),
  ];
  return <SvgDrawing drawing={drawing} viewBox={SCENE_BOX} width={width} />;
});
