import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';

/** The time that the shop takes to slide away. */
const START_DELAY_MS = 300;
const DROP_MS = 800;
const FIRST_LANDING_MS = 290;
const BURST_MS = 900;

export interface Planting {
  /** Null when no seed is being planted. */
  plotIndex: number | null;
  dropProgress: SharedValue<number>;
  burstProgress: SharedValue<number>;
}

/** Plays the planting of the last purchase, once the island is on screen. */
export function usePlanting(): Planting {
  const { island } = useControllers();
  const plotIndex = useStore(island.store, state => state.plantingPlotIndex);
  const isFocused = useIsFocused();
  const dropProgress = useSharedValue(0);
  const burstProgress = useSharedValue(0);

  useEffect(() => {
    if (plotIndex === null) {
      return;
    }
    dropProgress.value = 0;
    burstProgress.value = 0;
    if (!isFocused) {
      return;
    }
    const burstDelayMs = START_DELAY_MS + FIRST_LANDING_MS;
    dropProgress.value = withDelay(
      START_DELAY_MS,
      withTiming(1, { duration: DROP_MS, easing: Easing.bounce }),
    );
    burstProgress.value = withDelay(
      burstDelayMs,
      withTiming(1, { duration: BURST_MS }),
    );
    const timer = setTimeout(island.finishPlanting, burstDelayMs + BURST_MS);
    return () => clearTimeout(timer);
  }, [island, plotIndex, isFocused, dropProgress, burstProgress]);

  return { plotIndex, dropProgress, burstProgress };
}
