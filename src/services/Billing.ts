import type { Entitlement, Plan } from '../lib/entitlement/entitlement';

export interface Product {
  plan: Plan;
  /** The price per period, formatted by the store. */
  displayPrice: string;
  /** 0 when this store account has already used its trial. */
  trialDays: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'refused' };

/**
 * Every method rejects with a ServiceError when the store is unavailable. Each
 * Entitlement has `lastVerifiedAt` set to the time of the store's answer.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Shows the store's purchase sheet and resolves when it closes. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
