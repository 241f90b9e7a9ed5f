import type { BillingStatus } from '../domain/premium';

/** Store billing. Every method rejects on failure. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<'restored' | 'nothingToRestore'>;
}
