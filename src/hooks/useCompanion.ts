import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCompanion, type Companion } from '../lib/island/companion';
import { useControllers } from './useControllers';

/** Returns the pet's mood and brightness, refreshed every minute and after each walk. */
export function useCompanion(): Companion {
  const { deviceStatus, progress } = useControllers();
  const recentWalks = useStore(progress.store, state => state.recentWalks);
  const minuteMs = useStore(deviceStatus.store, state => state.minuteMs);
  return useMemo(
    () => getCompanion(recentWalks, minuteMs),
    [recentWalks, minuteMs],
  );
}
