import { createGroup, type Drawing } from '../../lib/art/drawing';
import { ISLAND_PALETTES } from '../../lib/art/island/islandPalettes';
import { createIslet } from '../../lib/art/island/scenery';
import { createPlantDrawing } from '../../lib/art/plants/plantDrawing';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import type { ThemeId } from '../../lib/settings/settings';

const THEME_TREES: Record<ThemeId, SpeciesId> = {
  meadow: 'apple',
  blossom: 'cherry',
  autumn: 'maple',
  aurora: 'spruce',
};

/** Returns a small island of `themeId` with one tree. The origin is the middle of its grass. */
export function createThemeIslet(themeId: ThemeId, treeX = 0): Drawing {
  const { model } = getSpecies(THEME_TREES[themeId]);
  return [
    createGroup({ scale: 2.6 }, ...createIslet(ISLAND_PALETTES[themeId])),
    createGroup({ x: treeX }, ...createPlantDrawing(model, 'blooming')),
  ];
}
