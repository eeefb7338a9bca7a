import { useRef, useState } from 'react';

/** Runs one save at a time, so a double tap acts once, and reports whether the last one failed. */
export function useSaveAction() {
  const [hasFailed, setHasFailed] = useState(false);
  const isSavingRef = useRef(false);

  async function runSave(save: () => Promise<unknown>): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setHasFailed(false);
    await save().catch(() => setHasFailed(true));
    isSavingRef.current = false;
  }

  return { hasFailed, runSave };
}
