import { DEFAULT_PET_TYPE, PET_TYPES, type PetType } from '../island/pets';
import {
  DEFAULT_THEME_ID,
  THEME_IDS,
  type ThemeId,
} from '../settings/settings';

export const PREMIUM_THEME_IDS = THEME_IDS.filter(
  id => id !== DEFAULT_THEME_ID,
);
export const PREMIUM_PET_TYPES = PET_TYPES.filter(
  type => type !== DEFAULT_PET_TYPE,
);

/** Without premium, the stored theme is kept but the default applies. */
export function getAppliedThemeId(
  themeId: ThemeId,
  isPremium: boolean,
): ThemeId {
  return isPremium ? themeId : DEFAULT_THEME_ID;
}

/** Without premium, the stored pet is kept but the default applies. */
export function getAppliedPetType(
  petType: PetType,
  isPremium: boolean,
): PetType {
  return isPremium ? petType : DEFAULT_PET_TYPE;
}
