import type { Billing } from '../../src/services/Billing';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeBilling(_environment: FakeEnvironment): Billing {
  return {
    getProducts: async () => [],
    purchase: async () => ({ status: 'refused' }),
    restore: () => Promise.reject(new Error('No store')),
    currentEntitlement: () => Promise.reject(new Error('No store')),
  };
}
