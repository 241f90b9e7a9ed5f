import type { BillingStatus } from '../src/domain/premium';
import type {
  Billing,
  PurchaseResult,
  RestoreResult,
} from '../src/services/Billing';

export class FakeBilling implements Billing {
  /** Starts as in the release build. */
  status: BillingStatus = 'unavailable';
  /** The result of each `purchase` and `restore`. */
  nextResult: 'success' | 'failure' | 'cancel' = 'success';
  /** A purchase on the store account that only `restore` finds. */
  hasEarlierPurchase = false;
  shouldFailStatus = false;
  responseDelayMs = 0;

  async getStatus(): Promise<BillingStatus> {
    await this.waitForResponse();
    if (this.shouldFailStatus) {
      throw new Error('shouldFailStatus is true');
    }
    return this.status;
  }

  async purchase(): Promise<PurchaseResult> {
    if (!(await this.confirmRequest())) {
      return 'cancelled';
    }
    this.status = 'owned';
    return 'purchased';
  }

  async restore(): Promise<RestoreResult> {
    if (!(await this.confirmRequest())) {
      return 'cancelled';
    }
    if (this.hasEarlierPurchase) {
      this.status = 'owned';
    }
    return this.status === 'owned' ? 'restored' : 'nothingToRestore';
  }

  /** Stands in for the store's dialog. Resolves false when it is cancelled. */
  private async confirmRequest(): Promise<boolean> {
    await this.waitForResponse();
    if (this.nextResult === 'failure') {
      throw new Error('nextResult is "failure"');
    }
    return this.nextResult === 'success';
  }

  private async waitForResponse(): Promise<void> {
    if (this.responseDelayMs > 0) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, this.responseDelayMs),
      );
    }
  }
}
