import { createStore } from 'zustand/vanilla';
import {
  PLANS,
  type Entitlement,
  type Plan,
} from '../../src/lib/entitlement/entitlement';
import { DAY_MS } from '../../src/lib/time/durations';
import type {
  Billing,
  Product,
  PurchaseResult,
} from '../../src/services/Billing';
import type { FakeEnvironment } from './createFakeServices';

const TRIAL_DAYS = 7;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const DISPLAY_PRICES = { monthly: '€2.99', yearly: '€19.99' };

type SubscriptionState = Entitlement['state'];

/** What the store knows about the account. It outlives the app's own data. */
export interface StoreAccount {
  state: SubscriptionState;
  plan: Plan | null;
  expiresAt: number | null;
  isRenewing: boolean;
}

interface BillingState {
  account: StoreAccount;
  /** The open purchase sheet, which StoreSheet draws. */
  sheet: {
    product: Product;
    close(status: PurchaseResult['status']): void;
  } | null;
}

function createAccount(
  state: SubscriptionState,
  plan: Plan,
  nowMs: number,
): StoreAccount {
  if (state === 'none') {
    return { state, plan: null, expiresAt: null, isRenewing: false };
  }
  const remainingDays = {
    trial: TRIAL_DAYS,
    active: PERIOD_DAYS[plan],
    grace: -1,
    expired: -1,
  }[state];
  const expiresAt = nowMs + remainingDays * DAY_MS;
  return { state, plan, expiresAt, isRenewing: state !== 'expired' };
}

/** Renews or expires a trial or an active plan whose period has ended by `nowMs`. */
function advanceAccount(account: StoreAccount, nowMs: number): StoreAccount {
  const { state, plan, expiresAt, isRenewing } = account;
  const hasEnded = expiresAt !== null && nowMs >= expiresAt;
  if (plan === null || state === 'grace' || !hasEnded) {
    return account;
  }
  return isRenewing
    ? advanceAccount(createAccount('active', plan, expiresAt), nowMs)
    : { ...account, state: 'expired' };
}

export function createFakeBilling({
  clock,
  network,
}: Pick<FakeEnvironment, 'clock' | 'network'>) {
  const store = createStore<BillingState>(() => ({
    account: createAccount('none', 'yearly', 0),
    sheet: null,
  }));

  function setSubscription(state: SubscriptionState, plan: Plan = 'yearly') {
    store.setState({ account: createAccount(state, plan, clock.getNowMs()) });
  }

  function getEntitlement(): Entitlement {
    const nowMs = clock.getNowMs();
    const account = advanceAccount(store.getState().account, nowMs);
    store.setState({ account });
    const { state, plan, expiresAt } = account;
    const premium = state !== 'none' && state !== 'expired';
    return { premium, state, plan, expiresAt, lastVerifiedAt: nowMs };
  }

  function getProduct(plan: Plan): Product {
    const isNewSubscriber = store.getState().account.state === 'none';
    return {
      plan,
      displayPrice: DISPLAY_PRICES[plan],
      trialDays: isNewSubscriber ? TRIAL_DAYS : 0,
    };
  }

  async function requestEntitlement(): Promise<Entitlement> {
    await network.simulateRequest('billing');
    return getEntitlement();
  }

  const billing: Billing = {
    async getProducts() {
      await network.simulateRequest('billing');
      return PLANS.map(getProduct);
    },
    async purchase(plan) {
      await network.simulateRequest('billing');
      const product = getProduct(plan);
      const status = await new Promise<PurchaseResult['status']>(close =>
        store.setState({ sheet: { product, close } }),
      );
      store.setState({ sheet: null });
      if (status !== 'purchased') {
        return { status };
      }
      setSubscription(product.trialDays > 0 ? 'trial' : 'active', plan);
      return { status, entitlement: getEntitlement() };
    },
    restore: requestEntitlement,
    currentEntitlement: requestEntitlement,
  };

  return {
    ...billing,
    store,
    getEntitlement,
    setSubscription,
    /** With `isRenewing` false, the subscription expires at the end of its period. */
    setRenewing: (isRenewing: boolean) =>
      store.setState(({ account }) => ({
        account: { ...account, isRenewing },
      })),
  };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
