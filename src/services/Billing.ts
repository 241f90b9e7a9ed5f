import type { BillingStatus } from '../domain/premium';

export type PurchaseResult = 'purchased' | 'cancelled';
export type RestoreResult = 'restored' | 'nothingToRestore' | 'cancelled';

/** Store billing. Every method rejects on failure. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
