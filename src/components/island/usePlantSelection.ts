import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { WriteResult } from '../../controllers/island/islandController';
import { useControllers } from '../../hooks/useControllers';
import { findPlantAt, type Plant } from '../../lib/island/plant';

type SelectionMode = 'details' | 'moving' | 'confirmingRemoval';

interface Selection {
  plantId: string;
  mode: SelectionMode;
  hasSaveFailed?: boolean;
}

/** Holds the tapped plant and what the walker is doing with it. */
export function usePlantSelection(
  plants: readonly Plant[],
  onPressEmptyPlot: (plotIndex: number) => void,
) {
  const { island } = useControllers();
  const [selection, setSelection] = useState<Selection | null>(null);
  const plant = plants.find(({ id }) => id === selection?.plantId);
  const clearSelection = useCallback(() => setSelection(null), []);

  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  const hasSelection = plant !== undefined;
  useEffect(() => {
    if (!hasSelection || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        clearSelection();
        return true;
      },
    );
    return () => subscription.remove();
  }, [hasSelection, clearSelection]);

  async function awaitWrite(
    plantId: string,
    write: Promise<WriteResult>,
  ): Promise<void> {
    setSelection({ plantId, mode: 'details' });
    if ((await write) === 'failed') {
      setSelection({ plantId, mode: 'details', hasSaveFailed: true });
    }
  }

  function pressPlot(plotIndex: number): void {
    const pressedPlant = findPlantAt(plants, plotIndex);
    if (plant && selection?.mode === 'moving') {
      awaitWrite(plant.id, island.movePlant(plant.id, plotIndex));
    } else if (pressedPlant) {
      setSelection({ plantId: pressedPlant.id, mode: 'details' });
    } else {
      onPressEmptyPlot(plotIndex);
    }
  }

  return {
    plant,
    mode: plant && selection?.mode,
    hasSaveFailed: selection?.hasSaveFailed ?? false,
    pressPlot,
    setMode: (mode: SelectionMode) =>
      setSelection(plant ? { plantId: plant.id, mode } : null),
    removePlant: () =>
      plant && awaitWrite(plant.id, island.removePlant(plant.id)),
    clearSelection,
  };
}

export type PlantSelection = ReturnType<typeof usePlantSelection>;
