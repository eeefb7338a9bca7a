import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useControllers } from '../hooks/useControllers';
import { useWalkScreens } from '../hooks/useWalkScreens';

/** Opens the walk that a restart interrupted, and the summary of each finished walk. */
export function useWalkNavigation(): void {
  const { walkTracker } = useControllers();
  const { openActiveWalk, openSummary } = useWalkScreens();
  const isInterrupted = useStore(
    walkTracker.store,
    state => state.walk?.phase === 'interrupted',
  );
  const unreadWalkId = useStore(
    walkTracker.store,
    state => state.unreadSummary?.walkId,
  );

  useEffect(() => {
    if (isInterrupted) {
      openActiveWalk();
    } else if (unreadWalkId !== undefined) {
      openSummary(unreadWalkId);
    }
  }, [isInterrupted, unreadWalkId, openActiveWalk, openSummary]);
}
