import { memo } from 'react';
import { createPetDrawing } from '../../lib/art/pets/petPoses';
import type { Mood, PetType } from '../../lib/island/pets';
import { SvgDrawing, type ViewBox } from './SvgDrawing';

const STANDING_VIEW_BOX: ViewBox = { x: -60, y: -111, width: 122, height: 122 };
const SLEEPING_VIEW_BOX: ViewBox = { x: -64, y: -84, width: 122, height: 122 };

interface Props {
  petType: PetType;
  mood: Mood;
  /** The width and the height. */
  size: number;
}

export const PetPortrait = memo(function PetPortrait({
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
