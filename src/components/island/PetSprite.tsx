import { Group } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { LAMP_COLOR } from '../../lib/art/island/scenery';
import { RADIANS_PER_DEGREE } from '../../lib/art/paths';
import {
  applyBrightness,
  createPetPose,
  HEART,
  PET_SHADOW,
  SNOOZE_MARKS,
  type PetPart,
} from '../../lib/art/pets/petPoses';
import { MAX_BRIGHTNESS } from '../../lib/island/companion';
import type { Mood, PetType } from '../../lib/island/pets';
import { PET_POINT, PET_SCALE } from '../../lib/island/sceneLayout';
import { Burst } from './Burst';
import { DrawingPicture } from './DrawingPicture';
import { Glow } from './Glow';
import { getEyeOpenness, getPetTravel, getWave, PET_MOTIONS } from './motion';

export const PET_REACTION_MS = 1200;

const PET_TRANSFORM = [
  { translateX: PET_POINT[0] },
  { translateY: PET_POINT[1] },
  { scale: PET_SCALE },
];

function PartSprite({
  part,
  periodS,
  timeS,
}: {
  part: PetPart;
  periodS: number;
  timeS: SharedValue<number>;
}) {
  const { x = 0, y = 0, rotationDeg = 0, scale = 1, swingDeg } = part;
  const transform = useDerivedValue(() => [
    { translateX: x },
    { translateY: y },
    {
      rotate:
        (rotationDeg + swingDeg * getWave(timeS.value, periodS)) *
        RADIANS_PER_DEGREE,
    },
    { scale },
  ]);
  const eyesTransform = useDerivedValue(() => [
    { scaleY: getEyeOpenness(timeS.value) },
  ]);
  return (
    <Group transform={transform}>
      <DrawingPicture drawing={part.drawing} />
      {part.openEyes && (
        <Group transform={eyesTransform}>
          <DrawingPicture drawing={part.openEyes} />
        </Group>
      )}
    </Group>
  );
}

export interface PetState {
  petType: PetType;
  mood: Mood;
  brightness: number;
  /** True for PET_REACTION_MS after a tap. */
  isReacting: boolean;
}

export function PetSprite({
  petType,
  mood,
  brightness,
  isReacting,
  timeS,
}: PetState & { timeS: SharedValue<number> }) {
  const parts = useMemo(
    () =>
      createPetPose(petType, mood, isReacting).map(part => ({
        ...part,
        drawing: applyBrightness(part.drawing, brightness / MAX_BRIGHTNESS),
      })),
    [petType, mood, isReacting, brightness],
  );
  const reactionProgress = useSharedValue(0);
  useEffect(() => {
    reactionProgress.value = isReacting
      ? withTiming(1, { duration: PET_REACTION_MS })
      : 0;
  }, [reactionProgress, isReacting]);

  const motion = PET_MOTIONS[mood];
  const groundTransform = useDerivedValue(() => {
    const { x, facing } = getPetTravel(motion, timeS.value);
    return [{ translateX: x }, { scaleX: facing }];
  });
  const bodyTransform = useDerivedValue(() => {
    // The hop peaks at time 0, so that the still frame of reduced motion is in mid-leap.
    const hop = Math.abs(getWave(timeS.value, motion.periodS * 2, 0.25));
    const wiggle =
      0.07 *
      getWave(reactionProgress.value, 0.25) *
      (1 - reactionProgress.value);
    return [
      { translateY: -motion.hopHeight * hop },
      { rotate: motion.tiltDeg * hop * RADIANS_PER_DEGREE },
      {
        scaleY:
          1 + motion.breath * getWave(timeS.value, motion.periodS) + wiggle,
      },
    ];
  });
  const snoozeTransform = useDerivedValue(() => [
    { translateY: 3 * getWave(timeS.value, motion.periodS) },
  ]);

  return (
    <Group transform={PET_TRANSFORM}>
      <Group transform={groundTransform}>
        <Glow
          y={-42}
          radius={78}
          color={LAMP_COLOR}
          opacity={(0.85 * brightness) / MAX_BRIGHTNESS}
        />
        <DrawingPicture drawing={PET_SHADOW} />
        <Group transform={bodyTransform}>
          {parts.map((part, index) => (
            <PartSprite
              key={`${mood} ${index}`}
              part={part}
              periodS={motion.periodS}
              timeS={timeS}
            />
          ))}
        </Group>
        {mood === 'quiet' && !isReacting && (
          <Group transform={snoozeTransform}>
            <DrawingPicture drawing={SNOOZE_MARKS} />
          </Group>
        )}
        {isReacting && (
          <Burst
            origin={[-10, -92]}
            particle={HEART}
            progress={reactionProgress}
          />
        )}
      </Group>
    </Group>
  );
}
