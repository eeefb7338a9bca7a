import { useStore } from 'zustand';
import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '../lib/entitlement/entitlement';
import {
  getAppliedPetType,
  getAppliedThemeId,
} from '../lib/entitlement/premiumChoices';
import type { PetType } from '../lib/island/pets';
import type { ThemeId } from '../lib/settings/settings';
import { useControllers } from './useControllers';

export function useIsPremium(): boolean {
  const { entitlement } = useControllers();
  return useStore(entitlement.store, state => state.isPremium);
}

export function useAppliedThemeId(): ThemeId {
  const { settings } = useControllers();
  const themeId = useStore(settings.store, state => state.themeId);
  return getAppliedThemeId(themeId, useIsPremium());
}

export function useAppliedPetType(): PetType {
  const { settings } = useControllers();
  const petType = useStore(settings.store, state => state.petType);
  return getAppliedPetType(petType, useIsPremium());
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const { entitlement } = useControllers();
  return useStore(entitlement.store, state =>
    getSubscriptionStatus(state.entitlement, state.isPremium),
  );
}
