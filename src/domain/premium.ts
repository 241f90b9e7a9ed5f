export type BillingStatus = 'unavailable' | 'notOwned' | 'owned';

/** Premium features are open while billing is unavailable, so no paywall appears that cannot be paid. */
export function hasPremiumAccess(
  billingStatus: BillingStatus | null,
  isPremiumStored: boolean,
): boolean {
  return billingStatus === 'unavailable' || isPremiumStored;
}
