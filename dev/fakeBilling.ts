import type { BillingStatus } from '../src/domain/premium';
import type { Billing } from '../src/services/Billing';

export class FakeBilling implements Billing {
  /** Starts as in the release build. */
  status: BillingStatus = 'unavailable';
  nextResult: 'success' | 'failure' | 'cancel' = 'success';

  async getStatus(): Promise<BillingStatus> {
    return this.status;
  }

  async purchase(): ReturnType<Billing['purchase']> {
    this.throwIfFailing();
    if (this.nextResult === 'cancel') {
      return 'cancelled';
    }
    this.status = 'owned';
    return 'purchased';
  }

  async restore(): ReturnType<Billing['restore']> {
    this.throwIfFailing();
    return this.status === 'owned' ? 'restored' : 'nothingToRestore';
  }

  private throwIfFailing(): void {
    if (this.nextResult === 'failure') {
      throw new Error('nextResult is "failure"');
    }
  }
}
