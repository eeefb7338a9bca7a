import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { SECOND_MS } from '../../lib/time/durations';

/** Returns the seconds that drive every looping animation. They stand still off screen and under reduced motion. */
export function useSceneTime(): SharedValue<number> {
  const { deviceStatus } = useControllers();
  const isForeground = useStore(
    deviceStatus.store,
    state => state.isForeground,
  );
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const timeS = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    timeS.value += (timeSincePreviousFrame ?? 0) / SECOND_MS;
  }, false);
  useEffect(() => {
    frameCallback.setActive(isForeground && isFocused && !isMotionReduced);
  }, [frameCallback, isForeground, isFocused, isMotionReduced]);

  return timeS;
}
