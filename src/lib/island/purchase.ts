import { PLOT_COUNT } from './plant';
import type { Species } from './species';

export type PurchaseBlocker = 'locked' | 'islandFull' | 'insufficientRays';

interface Buyer {
  isPremium: boolean;
  plantCount: number;
  rays: number;
}

export function isSpeciesLocked(species: Species, isPremium: boolean): boolean {
  return species.premium && !isPremium;
}

/** Returns why `species` cannot be bought, or null when it can. */
export function getPurchaseBlocker(
  species: Species,
  { isPremium, plantCount, rays }: Buyer,
): PurchaseBlocker | null {
  if (isSpeciesLocked(species, isPremium)) {
    return 'locked';
  }
  if (plantCount >= PLOT_COUNT) {
    return 'islandFull';
  }
  return rays < species.priceRays ? 'insufficientRays' : null;
}
