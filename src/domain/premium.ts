export type BillingStatus = 'unavailable' | 'notOwned' | 'owned';

/** Without premium access, Insights covers today and this many earlier days. */
export const FREE_HISTORY_DAYS = 90;

/**
 * Decides access to the larger spreads and to older Insights history.
 * Both are open while billing is unavailable, so no paywall appears that cannot be paid.
 * The stored setting applies while `billingStatus` is unknown.
 */
export function hasPremiumAccess(
  billingStatus: BillingStatus | null,
  isPremiumStored: boolean,
): boolean {
  return billingStatus === null
    ? isPremiumStored
    : billingStatus !== 'notOwned';
}
