import { useEffect, useState } from 'react';
import { PET_REACTION_MS } from './PetSprite';

/** `isReacting` is true for PET_REACTION_MS after `startReaction`. */
export function usePetReaction() {
  const [isReacting, setReacting] = useState(false);
  useEffect(() => {
    if (!isReacting) {
      return;
    }
    const timer = setTimeout(() => setReacting(false), PET_REACTION_MS);
    return () => clearTimeout(timer);
  }, [isReacting]);
  return { isReacting, startReaction: () => setReacting(true) };
}
