import { createStore } from 'zustand/vanilla';
import {
  isPremiumAt,
  type Entitlement,
  type Plan,
} from '../../lib/entitlement/entitlement';
import type { Billing, PurchaseResult } from '../../services/Billing';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { KeyValueStore } from '../../services/device';
import {
  readEntitlement,
  writeEntitlement,
} from '../../storage/entitlementRepository';
import type { DeviceStatusController } from '../core/deviceStatusController';

interface EntitlementState {
  /** The store's latest answer, which may be out of date. */
  entitlement: Entitlement;
  isPremium: boolean;
}

interface Dependencies {
  billing: Billing;
  deviceStatus: DeviceStatusController;
  keyValueStore: KeyValueStore;
}

/** Starts from the cached entitlement and verifies it with the store in the background. */
export async function createEntitlementController({
  billing,
  deviceStatus,
  keyValueStore,
}: Dependencies) {
  function evaluateEntitlement(entitlement: Entitlement): EntitlementState {
    const { nowMs } = deviceStatus.store.getState();
    return { entitlement, isPremium: isPremiumAt(entitlement, nowMs) };
  }

  const cachedEntitlement = await readEntitlement(keyValueStore);
  const store = createStore(() => evaluateEntitlement(cachedEntitlement));
  let pendingVerification = new AbortController();

  async function applyEntitlement(entitlement: Entitlement): Promise<void> {
    // A verification that started earlier would overwrite this with an older answer.
    pendingVerification.abort();
    store.setState(evaluateEntitlement(entitlement));
    // A failed cache write must not fail a purchase: the next verification repeats it.
    await writeEntitlement(keyValueStore, entitlement).catch(() => {});
  }

  /** Keeps the cached entitlement when the store does not answer. */
  function verifyEntitlement(): Promise<void> {
    pendingVerification.abort();
    pendingVerification = new AbortController();
    return callWithTimeout(
      () => billing.currentEntitlement(),
      pendingVerification.signal,
    ).then(applyEntitlement, () => {});
  }

  /** Has no timeout, because the purchase sheet waits for the walker. */
  async function purchase(plan: Plan): Promise<PurchaseResult['status']> {
    const result = await billing.purchase(plan);
    if (result.status === 'purchased') {
      await applyEntitlement(result.entitlement);
    }
    return result.status;
  }

  async function restore(): Promise<'restored' | 'nothingToRestore'> {
    await applyEntitlement(await callWithTimeout(() => billing.restore()));
    return store.getState().isPremium ? 'restored' : 'nothingToRestore';
  }

  deviceStatus.store.subscribe((status, previousStatus) => {
    const { entitlement, isPremium } = store.getState();
    const hasLapsed = isPremium && !isPremiumAt(entitlement, status.nowMs);
    if (hasLapsed) {
      store.setState({ isPremium: false });
    }
    const hasResumed = status.isForeground && !previousStatus.isForeground;
    const hasReconnected = status.isOnline && !previousStatus.isOnline;
    if (hasLapsed || hasResumed || hasReconnected) {
      verifyEntitlement();
    }
  });
  verifyEntitlement();

  return {
    store,
    loadProducts: () => callWithTimeout(() => billing.getProducts()),
    purchase,
    restore,
  };
}

export type EntitlementController = Awaited<
  ReturnType<typeof createEntitlementController>
>;
