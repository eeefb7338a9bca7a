import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import type { Box } from '../../lib/art/paths';
import { findPlantAt, type Plant } from '../../lib/island/plant';
import {
  fitScene,
  getCrownBox,
  PET_BOX,
  PLOT_BOXES,
  type SceneFit,
} from '../../lib/island/sceneLayout';
import { radii } from '../../styles/tokens';
import type { IslandContent } from './IslandLayer';
import { formatMood, formatStage } from './islandText';

function getFrameStyle(box: Box, fit: SceneFit): ViewStyle {
  return {
    position: 'absolute',
    left: fit.x + box.x * fit.scale,
    top: fit.y + box.y * fit.scale,
    width: box.width * fit.scale,
    height: box.height * fit.scale,
  };
}

interface SceneButtonProps {
  label: string;
  frameStyle: ViewStyle;
  isSelected?: boolean;
  onPress(): void;
}

/** An invisible button over a part of the canvas, which lights up while pressed. */
function SceneButton({
  label,
  frameStyle,
  isSelected,
  onPress,
}: SceneButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={frameStyle}
    >
      {({ pressed }) => pressed && <View style={styles.highlight} />}
    </Pressable>
  );
}

interface Props extends IslandContent {
  stage: LayoutRectangle;
  onPressPlot(plotIndex: number): void;
  onPressPet(): void;
}

export function SceneButtons({
  stage,
  plants,
  nowMs,
  pet,
  selectedPlant,
  isMoving,
  onPressPlot,
  onPressPet,
}: Props) {
  const { t } = useTranslation();
  const fit = fitScene(stage.width, stage.height);

  function getPlotLabel(plotIndex: number): string {
    const plant = findPlantAt(plants, plotIndex);
    const plotNumber = plotIndex + 1;
    const label = plant
      ? t('island.plot.planted', {
          plotNumber,
          name: t(`species.${plant.speciesId}.name`),
          stage: formatStage(plant, nowMs).toLowerCase(),
        })
      : t('island.plot.empty', { plotNumber });
    return isMoving ? t('island.plot.moveTarget', { label }) : label;
  }

  /** Extends a plot's button over its plant, which stands in front of the plots behind. */
  function renderCrown(plant: Plant) {
    const box = getCrownBox(plant, nowMs);
    return (
      box && (
        <Pressable
          key={plant.id}
          aria-hidden
          tabIndex={-1}
          onPress={() => onPressPlot(plant.plotIndex)}
          style={getFrameStyle(box, fit)}
        />
      )
    );
  }

  return (
    <>
      {PLOT_BOXES.map((box, plotIndex) => (
        <SceneButton
          key={plotIndex}
          label={getPlotLabel(plotIndex)}
          frameStyle={getFrameStyle(box, fit)}
          isSelected={plotIndex === selectedPlant?.plotIndex}
          onPress={() => onPressPlot(plotIndex)}
        />
      ))}
      {!isMoving && plants.map(renderCrown)}
      <SceneButton
        label={formatMood(pet.petType, pet.mood)}
        frameStyle={getFrameStyle(PET_BOX, fit)}
        onPress={onPressPet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  highlight: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.3)',
  },
});
