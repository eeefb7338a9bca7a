import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { useStore } from 'zustand';
import { IslandCanvas } from '../components/island/IslandCanvas';
import { IslandHeader } from '../components/island/IslandHeader';
import type { IslandContent } from '../components/island/IslandLayer';
import { IslandStatusCard } from '../components/island/IslandStatusCard';
import { SceneButtons } from '../components/island/SceneButtons';
import { SelectionPanel } from '../components/island/SelectionPanel';
import { usePetReaction } from '../components/island/usePetReaction';
import { usePlantSelection } from '../components/island/usePlantSelection';
import { useSky } from '../components/island/useSky';
import { useCompanion } from '../hooks/useCompanion';
import { useControllers } from '../hooks/useControllers';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useAppliedPetType } from '../hooks/usePremium';
import { INTERACTIVE_HEIGHT } from '../lib/island/sceneLayout';
import type { TabScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function IslandScreen({ navigation }: TabScreenProps<'Island'>) {
  const { t } = useTranslation();
  const { deviceStatus, island } = useControllers();
  const plants = useStore(island.store, state => state.plants);
  const nowMs = useStore(deviceStatus.store, state => state.minuteMs);
  const companion = useCompanion();
  const petType = useAppliedPetType();
  const isShortScreen = useIsShortScreen();
  const { sky, sun } = useSky();
  const { isReacting, startReaction } = usePetReaction();
  const selection = usePlantSelection(plants, plotIndex =>
    navigation.navigate('PlantShop', { plotIndex }),
  );
  const [stage, setStage] = useState<LayoutRectangle | null>(null);

  function measureStage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can report an empty layout.
    if (layout.width > 0) {
      const { x, y, width, height } = layout;
      setStage({ x, y, width, height });
    }
  }

  const content: IslandContent = {
    plants,
    nowMs,
    pet: {
      petType,
      mood: companion.mood,
      brightness: companion.brightness,
      isReacting,
    },
    selectedPlant: selection.plant,
    isMoving: selection.mode === 'moving',
  };
  const hasSelection = selection.plant !== undefined;

  return (
    <View style={[styles.screen, { backgroundColor: sky.gradientColors[0] }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {stage && (
          <IslandCanvas {...content} sky={sky} sun={sun} stage={stage} />
        )}
        <IslandHeader
          isSkyDark={sky.isDark}
          onOpenShop={() => navigation.navigate('PlantShop')}
        />
        <View
          role="group"
          aria-label={t('island.scene')}
          style={styles.stage}
          onLayout={measureStage}
        >
          {stage && (
            <SceneButtons
              {...content}
              stage={stage}
              onPressPlot={selection.pressPlot}
              onPressPet={startReaction}
            />
          )}
        </View>
        {/* The card keeps its space under a selection, so that the island does not jump. */}
        <View
          aria-hidden={hasSelection}
          style={[styles.footer, hasSelection && styles.hidden]}
        >
          <IslandStatusCard
            companion={companion}
            petType={petType}
            plantCount={plants.length}
            isCompact={isShortScreen}
            onFindRoute={() => navigation.navigate('Map')}
          />
        </View>
      </ScrollView>
      {selection.plant && (
        <View style={[styles.footer, styles.overlay]}>
          <SelectionPanel
            plant={selection.plant}
            selection={selection}
            nowMs={nowMs}
            isCompact={isShortScreen}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  stage: { flex: 1, minHeight: INTERACTIVE_HEIGHT },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
