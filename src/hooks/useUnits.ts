import { useStore } from 'zustand';
import type { UnitSystem } from '../lib/settings/settings';
import { useControllers } from './useControllers';

export function useUnits(): UnitSystem {
  const { settings } = useControllers();
  return useStore(settings.store, state => state.units);
}
