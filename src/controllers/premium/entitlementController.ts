import { createStore } from 'zustand/vanilla';
import { isPremiumAt, NO_ENTITLEMENT } from '../../lib/entitlement/entitlement';
import type { CoreControllers, ControllerServices } from '../createControllers';

export async function createEntitlementController({
  billing,
  clock,
}: ControllerServices & CoreControllers) {
  const entitlement = await billing
    .currentEntitlement()
    .catch(() => NO_ENTITLEMENT);
  const isPremium = isPremiumAt(entitlement, clock.getNowMs());
  return { store: createStore(() => ({ entitlement, isPremium })) };
}

export type EntitlementController = Awaited<
  ReturnType<typeof createEntitlementController>
>;
