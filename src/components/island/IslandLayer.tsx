import { Group, Oval } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { mixColors, WHITE } from '../../lib/art/colors';
import { createGroup } from '../../lib/art/drawing';
import {
  createIslandDrawing,
  ISLET_PLACEMENTS,
  ISLETS_BOX,
} from '../../lib/art/island/islandDrawing';
import type { IslandPalette } from '../../lib/art/island/islandPalettes';
import {
  createPlotsDrawing,
  PLOTS_BOX,
} from '../../lib/art/island/plotsDrawing';
import { createIslet, LAMP_COLOR } from '../../lib/art/island/scenery';
import { SPARKLE, type Sky } from '../../lib/art/island/sky';
import { getGrowth } from '../../lib/island/growth';
import type { Plant } from '../../lib/island/plant';
import { PLOT_POINTS, SCENE_BOX } from '../../lib/island/sceneLayout';
import { Ambience } from './Ambience';
import { Burst } from './Burst';
import { DrawingImage } from './DrawingImage';
import { Glow } from './Glow';
import { getWave } from './motion';
import { PetSprite, type PetState } from './PetSprite';
import { PlantSprite } from './PlantSprite';
import type { Planting } from './usePlanting';

const FLOAT_DISTANCE = 2.5;
const FLOAT_PERIOD_S = 7;
/** Keeps the empty plots easy to find after dark. */
const PLOT_HIGHLIGHT = 0.5;

function SelectionRing({ plotIndex }: { plotIndex: number }) {
  const [x, y] = PLOT_POINTS[plotIndex];
  return (
    <>
      <Glow x={x} y={y - 14} radius={40} color={LAMP_COLOR} opacity={0.9} />
      <Oval
        x={x - 21}
        y={y - 11}
        width={42}
        height={22}
        style="stroke"
        strokeWidth={3}
        color={WHITE}
      />
    </>
  );
}

export interface IslandContent {
  plants: Plant[];
  nowMs: number;
  pet: PetState;
  selectedPlant: Plant | undefined;
  isMoving: boolean;
}

interface Props extends IslandContent {
  palette: IslandPalette;
  sky: Sky;
  planting: Planting;
  pixelsPerUnit: number;
  timeS: SharedValue<number>;
}

/** The island and everything on it, in scene units. */
export function IslandLayer({
  plants,
  nowMs,
  pet,
  selectedPlant,
  isMoving,
  palette,
  sky,
  planting,
  pixelsPerUnit,
  timeS,
}: Props) {
  const raster = { lightColor: sky.lightColor, pixelsPerUnit };
  const islets = useMemo(
    () =>
      ISLET_PLACEMENTS.map(placement =>
        createGroup(placement, ...createIslet(palette)),
      ),
    [palette],
  );
  const ground = useMemo(() => createIslandDrawing(palette), [palette]);
  const plots = useMemo(
    () =>
      createPlotsDrawing(
        palette,
        plants.map(plant => plant.plotIndex),
      ),
    [palette, plants],
  );
  const islandTransform = useDerivedValue(() => [
    { translateY: FLOAT_DISTANCE * getWave(timeS.value, FLOAT_PERIOD_S) },
  ]);
  const isletsTransform = useDerivedValue(() => [
    {
      translateY:
        2 * FLOAT_DISTANCE * getWave(timeS.value, FLOAT_PERIOD_S, 0.5),
    },
  ]);

  return (
    <>
      <Group transform={isletsTransform}>
        <DrawingImage drawing={islets} bounds={ISLETS_BOX} {...raster} />
      </Group>
      <Group transform={islandTransform}>
        <DrawingImage drawing={ground} bounds={SCENE_BOX} {...raster} />
        <DrawingImage
          drawing={plots}
          bounds={PLOTS_BOX}
          {...raster}
          lightColor={mixColors(sky.lightColor, WHITE, PLOT_HIGHLIGHT)}
        />
        {selectedPlant && <SelectionRing plotIndex={selectedPlant.plotIndex} />}
        {plants.map(plant => (
          <PlantSprite
            key={plant.id}
            speciesId={plant.speciesId}
            stage={getGrowth(plant, nowMs).visibleStage}
            plotIndex={plant.plotIndex}
            driftSeed={plant.driftSeed}
            isLifted={isMoving && plant === selectedPlant}
            dropProgress={
              plant.plotIndex === planting.plotIndex
                ? planting.dropProgress
                : undefined
            }
            lightColor={sky.plantLightColor}
            pixelsPerUnit={pixelsPerUnit}
            timeS={timeS}
          />
        ))}
        {planting.plotIndex !== null && (
          <Burst
            origin={PLOT_POINTS[planting.plotIndex]}
            particle={SPARKLE}
            progress={planting.burstProgress}
          />
        )}
        <Ambience palette={palette} phase={sky.phase} timeS={timeS} />
        <PetSprite {...pet} timeS={timeS} />
      </Group>
    </>
  );
}
