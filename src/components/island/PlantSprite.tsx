import { Group } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createPlantDrawing } from '../../lib/art/plants/plantDrawing';
import { getSceneScale, PLANT_BOX } from '../../lib/art/plants/plantModel';
import type { Stage } from '../../lib/island/plant';
import { PLOT_POINTS } from '../../lib/island/sceneLayout';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import { DrawingImage } from './DrawingImage';
import { getWave } from './motion';

const MOVE_TIMING = { duration: 380, easing: Easing.inOut(Easing.cubic) };
const LIFT_HEIGHT = 7;
const DROP_HEIGHT = 70;
const DRIFT_DISTANCE = 2.2;
const DRIFT_PERIOD_S = 47;
const SWAY_RADIANS: Record<Stage, number> = {
  seed: 0,
  sprout: 0.02,
  grown: 0.04,
  blooming: 0.05,
};

interface Props {
  speciesId: SpeciesId;
  stage: Stage;
  plotIndex: number;
  driftSeed: number;
  isLifted: boolean;
  /** While the plant is being planted, how far it has fallen, from 0 to 1. */
  dropProgress?: SharedValue<number>;
  lightColor: string;
  pixelsPerUnit: number;
  timeS: SharedValue<number>;
}

export const PlantSprite = memo(function PlantSpriteView({
  speciesId,
  stage,
  plotIndex,
  driftSeed,
  isLifted,
  dropProgress,
  lightColor,
  pixelsPerUnit,
  timeS,
}: Props) {
  const { model } = getSpecies(speciesId);
  const drawing = useMemo(
    () => createPlantDrawing(model, stage),
    [model, stage],
  );
  const [plotX, plotY] = PLOT_POINTS[plotIndex];
  const x = useSharedValue(plotX);
  const y = useSharedValue(plotY);
  useEffect(() => {
    x.value = withTiming(plotX, MOVE_TIMING);
    y.value = withTiming(isLifted ? plotY - LIFT_HEIGHT : plotY, MOVE_TIMING);
  }, [x, y, plotX, plotY, isLifted]);

  const scale = getSceneScale(model, stage);
  const phase = (driftSeed % 997) / 997;
  const transform = useDerivedValue(() => {
    const drop = dropProgress?.value ?? 1;
    return [
      {
        translateX:
          x.value +
          DRIFT_DISTANCE * getWave(timeS.value, DRIFT_PERIOD_S, phase),
      },
      { translateY: y.value - DROP_HEIGHT * (1 - drop) },
      {
        rotate:
          SWAY_RADIANS[stage] * getWave(timeS.value, 3.4 + phase * 1.6, phase),
      },
      { scale: scale * Math.min(drop * 4, 1) },
    ];
  });

  return (
    <Group transform={transform}>
      <DrawingImage
        drawing={drawing}
        bounds={PLANT_BOX}
        pixelsPerUnit={pixelsPerUnit * scale}
        lightColor={lightColor}
      />
    </Group>
  );
});
