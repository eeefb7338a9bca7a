import { memo } from 'react';
import type { Box } from '../../lib/art/paths';
import { createPetDrawing } from '../../lib/art/pets/petPoses';
import type { Mood, PetType } from '../../lib/island/pets';
import { SvgDrawing } from './SvgDrawing';

const STANDING_VIEW_BOX: Box = { x: -60, y: -111, width: 122, height: 122 };
const SLEEPING_VIEW_BOX: Box = { x: -64, y: -84, width: 122, height: 122 };

interface Props {
  petType: PetType;
  mood: Mood;
  /** The width and the height. */
  size: number;
}

export const PetPortrait = memo(function PetPortraitView({
  petType,
  mood,
  size,
}: Props) {
  return (
    <SvgDrawing
      drawing={createPetDrawing(petType, mood)}
      viewBox={mood === 'quiet' ? SLEEPING_VIEW_BOX : STANDING_VIEW_BOX}
      width={size}
    />
  );
});
