import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { WalkSummary } from '../controllers/walk/walkSummaryReader';
import { useControllers } from './useControllers';

/** Loads a finished walk, and marks its summary read once it shows in the foreground. */
export function useWalkSummary(walkId: string) {
  const { deviceStatus, progress, walkSummaryReader, walkTracker } =
    useControllers();
  const [summary, setSummary] = useState<WalkSummary | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const [isAutomatic] = useState(
    () => walkTracker.store.getState().unreadSummary?.isAutomatic ?? false,
  );
  const isForeground = useStore(
    deviceStatus.store,
    state => state.isForeground,
  );
  // Weather that arrives later is announced by a new list.
  const recentWalks = useStore(progress.store, state => state.recentWalks);

  useEffect(() => {
    walkSummaryReader
      .readSummary(walkId)
      .then(setSummary, () => setHasFailed(true));
  }, [walkSummaryReader, walkId, recentWalks, attemptCount]);

  useEffect(() => {
    if (isForeground) {
      walkTracker.markSummaryRead();
    }
  }, [walkTracker, isForeground]);

  function retry(): void {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return { summary, isAutomatic, hasFailed, retry };
}
