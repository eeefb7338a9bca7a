import { useStore } from 'zustand';
import { DEFAULT_PET_TYPE, type PetType } from '../lib/island/pets';
import { DEFAULT_THEME_ID, type ThemeId } from '../lib/settings/settings';
import { useControllers } from './useControllers';

export function useIsPremium(): boolean {
  const { entitlement } = useControllers();
  return useStore(entitlement.store, state => state.isPremium);
}

/** Without premium, the stored theme is kept but the default applies. */
export function useAppliedThemeId(): ThemeId {
  const { settings } = useControllers();
  const themeId = useStore(settings.store, state => state.themeId);
  return useIsPremium() ? themeId : DEFAULT_THEME_ID;
}

/** Without premium, the stored pet is kept but the default applies. */
export function useAppliedPetType(): PetType {
  const { settings } = useControllers();
  const petType = useStore(settings.store, state => state.petType);
  return useIsPremium() ? petType : DEFAULT_PET_TYPE;
}
