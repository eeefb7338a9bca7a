import { memo } from 'react';
import type { Box } from '../../lib/art/paths';
import {
  createPlantDrawing,
  PLANT_SHADOW,
} from '../../lib/art/plants/plantDrawing';
import { PLANT_BOX } from '../../lib/art/plants/plantModel';
import { isYoungStage, type Stage } from '../../lib/island/plant';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import { SvgDrawing } from './SvgDrawing';

const YOUNG_VIEW_BOX: Box = { x: -38, y: -64, width: 76, height: 76 };

interface Props {
  speciesId: SpeciesId;
  stage: Stage;
  /** The width and the height. */
  size: number;
}

export const PlantPortrait = memo(function PlantPortraitView({
  speciesId,
  stage,
  size,
}: Props) {
  const { model } = getSpecies(speciesId);
  return (
    <SvgDrawing
      drawing={[...PLANT_SHADOW, ...createPlantDrawing(model, stage)]}
      viewBox={isYoungStage(stage) ? YOUNG_VIEW_BOX : PLANT_BOX}
      width={size}
    />
  );
});
