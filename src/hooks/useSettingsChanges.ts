import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Settings } from '../lib/settings/settings';
import { useControllers } from './useControllers';

/** Saves the Settings screen's changes and reports a failed save. */
export function useSettingsChanges() {
  const { entitlement, settings } = useControllers();
  const [hasSaveFailed, setSaveFailed] = useState(false);
  const lockedChanges = useRef<Partial<Settings> | null>(null);

  const saveChanges = useCallback(
    (changes: Partial<Settings>) => {
      setSaveFailed(false);
      settings.update(changes).catch(() => setSaveFailed(true));
    },
    [settings],
  );

  useFocusEffect(
    useCallback(() => {
      if (lockedChanges.current && entitlement.store.getState().isPremium) {
        saveChanges(lockedChanges.current);
      }
      lockedChanges.current = null;
    }, [entitlement, saveChanges]),
  );

  return {
    hasSaveFailed,
    dismissSaveFailure: () => setSaveFailed(false),
    saveChanges,
    /** Saves `changes` if the walker has premium when the screen is next focused. */
    saveChangesAfterPurchase(changes: Partial<Settings>): void {
      lockedChanges.current = changes;
    },
  };
}
