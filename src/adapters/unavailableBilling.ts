import type { Billing } from '../services/Billing';
import { ServiceError } from '../services/ServiceError';

async function rejectAsNotConfigured(): Promise<never> {
  throw new ServiceError('notConfigured', 'This build has no Billing adapter');
}

/** The Billing of a release that has no store adapter. It never grants premium. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsNotConfigured,
  purchase: rejectAsNotConfigured,
  restore: rejectAsNotConfigured,
  currentEntitlement: rejectAsNotConfigured,
};
