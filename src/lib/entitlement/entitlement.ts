import { z } from 'zod';
import { DAY_MS } from '../time/durations';

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  state: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
  expiresAt: z.number().nullable(),
  lastVerifiedAt: z.number(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: null,
  state: 'none',
  expiresAt: null,
  lastVerifiedAt: 0,
};

const MAX_VERIFICATION_AGE_MS = 7 * DAY_MS;

/** Returns whether a cached `entitlement` still grants premium at `nowMs`. */
export function isPremiumAt(entitlement: Entitlement, nowMs: number): boolean {
  const { premium, state, expiresAt, lastVerifiedAt } = entitlement;
  const isStale = nowMs - lastVerifiedAt >= MAX_VERIFICATION_AGE_MS;
  const hasExpired =
    state !== 'grace' && expiresAt !== null && nowMs >= expiresAt;
  return premium && !isStale && !hasExpired;
}

/** 'unverified': the cached subscription has lapsed and the store has not said why. */
export type SubscriptionStatus = Entitlement['state'] | 'unverified';

export function getSubscriptionStatus(
  entitlement: Entitlement,
  isPremium: boolean,
): SubscriptionStatus {
  return entitlement.premium && !isPremium ? 'unverified' : entitlement.state;
}
