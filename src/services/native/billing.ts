import type { Billing } from '../Billing';

async function rejectRequest(): Promise<never> {
  throw new Error('Billing status is "unavailable"');
}

/** The app bundles no billing library, and Google Play cannot be charged without one. */
export const unavailableBilling: Billing = {
  getStatus: async () => 'unavailable',
  purchase: rejectRequest,
  restore: rejectRequest,
};
