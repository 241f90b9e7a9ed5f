import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingStatus } from '../domain/premium';
import {
  recordFailure,
  type OperationContext,
} from '../operations/OperationContext';
import { runWithSystemUi } from '../operations/runWithSystemUi';
import { storeBillingStatus } from '../operations/storeBillingStatus';
import type { PurchaseResult, RestoreResult } from '../services/Billing';
import { createTaskQueue } from '../services/taskQueue';

export type BillingRequest = 'purchase' | 'restore';
export type BillingResult =
  PurchaseResult | RestoreResult | `${BillingRequest}Failed`;

export interface PremiumState {
  /** Null until `getStatus` first resolves. */
  billingStatus: BillingStatus | null;
  hasStatusError: boolean;
  pendingRequest: BillingRequest | null;
  /** Never rejects. A failure keeps `billingStatus` and the stored setting. */
  refreshStatus(): Promise<void>;
  /** Never rejects. */
  submitRequest(request: BillingRequest): Promise<BillingResult>;
}

export function createPremiumStore(
  context: OperationContext,
): StoreApi<PremiumState> {
  const { billing } = context.services;
  // Billing calls are serialized, so that a status read before a purchase cannot overwrite its result.
  const enqueueTask = createTaskQueue();

  const store = createStore<PremiumState>(setState => {
    async function applyStatus(billingStatus: BillingStatus): Promise<void> {
      setState({ billingStatus });
      // The setting is only a cache: after a failed write, the next refresh stores it.
      await storeBillingStatus(context, billingStatus).catch(() =>
        recordFailure(context, 'write'),
      );
    }

    async function loadStatus(): Promise<void> {
      setState({ hasStatusError: false });
      try {
        await applyStatus(await billing.getStatus());
      } catch {
        recordFailure(context, 'billing');
        setState({ hasStatusError: true });
      }
    }

    async function runRequest(request: BillingRequest): Promise<BillingResult> {
      try {
        const result = await runWithSystemUi<BillingResult>(context, () =>
          billing[request](),
        );
        if (result === 'purchased' || result === 'restored') {
          await applyStatus('owned');
        }
        return result;
      } catch {
        recordFailure(context, 'billing');
        return `${request}Failed`;
      } finally {
        setState({ pendingRequest: null });
      }
    }

    return {
      billingStatus: null,
      hasStatusError: false,
      pendingRequest: null,
      refreshStatus: () => enqueueTask(loadStatus),
      submitRequest(request) {
        setState({ pendingRequest: request });
        return enqueueTask(() => runRequest(request));
      },
    };
  });

  store.getState().refreshStatus();
  return store;
}
