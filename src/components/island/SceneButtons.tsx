import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import type { Box } from '../../lib/art/paths';
import { findPlantAt } from '../../lib/island/plant';
import {
  fitScene,
  PET_BOX,
  PLOT_BOXES,
  type SceneFit,
} from '../../lib/island/sceneLayout';
import { radii } from '../../styles/tokens';
import type { IslandContent } from './IslandLayer';
import { formatMood, formatStage } from './islandText';

interface SceneButtonProps {
  label: string;
  box: Box;
  fit: SceneFit;
  onPress(): void;
}

/** An invisible button over a part of the canvas, which lights up while pressed. */
function SceneButton({ label, box, fit, onPress }: SceneButtonProps) {
  const frame = {
    left: fit.x + box.x * fit.scale,
    top: fit.y + box.y * fit.scale,
    width: box.width * fit.scale,
    height: box.height * fit.scale,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, frame]}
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

  return (
    <>
      {PLOT_BOXES.map((box, plotIndex) => (
        <SceneButton
          key={plotIndex}
          label={getPlotLabel(plotIndex)}
          box={box}
          fit={fit}
          onPress={() => onPressPlot(plotIndex)}
        />
      ))}
      <SceneButton
        label={formatMood(pet.petType, pet.mood)}
        box={PET_BOX}
        fit={fit}
        onPress={onPressPet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
  highlight: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.3)',
  },
});
